import { sql } from "kysely";

import type { MergeSuggestion } from "@chalkline/core/schemas/corrections";
import type { Sport } from "@chalkline/core/games/sports";

import type { Database } from "../../platform/database/schema";

const MAX_SUGGESTION_COUNT = 30;

/**
 * Lists teammates who never played in the same game, and who share an initial and also a last name
 * or a number. The page with the longer name is the one to keep.
 */
export async function listMergeSuggestions(
  database: Database,
  sport: Sport,
): Promise<MergeSuggestion[]> {
  const { rows } = await sql<MergeSuggestion>`
    with entries as (
      select
        players.id, players.name, team_id, season, number,
        left(name_key, 1) as initial, regexp_replace(name_key, '^.* ', '') as last_name
      from roster_entries
      join players on players.id = player_id
      join teams on teams.id = team_id
      where teams.sport = ${sport} and teams.division_one
    )
    select
      kept.team_id, kept.id as kept_id, kept.name as kept_name,
      duplicate.id as duplicate_id, duplicate.name as duplicate_name
    from entries kept
    join entries duplicate using (team_id, season, initial)
    where (kept.last_name = duplicate.last_name or kept.number = duplicate.number)
      and (length(kept.name), duplicate.id) > (length(duplicate.name), kept.id)
      and not exists (
        select game_id, type from box_lines where player_id = kept.id
        intersect
        select game_id, type from box_lines where player_id = duplicate.id
      )
    group by kept.team_id, kept.id, kept.name, duplicate.id, duplicate.name
    order by max(kept.season) desc, kept.team_id, kept.name, duplicate.id
    limit ${MAX_SUGGESTION_COUNT}
  `.execute(database);
  return rows;
}
