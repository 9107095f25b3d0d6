import { isEqual } from "es-toolkit";
import { sql } from "kysely";

import { HOUR_MS } from "@chalkline/core/format/durations";
import { hasStarted } from "@chalkline/core/games/gameStatus";

import type { Database } from "../../../platform/database/schema";
import type { WriteTransaction } from "../../../platform/database/transaction";
import { LIVE_DETAILS_INTERVAL_MS, RECHECK_WINDOW_MS } from "./cadence";
import type { PulledGameRow, ScoreboardUpdate } from "./tables";

type DetailsSchedule = Pick<PulledGameRow, "changedAt" | "detailsDueAt">;

function formatTime(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

/** Maps each known source id of `rows` to its pulled game, with the stored game's status. */
export async function listPulledGames(database: Database, rows: ScoreboardUpdate[]) {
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
  if (known && isEqual(known.scoreboardUpdate, row)) {
    return { changedAt: known.changedAt, detailsDueAt: known.detailsDueAt };
  }
  // At 08:00 UTC on the next day, it is past midnight at every mainland venue.
  const dateEndMs = Date.parse(row.date) + 32 * HOUR_MS;
  if (!hasStarted(row)) {
    // A played game can stay scheduled on the scoreboard, so an overdue one is looked up.
    const overdueAt = formatTime(row.startTime ? Date.parse(row.startTime) + HOUR_MS : dateEndMs);
    return { changedAt: overdueAt, detailsDueAt: row.status === "scheduled" ? overdueAt : null };
  }
  // A game that is already due keeps its position in the queue.
  const knownDueMs = known?.detailsDueAt ? Date.parse(known.detailsDueAt) : Infinity;
  return {
    changedAt: formatTime(known ? now.getTime() : Math.min(now.getTime(), dateEndMs)),
    detailsDueAt: formatTime(Math.min(now.getTime(), knownDueMs)),
  };
}

/** Lists games whose details are due: the last 72 hours' before the backfill, longest wait first. */
export function listDueGames(
  database: Database,
  { now, isWatchedOnly, limit }: { now: Date; isWatchedOnly: boolean; limit: number },
): Promise<PulledGameRow[]> {
  const cacheExpiredAt = formatTime(now.getTime() - LIVE_DETAILS_INTERVAL_MS);
  return database
    .selectFrom("pulledGames")
    .selectAll()
    .where("detailsDueAt", "<=", now.toISOString())
    .where((where) => where("detailsReadAt", "is", null).or("detailsReadAt", "<=", cacheExpiredAt))
    .$if(isWatchedOnly, (query) => query.where("watchedUntil", ">", now.toISOString()))
    .orderBy(sql`changed_at < ${formatTime(now.getTime() - RECHECK_WINDOW_MS)}`)
    .orderBy("detailsDueAt")
    .orderBy("sourceId")
    .limit(limit)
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
