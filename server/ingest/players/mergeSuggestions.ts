import { sql, type RawBuilder } from "kysely";

import type {
  MergeSuggestion,
  MergeSuggestionPage,
  MergeSuggestionQuery,
} from "@chalkline/core/schemas/playerAdmin";

import { selectPage } from "../../platform/database/pagination";
import type { Database } from "../../platform/database/schema";
import { DISTINCT_PAIRS } from "./distinctPlayers";

/** A transfer may sit out one season. */
const MAX_TRANSFER_GAP = 2;

/**
 * Pairs each entry, as `kept`, with each `duplicate` that has the same `groupKey`. As a self-join,
 * stale statistics after an import would make the planner compare every entry with every other.
 */
function pairEntries(groupKey: RawBuilder<unknown>) {
  const columns = sql`(
    id text, name text, team_id text, season integer, number text, base_name text, initial text,
    last_name text, class_rank integer
  )`;
  return sql`
    (
      select array_agg(entries) as members from entries
      group by ${groupKey} having min(id) <> max(id)
    ) groups,
    unnest(members) as kept ${columns},
    unnest(members) as duplicate ${columns}
  `;
}

const PAIR_QUERIES = {
  /**
   * Teammates who never played in the same game, who share a last name or a number, and whose given
   * names start alike. The page with the longer name is the one to keep.
   */
  teammates: sql`
    select
      kept.team_id, max(kept.season) as season, null as former_team_id, kept.id as kept_id,
      kept.name as kept_name, duplicate.id as duplicate_id, duplicate.name as duplicate_name
    from ${pairEntries(sql`team_id, season, grouping sets (last_name, coalesce(number, last_name))`)}
    where (
        starts_with(kept.base_name, left(split_part(duplicate.base_name, ' ', 1), 3))
        or (kept.initial = duplicate.initial and (kept.number is null or duplicate.number is null))
        or kept.last_name = duplicate.base_name
        or (kept.last_name, kept.number) = (duplicate.last_name, duplicate.number)
      )
      and (length(kept.name), duplicate.id) > (length(duplicate.name), kept.id)
      and not exists (
        select game_id, type from box_lines where player_id = kept.id
        intersect
        select game_id, type from box_lines where player_id = duplicate.id
      )
    group by kept.team_id, kept.id, kept.name, duplicate.id, duplicate.name
  `,
  /**
   * Namesakes of whom one's career starts just after the other's ends at another school, in no lower
   * class. The page at the new school is the one to keep.
   */
  transfers: sql`
    select distinct on (kept.id, duplicate.id)
      kept.team_id, kept.season, duplicate.team_id as former_team_id, kept.id as kept_id,
      kept.name as kept_name, duplicate.id as duplicate_id, duplicate.name as duplicate_name
    from ${pairEntries(sql`replace(base_name, ' ', '')`)}
    where kept.team_id <> duplicate.team_id
      and length(kept.base_name) > length(kept.last_name) + 2
      and kept.season - duplicate.season between 1 and ${MAX_TRANSFER_GAP}
      and (kept.class_rank < duplicate.class_rank) is not true
      and kept.season = (select min(season) from roster_entries where player_id = kept.id)
      and duplicate.season = (select max(season) from roster_entries where player_id = duplicate.id)
  `,
};

/** Lists pairs of pages that may be one player, latest season first. */
export async function listMergeSuggestions(
  database: Database,
  { sport, kind, offset }: MergeSuggestionQuery,
): Promise<MergeSuggestionPage> {
  const pairQueries = kind ? [PAIR_QUERIES[kind]] : Object.values(PAIR_QUERIES);
  const suggestions = sql<MergeSuggestion>`(
    with entries as (
      select
        players.id, players.name, team_id, season, number, base_name,
        left(base_name, 1) as initial, regexp_replace(base_name, '^.* ', '') as last_name,
        array_position(
          array['fr', 'so', 'jr', 'sr', 'gr'], substring(lower(class_year) from 'fr|so|jr|sr|gr')
        ) as class_rank
      from roster_entries
      join players on players.id = player_id
      join teams on teams.id = team_id
      cross join regexp_replace(name_key, ' (jr|sr|ii|iii|iv)$', '') as base_name
      where teams.sport = ${sport} and teams.division_one
    )
    select * from (${sql.join(pairQueries, sql` union all `)}) pairs
    where (kept_id, duplicate_id) not in (${DISTINCT_PAIRS})
  )`;
  const latestFirst = database
    .selectFrom(suggestions.as("suggestions"))
    .selectAll()
    .orderBy("season", "desc")
    .orderBy("teamId")
    .orderBy("keptName")
    .orderBy("duplicateId");
  const { rows, nextOffset } = await selectPage(latestFirst, offset);
  return { suggestions: rows, nextOffset };
}
