import { sql } from "kysely";

import type { SearchQuery, SearchResults } from "@chalkline/core/schemas/search";
import { buildSearchKey } from "@chalkline/core/search/searchKey";
import { SPORTS, type Sport } from "@chalkline/core/games/sports";
import { searchTeams } from "@chalkline/core/search/teamSearch";

import { selectVerified } from "../../catalog/players/verification";
import type { Database } from "../../platform/database/schema";

const MAX_TEAM_COUNT = 20;
const MAX_PLAYER_COUNT = 30;
/** Bounds the roster lookups for a prefix that thousands of names share. */
const MAX_CANDIDATE_COUNT = 400;

async function findMatchingTeams(
  database: Database,
  queryKey: string,
  sports: readonly Sport[],
): Promise<SearchResults["teams"]> {
  const teams = await database
    .selectFrom("teams")
    .select(["id", "sport", "name", "short", "abbreviation", "nickname", "aliases", "divisionOne"])
    .where("sport", "in", sports)
    .execute();
  return searchTeams(teams, queryKey)
    .slice(0, MAX_TEAM_COUNT)
    .map(({ id, sport, name }) => ({ id, sport, name }));
}

/** Each word of `queryKey` must start a word of the name. Whole words and recent seasons lead. */
async function findMatchingPlayers(
  database: Database,
  queryKey: string,
  sports: readonly Sport[],
): Promise<SearchResults["players"]> {
  const words = queryKey.split(" ");
  if (words.every((word) => word.length < 2)) return [];

  // A search key holds only letters, digits and spaces, so its words need no tsquery escaping.
  const prefixQuery = words.map((word) => `${word}:*`).join(" & ");
  const { rows } = await sql<SearchResults["players"][number]>`
    with candidates as (
      select id, name, name_key, string_to_array(name_key, ' ') @> ${words} as has_whole_words
      from players
      where to_tsvector('simple', name_key) @@ to_tsquery('simple', ${prefixQuery})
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
    join teams on teams.id = entry.team_id
    where teams.sport = any(${sports})
    order by has_whole_words desc, teams.division_one desc, season desc, name_key, candidates.id
    limit ${MAX_PLAYER_COUNT}
  `.execute(database);
  return rows;
}

export async function loadSearchResults(
  database: Database,
  { q, sport }: SearchQuery,
): Promise<SearchResults> {
  const queryKey = buildSearchKey(q);
  if (queryKey === "") return { teams: [], players: [] };

  const sports = sport ? [sport] : SPORTS;
  const [teams, players] = await Promise.all([
    findMatchingTeams(database, queryKey, sports),
    findMatchingPlayers(database, queryKey, sports),
  ]);
  return { teams, players };
}
