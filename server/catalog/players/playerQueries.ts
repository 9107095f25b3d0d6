import { sql } from "kysely";

import type { StatedName } from "@chalkline/core/players/chooseName";
import { MAX_SEASON_GAP } from "@chalkline/core/players/matchPlayers";

import type { Database } from "../../platform/database/schema";
import type { RosterEntry } from "./tables";

interface KnownIdentity extends RosterEntry, StatedName {
  nameKey: string;
  /** Whether the row is a former spelling, rather than a roster entry. */
  isAlias: boolean;
  /** The sources that have an id for the player. */
  sourceKeys: string[];
  latestTeamId: string;
}

/** Lists the roster entries and aliases of `teamIds` in and around `seasons`. */
export async function listKnownIdentities(
  database: Database,
  { teamIds, seasons }: { teamIds: string[]; seasons: number[] },
): Promise<KnownIdentity[]> {
  const { rows } = await sql<KnownIdentity>`
    select
      player_id as "playerId", team_id as "teamId", season, number, position,
      class_year as "classYear", only_game_id as "onlyGameId", only_key_id as "onlyKeyId",
      players.name, name_origin as "nameOrigin",
      coalesce(alias_key, players.name_key) as "nameKey",
      alias_key is not null as "isAlias",
      to_json(array(select source from player_source_ids where player_id = players.id))
        as "sourceKeys",
      (select team_id from roster_entries where player_id = players.id order by season desc limit 1)
        as "latestTeamId"
    from (
      select player_id, team_id, season, number, position, class_year, only_game_id, only_key_id,
        null as alias_key
      from roster_entries
      union all
      select player_id, team_id, season, number, null, null, null, null, name_key from player_aliases
    ) as identities
    join players on players.id = identities.player_id
    where team_id = any(${teamIds})
      and season >= ${Math.min(...seasons) - MAX_SEASON_GAP}
      and season <= ${Math.max(...seasons) + MAX_SEASON_GAP}
    order by length(player_id), player_id
  `.execute(database.withoutPlugins());
  return rows;
}

/** Lists the players, of any team, whom one of `sourceKeys` knows by one of `sourceIds`. */
export async function listLinkedPlayers(
  database: Database,
  sourceKeys: string[],
  sourceIds: string[],
) {
  if (sourceIds.length === 0) return [];
  return database
    .selectFrom("playerSourceIds")
    .innerJoin("players", "players.id", "playerId")
    .select(["playerId", "name", "nameOrigin", "source", "sport", "sourceId"])
    .where("source", "=", sql<string>`any(${sourceKeys})`)
    .where("sourceId", "=", sql<string>`any(${sourceIds})`)
    .execute();
}
