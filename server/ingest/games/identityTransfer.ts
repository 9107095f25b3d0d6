import { sql } from "kysely";

import { getTeamSport } from "@chalkline/core/games/sports";

import type { Database } from "../../platform/database/schema";
import type { WriteTransaction } from "../../platform/database/transaction";
import { lockAllTeams } from "../../catalog/teams/teamLocks";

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
  for (const table of ["playerSourceIds", "playerAliases"] as const) {
    await database
      .updateTable(table)
      .set({ playerId: toId })
      .where("playerId", "=", fromId)
      .execute();
  }
  await sql`
    insert into player_aliases (player_id, season, team_id, name_key, number)
    select ${toId}, season, team_id, name_key, number
    from roster_entries join players on players.id = player_id
    where player_id = ${fromId}
  `.execute(database);
}

/**
 * Makes every name of team `fromId` identify team `toId`, and blocks game updates until the
 * transaction ends. The caller then moves the games of `fromId` and deletes it.
 */
export async function transferTeamIdentity(
  transaction: WriteTransaction,
  fromId: string,
  toId: string,
): Promise<void> {
  const { database } = transaction;
  await lockAllTeams(transaction);
  for (const table of ["playerAliases", "feedKeys"] as const) {
    await database.updateTable(table).set({ teamId: toId }).where("teamId", "=", fromId).execute();
  }
  await sql`
    update teams set aliases = teams.aliases || source.name || source.aliases
    from teams source
    where teams.id = ${toId} and source.id = ${fromId}
  `.execute(database);
  transaction.publish(`directory:${getTeamSport(toId)}`);
}

/** Deletes game `removedId`, and gives its source ids, live activities and history to `keptId`. */
export async function deleteDuplicateGame(
  database: Database,
  { keptId, removedId }: { keptId: string; removedId: string },
): Promise<void> {
  for (const table of [
    "gameSourceIds",
    "pulledGames",
    "liveActivities",
    "correctionHistory",
  ] as const) {
    await database
      .updateTable(table)
      .set({ gameId: keptId })
      .where("gameId", "=", removedId)
      .execute();
  }
  await database.deleteFrom("games").where("id", "=", removedId).execute();
}
