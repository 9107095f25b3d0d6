import { groupBy, keyBy } from "es-toolkit";

import { upsertRows } from "../../platform/database/bulkWrites";
import type { Database } from "../../platform/database/schema";
import type { GameDraft } from "./loadGameDrafts";

/**
 * Copies each stored game that a feed key is about to take over from another source, so that
 * voiding the key can bring the copy back. A key's further updates cost no query.
 */
export async function storeGameBaselines(database: Database, games: GameDraft[]): Promise<void> {
  const takeovers = games.flatMap(({ id: gameId, state: { lastKeyId: keyId }, stored }) =>
    stored && keyId !== undefined && keyId !== stored.state.lastKeyId
      ? { gameId, keyId, stored }
      : [],
  );
  if (takeovers.length === 0) return;

  const gameIds = takeovers.map(({ gameId }) => gameId);
  const linesByGameId = groupBy(
    await database.selectFrom("boxLines").selectAll().where("gameId", "in", gameIds).execute(),
    (line) => line.gameId,
  );
  const playsByGameId = keyBy(
    await database.selectFrom("gamePlays").selectAll().where("gameId", "in", gameIds).execute(),
    (row) => row.gameId,
  );
  const rows = takeovers.map(({ gameId, keyId, stored: { fields, state } }) => {
    const boxLines = linesByGameId[gameId] ?? [];
    const plays = playsByGameId[gameId]?.plays ?? [];
    return { gameId, keyId, baseline: { fields, state, boxLines, plays } };
  });
  await upsertRows(database, "gameBaselines", ["gameId", "keyId"], rows);
}
