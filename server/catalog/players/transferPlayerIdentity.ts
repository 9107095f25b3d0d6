import { sql } from "kysely";

import { replaceId } from "../../platform/database/replaceId";
import type { WriteTransaction } from "../../platform/database/transaction";
import { lockAllTeams } from "../teams/teamLocks";

/**
 * Makes every source id, name and number of player `fromId` identify player `toId`, and blocks
 * game updates until the transaction ends. Call it before moving the roster entries of `fromId`.
 */
export async function transferPlayerIdentity(
  transaction: WriteTransaction,
  fromId: string,
  toId: string,
): Promise<void> {
  const { database } = transaction;
  await lockAllTeams(transaction);
  await replaceId(database, "playerSourceIds", "playerId", { fromId, toId });
  await replaceId(database, "playerAliases", "playerId", { fromId, toId });
  await sql`
    insert into player_aliases (player_id, season, team_id, name_key, number)
    select ${toId}, season, team_id, name_key, number
    from roster_entries join players on players.id = player_id
    where player_id = ${fromId}
  `.execute(database);
}
