import { isEqual, pick } from "es-toolkit";
import { sql } from "kysely";

import { HOUR_MS, MINUTE_MS } from "@chalkline/core/format/durations";
import { hasStarted } from "@chalkline/core/games/gameStatus";
import type { Sport } from "@chalkline/core/games/sports";

import type { SportSeason } from "../../../catalog/seasons/seasons";
import type { Database } from "../../../platform/database/schema";
import type { WriteTransaction } from "../../../platform/database/transaction";
import { LIVE_DETAILS_INTERVAL_MS, RECHECK_WINDOW_MS } from "./cadence";
import type { PulledGameRow, ScoreboardUpdate } from "./tables";

type DetailsSchedule = Pick<PulledGameRow, "changedAt" | "detailsDueAt">;

/** A change to another field of a scoreboard row, such as its network, leaves the details as they are. */
const PROGRESS_FIELDS = [
  "date",
  "startTime",
  "home",
  "away",
  "status",
  "homeRuns",
  "awayRuns",
  "inning",
  "half",
] as const;

const OVERDUE_DELAY_MS = 15 * MINUTE_MS;

function hasSameProgress(first: ScoreboardUpdate, second: ScoreboardUpdate): boolean {
  return isEqual(pick(first, PROGRESS_FIELDS), pick(second, PROGRESS_FIELDS));
}

function formatTime(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

/** Maps each known source id of `rows` to its pulled game, with the stored game's status. */
export async function listPulledGames(database: Database, rows: { sourceId: string }[]) {
  const games = await database
    .selectFrom("pulledGames")
    .innerJoin("games", "games.id", "gameId")
    .selectAll("pulledGames")
    .select("status")
    .where("sourceId", "=", sql<string>`any(${rows.map((row) => row.sourceId)})`)
    .execute();
  return new Map(games.map((game) => [game.sourceId, game]));
}

/** Decides when to read a game's details, given its scoreboard `row` and what was `known` before. */
export function scheduleDetails(
  row: ScoreboardUpdate,
  known: PulledGameRow | undefined,
  now: Date,
): DetailsSchedule {
  if (known && hasSameProgress(known.scoreboardUpdate, row)) {
    return { changedAt: known.changedAt, detailsDueAt: known.detailsDueAt };
  }
  // At 08:00 UTC on the next day, it is past midnight at every mainland venue.
  const dateEndMs = Date.parse(row.date) + 32 * HOUR_MS;
  if (!hasStarted(row)) {
    // A played or rained-out game can stay scheduled on the scoreboard, so an overdue one is looked up.
    const overdueAt = formatTime(
      row.startTime ? Date.parse(row.startTime) + OVERDUE_DELAY_MS : dateEndMs,
    );
    return { changedAt: overdueAt, detailsDueAt: row.status === "scheduled" ? overdueAt : null };
  }
  // A game that is already due keeps its position in the queue.
  const knownDueMs = known?.detailsDueAt ? Date.parse(known.detailsDueAt) : Infinity;
  return {
    changedAt: formatTime(known ? now.getTime() : Math.min(now.getTime(), dateEndMs)),
    detailsDueAt: formatTime(Math.min(now.getTime(), knownDueMs)),
  };
}

/** "watched" games are open on a fan's screen, and "recent" ones changed in the last 72 hours. */
export type DetailsPriority = "watched" | "recent" | "backfill";

interface DueGamesQuery {
  priority: DetailsPriority;
  sports: Sport[];
  now: Date;
  limit: number;
}

/** Lists games whose details are due, longest wait first. "backfill" lists games of any age. */
export function listDueGames(
  database: Database,
  { priority, sports, now, limit }: DueGamesQuery,
): Promise<PulledGameRow[]> {
  const cacheExpiredAt = formatTime(now.getTime() - LIVE_DETAILS_INTERVAL_MS);
  const recheckStart = formatTime(now.getTime() - RECHECK_WINDOW_MS);
  return database
    .selectFrom("pulledGames")
    .selectAll()
    .where("detailsDueAt", "<=", now.toISOString())
    .where((where) => where("detailsReadAt", "is", null).or("detailsReadAt", "<=", cacheExpiredAt))
    .$if(priority === "watched", (query) => query.where("watchedUntil", ">", now.toISOString()))
    .$if(priority === "recent", (query) => query.where("changedAt", ">=", recheckStart))
    .where(sql<boolean>`scoreboard_update ->> 'sport' = any(${sports})`)
    .orderBy("detailsDueAt")
    .orderBy("sourceId")
    .limit(limit)
    .execute();
}

/** Lists a season's games through `lastDate`. Unread games come first, so a repeated pull resumes. */
export function listSeasonPulledGames(
  database: Database,
  { sport, season }: SportSeason,
  lastDate: string,
): Promise<PulledGameRow[]> {
  return database
    .selectFrom("pulledGames")
    .innerJoin("games", "games.id", "gameId")
    .selectAll("pulledGames")
    .where((builder) => builder.and({ sport, season }))
    .where("date", "<=", lastDate)
    .orderBy(sql`details_read_at is not null and failure_count = 0`)
    .orderBy("date")
    .orderBy("sourceId")
    .execute();
}

/** Has the source's version of a game applied again, although the source has not changed it. */
export async function requestGameRefresh(
  { database, now }: WriteTransaction,
  gameId: string,
): Promise<void> {
  await database
    .updateTable("pulledGames")
    .set({ isApplied: false, detailsDueAt: sql`greatest(changed_at, ${now.toISOString()})` })
    .where("gameId", "=", gameId)
    .execute();
}
