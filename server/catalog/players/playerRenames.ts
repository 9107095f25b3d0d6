import { sql } from "kysely";

import type { WriteTransaction } from "../../platform/database/transaction";

/** Refreshes the pages, rosters, box scores and recaps that show these players' names. */
export async function publishPlayerRenames(
  transaction: WriteTransaction,
  playerIds: string[],
): Promise<void> {
  if (playerIds.length === 0) return;
  const { database } = transaction;
  const entries = await database
    .selectFrom("rosterEntries")
    .select("teamId")
    .where("playerId", "=", sql<string>`any(${playerIds})`)
    .execute();

  for (const playerId of playerIds) transaction.publish(`player:${playerId}`);
  for (const { teamId } of entries) transaction.publish(`team:${teamId}`);
  await transaction.emit("playersRenamed", { playerIds });
}
