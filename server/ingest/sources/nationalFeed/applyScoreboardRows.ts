import { isEqual } from "es-toolkit";

import type { GameUpdate } from "@chalkline/core/schemas/feed";
import type { GameStatus } from "@chalkline/core/schemas/games";

import { upsertRows } from "../../../platform/database/bulkWrites";
import { applyGameUpdates } from "../../games/applyGameUpdates";
import { listPulledGames, scheduleDetails } from "./pulledGames";
import { UNKNOWN_SITUATION } from "./readers/contest";
import { NATIONAL_SOURCE, type PullContext } from "./source";
import type { ScoreboardUpdate } from "./tables";

/** Erases what a change on the scoreboard outdates in a live game, until its details are read. */
function adaptToLiveGame(
  update: ScoreboardUpdate,
  storedStatus: GameStatus | undefined,
): ScoreboardUpdate {
  if (storedStatus !== "live") return update;
  // The source lists a delayed game as unplayed, sometimes without its score.
  const status = update.statusNote === "Delayed" ? "live" : update.status;
  const inning = status === "final" ? (update.inning ?? null) : update.inning;
  return { ...update, ...UNKNOWN_SITUATION, batter: null, pitcher: null, status, inning };
}

/**
 * Applies the rows that changed since the last read. The source caches each route on its own, so
 * an unchanged row may be older than the details that were read in between.
 */
export async function applyScoreboardRows(
  context: PullContext,
  rows: ScoreboardUpdate[],
  readAt: Date,
): Promise<void> {
  const knownGames = await listPulledGames(context.database, rows);
  const pendingRows = rows
    .map((row) => ({ row, known: knownGames.get(row.sourceId) }))
    .filter(({ row, known }) => !known?.isApplied || !isEqual(known.scoreboardUpdate, row));
  if (pendingRows.length === 0) return;
  const updates = pendingRows.map(({ row, known }): GameUpdate => ({
    ...adaptToLiveGame(row, known?.status),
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

  for (const [index, { outcome, gameId, reason }] of results.entries()) {
    // A rejected row of a stored game only lags behind another source, which is no error.
    if (outcome !== "rejected" || gameId) continue;
    await context.reportProblem(`Game ${updates[index]?.sourceId} was rejected. ${reason}`);
  }
}
