import { sql } from "kysely";

import type { Database } from "../../platform/database/schema";

/** Makes the current name and numbers of player `fromId` identify player `toId` from now on. */
export async function storeAliases(
  database: Database,
  fromId: string,
  toId: string,
): Promise<void> {
  await sql`
    insert into player_aliases (player_id, season, team_id, name_key, number)
    select ${toId}, season, team_id, name_key, number
    from roster_entries join players on players.id = player_id
    where player_id = ${fromId}
  `.execute(database);
}
