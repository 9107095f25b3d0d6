import { isEqual } from "es-toolkit";

import type { PolledGame } from "@chalkline/core/games/polling";
import type { GameUpdate } from "@chalkline/core/schemas/feed";
import type { GameStatus } from "@chalkline/core/schemas/games";
import { getSeasonOfDate, type Sport } from "@chalkline/core/games/sports";

import { upsertRows } from "../../../platform/database/bulkWrites";
import { loadCachedTeamIndex } from "../../../catalog/teams/teamIndex";
import { recordSourceError } from "../health/sourceHealth";
import { applyGameUpdates } from "../../games/applyGameUpdates";
import { listPulledGames, scheduleDetails } from "./pulledGames";
import { UNKNOWN_SITUATION } from "./readers/contest";
import { readScoreboard, type SourceTeam } from "./readers/scoreboard";
import { NATIONAL_SOURCE, type PullContext } from "./source";
import { findDivisionOneTeamId, storeSourceTeams } from "./sourceTeams";
import type { ScoreboardUpdate } from "./tables";

/** Erases what a change on the scoreboard outdates in a live game, until its details are read. */
function clearOutdatedFields(
  update: ScoreboardUpdate,
  storedStatus: GameStatus | undefined,
): ScoreboardUpdate {
  if (storedStatus !== "live") return update;
  const inning = update.status === "final" ? (update.inning ?? null) : update.inning;
  return { ...update, ...UNKNOWN_SITUATION, batter: null, pitcher: null, inning };
}

/**
 * Applies the rows that changed since the last read. The source caches each route on its own, so
 * an unchanged row may be older than the details that were read in between.
 */
async function applyChangedRows(
  context: PullContext,
  rows: ScoreboardUpdate[],
  readAt: Date,
): Promise<void> {
  const knownGames = await listPulledGames(context.database, rows);
  const pendingRows = rows
    .map((row) => ({ row, known: knownGames.get(row.sourceId) }))
    .filter(({ row, known }) => !known?.isApplied || !isEqual(known.scoreboardUpdate, row));
  const updates = pendingRows.map(({ row, known }): GameUpdate => ({
    ...clearOutdatedFields(row, known?.status),
    updatedAt: readAt.toISOString(),
  }));
  const results = await applyGameUpdates(context, updates, NATIONAL_SOURCE);

  const pulledGames = pendingRows.flatMap(({ row, known }, index) => {
    const result = results[index];
    if (!result?.gameId) return [];
    return {
      sourceId: row.sourceId,
      gameId: result.gameId,
      scoreboardUpdate: row,
      isApplied: result.outcome === "applied",
      ...scheduleDetails(row, known, readAt),
    };
  });
  await upsertRows(context.database, "pulledGames", ["sourceId"], pulledGames);

  // A rejected row of a stored game only lags behind another source, which is no error.
  const rejection = results.find((result) => result.outcome === "rejected" && !result.gameId);
  if (rejection?.reason) await recordSourceError(context, NATIONAL_SOURCE, rejection.reason);
}

/** Stores the games, conferences and logo slugs on one scoreboard. Resolves to its games. */
export async function pullScoreboard(
  context: PullContext,
  sport: Sport,
  date: string,
): Promise<PolledGame[]> {
  const path = `/scoreboard/${sport}/d1/${date.replaceAll("-", "/")}/all-conf`;
  const games = readScoreboard(await context.client.getJson(path), date);
  const readAt = context.clock.now();
  if (games.length === 0) return [];

  const teamIndex = await loadCachedTeamIndex(context.database, context.changes);
  const identifyTeam = (team: SourceTeam) =>
    findDivisionOneTeamId(teamIndex, sport, team) ?? team.name;
  const rows = games.map(({ home, away, state, ...schedule }) => ({
    ...schedule,
    ...state,
    sport,
    home: identifyTeam(home),
    away: identifyTeam(away),
  }));
  await applyChangedRows(context, rows, readAt);

  const teams = games.flatMap((game) => [game.home, game.away]);
  await storeSourceTeams(context, { sport, season: getSeasonOfDate(date) }, teams);
  return rows.map(({ status, startTime = null }) => ({ status, startTime }));
}
