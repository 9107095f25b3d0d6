import { pickBy } from "es-toolkit";
import { sql } from "kysely";

import { countRispStats } from "@chalkline/core/stats/rispStats";
import { hasUnmatchedName, type SettledGame } from "@chalkline/core/stats/settleGame";

import { insertMissingRows } from "../../platform/database/bulkWrites";
import { acquireLocks } from "../../platform/database/locks";
import type { WriteTransaction } from "../../platform/database/transaction";
import { loadSettledGames } from "./loadSettledGames";

function listCountedLineRows(settled: SettledGame) {
  return settled.lines.flatMap(({ playerId, type, side, starter, stats, countedKeys }) => {
    if (playerId === null) return [];
    const rispStats = type === "bat" ? countRispStats(settled, playerId) : null;
    if (countedKeys.length === 0 && !rispStats) return [];
    const countedStats = pickBy(stats, (_value, key) => countedKeys.includes(key));
    const gameId = settled.game.id;
    return { gameId, playerId, type, side, starter, stats: countedStats, rispStats };
  });
}

function listDecisionRows({ game, lines }: SettledGame) {
  return lines.flatMap(({ decision, playerId, name }) =>
    decision ? { gameId: game.id, decision, playerId, name } : [],
  );
}

/** Stores what reads across games need from the scorebooks of `gameIds`. */
export async function storeScorebooks(
  transaction: WriteTransaction,
  gameIds: string[],
): Promise<SettledGame[]> {
  if (gameIds.length === 0) return [];
  const { database } = transaction;
  await acquireLocks(
    database,
    gameIds.map((gameId) => `scorebook:${gameId}`),
  );
  const games = await loadSettledGames(database, gameIds);

  const { rows: deletedRows } = await sql<{ playerId: string | null }>`
    with unmatched as (delete from unmatched_scorebooks where game_id = any(${gameIds})),
      partial as (delete from partial_boxes where game_id = any(${gameIds})),
      lines as (delete from counted_lines where game_id = any(${gameIds}) returning player_id),
      decisions as (delete from game_decisions where game_id = any(${gameIds}) returning player_id)
    table lines union table decisions
  `.execute(database);

  const lineRows = games.flatMap(listCountedLineRows);
  const decisionRows = games.flatMap(listDecisionRows);
  const unmatchedRows = games.filter(hasUnmatchedName).map(({ game }) => ({ gameId: game.id }));
  const partialRows = games
    .filter((game) => game.isBoxPartial)
    .map(({ game }) => ({ gameId: game.id }));
  await insertMissingRows(database, "countedLines", lineRows);
  await insertMissingRows(database, "gameDecisions", decisionRows);
  await insertMissingRows(database, "unmatchedScorebooks", unmatchedRows);
  await insertMissingRows(database, "partialBoxes", partialRows);

  for (const { playerId } of [...deletedRows, ...lineRows, ...decisionRows]) {
    if (playerId !== null) transaction.publish(`player:${playerId}`);
  }
  return games;
}
