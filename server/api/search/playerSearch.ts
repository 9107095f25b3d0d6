import { uniqBy } from "es-toolkit";
import { sql } from "kysely";

import type { Sport } from "@chalkline/core/games/sports";
import type { SearchResults } from "@chalkline/core/schemas/search";

import { selectVerified } from "../../catalog/players/verification";
import type { Database } from "../../platform/database/schema";

/** Bounds the roster lookups for a prefix that thousands of names share. */
const MAX_CANDIDATE_COUNT = 100;

/** One reading of the search text. */
export interface PlayerFilter {
  /** A search key, each word of which must start a word of the name. */
  nameKey: string;
  sport?: Sport;
  /** The teams of which the player must have been on one, best match first. */
  teamIds?: string[];
}

/** A search key holds only letters, digits and spaces, so its words need no tsquery escaping. */
function buildPrefixQuery(words: string[]): string {
  // The key of "A.J." is "a j".
  const buildTerm = (word: string) =>
    /^[a-z]j$/.test(word) ? `(${word}:* | ${word.charAt(0)} & j)` : `${word}:*`;
  return words.map(buildTerm).join(" & ");
}

function buildRosterCondition({ sport, teamIds }: PlayerFilter) {
  if (!teamIds && !sport) return sql`true`;
  const isTeam = teamIds ? sql`team_id = any(${teamIds})` : sql`starts_with(team_id, ${sport})`;
  return sql`exists (select from roster_entries where player_id = players.id and ${isTeam})`;
}

function selectMatches(filter: PlayerFilter, limit: number) {
  const words = filter.nameKey.split(" ");
  return sql`(
    with candidates as (
      select id, name, name_key, string_to_array(name_key, ' ') @> ${words} as has_whole_words
      from players
      where to_tsvector('simple', name_key) @@ to_tsquery('simple', ${buildPrefixQuery(words)})
        and ${buildRosterCondition(filter)}
      order by has_whole_words desc, length(id) desc, id desc
      limit ${MAX_CANDIDATE_COUNT}
    )
    select candidates.id, candidates.name, entry.*, ${selectVerified("candidates.id")}
    from candidates
    cross join lateral (
      select team_id, season, number, position, class_year from roster_entries
      where player_id = candidates.id
      order by season desc, team_id
      limit 1
    ) entry
    order by
      has_whole_words desc, array_position(${filter.teamIds ?? []}::text[], team_id),
      (select division_one from teams where id = team_id) desc, season desc, name_key, candidates.id
    limit ${limit}
  )`;
}

/**
 * Finds up to `limit` players, those of earlier `filters` first. Within a filter, whole words and
 * recent seasons lead.
 */
export async function findPlayers(
  database: Database,
  filters: PlayerFilter[],
  limit: number,
): Promise<SearchResults["players"]> {
  const selects = filters
    .filter(({ nameKey }) => /\S\S/.test(nameKey))
    .map((filter) => selectMatches(filter, limit));
  if (selects.length === 0) return [];
  const { rows } = await sql<SearchResults["players"][number]>`
    ${sql.join(selects, sql` union all `)}
  `.execute(database);
  return uniqBy(rows, (row) => row.id).slice(0, limit);
}
