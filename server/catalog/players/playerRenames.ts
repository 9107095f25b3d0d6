import { sql } from "kysely";

import type { StatedName } from "@chalkline/core/players/chooseName";
import { buildSearchKey } from "@chalkline/core/search/searchKey";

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

export async function setPlayerName(
  transaction: WriteTransaction,
  player: { id: string; name: string },
  { name, nameOrigin }: StatedName,
): Promise<void> {
  await transaction.database
    .updateTable("players")
    .set({ name, nameKey: buildSearchKey(name), nameOrigin })
    .where("id", "=", player.id)
    .execute();
  if (name !== player.name) await publishPlayerRenames(transaction, [player.id]);
}
