import { uniq } from "es-toolkit";
import { sql } from "kysely";

import type { WriteTransaction } from "../../platform/database/transaction";
import { queueRecapRewrites } from "../../derived/recaps/queues";

/** Refreshes the pages, rosters, box scores and recaps that show these players' names. */
export async function publishPlayerRenames(
  transaction: WriteTransaction,
  playerIds: string[],
): Promise<void> {
  if (playerIds.length === 0) return;
  const { database } = transaction;
  const isRenamed = sql<boolean>`player_id = any(${playerIds})`;
  const entries = await database
    .selectFrom("rosterEntries")
    .select("teamId")
    .where(isRenamed)
    .execute();
  const lines = await database.selectFrom("boxLines").select("gameId").where(isRenamed).execute();
  const gameIds = uniq(lines.map((line) => line.gameId));

  for (const playerId of playerIds) transaction.publish(`player:${playerId}`);
  for (const { teamId } of entries) transaction.publish(`team:${teamId}`);
  for (const gameId of gameIds) transaction.publish(`game:${gameId}`);
  await queueRecapRewrites(transaction, gameIds);
}
