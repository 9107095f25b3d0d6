import { sql } from "kysely";

import { findFragments, type Teammate } from "@chalkline/core/players/findFragments";
import type { PlayerMerge } from "@chalkline/core/schemas/playerAdmin";

import type { Database } from "../../platform/database/schema";
import type { WriteTransaction } from "../../platform/database/transaction";
import { DISTINCT_PAIRS } from "./distinctPlayers";
import { mergePlayers } from "./mergePlayers";
import { lockGameWrites } from "../games/gameWriteLock";

async function listFragments(database: Database, teamId: string): Promise<PlayerMerge[]> {
  const { rows } = await sql<Teammate>`
    with distinct_pairs as materialized (${DISTINCT_PAIRS})
    select
      id, name, name_origin,
      array(select source from player_source_ids where player_id = players.id) as source_keys,
      array(select second_id from distinct_pairs where first_id = players.id) as distinct_ids,
      json_agg(json_build_object('season', season, 'number', number)) as entries
    from roster_entries join players on players.id = player_id
    where team_id = ${teamId}
    group by players.id
  `.execute(database);
  return findFragments(rows);
}

/** Merges the pages that are one player of team `teamId`. Returns the merges, oldest first. */
export async function mergeRosterFragments(
  transaction: WriteTransaction,
  teamId: string,
): Promise<PlayerMerge[]> {
  const { database } = transaction;
  // Most teams have none, and the locks would block every feed.
  if ((await listFragments(database, teamId)).length === 0) return [];
  await lockGameWrites(transaction);

  const merges: PlayerMerge[] = [];
  for (const merge of await listFragments(database, teamId)) {
    const conflict = await mergePlayers(transaction, merge, { isAutomatic: true });
    if (!conflict) merges.push(merge);
  }
  return merges;
}
