import type { SearchQuery, SearchResults } from "@chalkline/core/schemas/search";
import { listTextSplits } from "@chalkline/core/search/nameSearch";
import { buildSearchKey } from "@chalkline/core/search/searchKey";
import {
  MAX_TEAM_RESULT_COUNT,
  searchTeams,
  type SearchableTeam,
} from "@chalkline/core/search/teamSearch";

import { loadCachedTeamIndex } from "../../catalog/teams/teamIndex";
import type { DataContext } from "../../platform/context";
import { findPlayers, type PlayerFilter } from "./playerSearch";

const MAX_PLAYER_COUNT = 30;
const MAX_TEAM_FILTER_COUNT = 2;

/** Reads `queryKey` as a player's name and a team's. The readings with the longest team name lead. */
function listTeamFilters(teams: SearchableTeam[], queryKey: string): PlayerFilter[] {
  return listTextSplits(queryKey)
    .filter(([, teamKey]) => teamKey.length > 1)
    .sort(([, first], [, second]) => second.length - first.length)
    .map(([nameKey, teamKey]) => ({
      nameKey,
      teamIds: searchTeams(teams, teamKey).map((team) => team.id),
    }))
    .filter(({ teamIds }) => teamIds.length > 0)
    .slice(0, MAX_TEAM_FILTER_COUNT);
}

export async function loadSearchResults(
  { database, changes }: DataContext,
  { q, sport }: SearchQuery,
): Promise<SearchResults> {
  const queryKey = buildSearchKey(q);
  const index = await loadCachedTeamIndex(database, changes);
  const candidates = sport ? index.teams.filter((team) => team.sport === sport) : index.teams;
  const teams = queryKey === "" ? [] : searchTeams(candidates, queryKey);
  // "Sam Houston" is a team, not every Sam who plays for Houston.
  const teamFilters = teams.length > 0 ? [] : listTeamFilters(candidates, queryKey);
  const filters = [{ nameKey: queryKey, sport }, ...teamFilters];
  const players = await findPlayers(database, filters, MAX_PLAYER_COUNT + 1);
  return {
    teams: teams
      .slice(0, MAX_TEAM_RESULT_COUNT)
      .map(({ id, sport, name }) => ({ id, sport, name })),
    players: players.slice(0, MAX_PLAYER_COUNT),
    hasMoreTeams: teams.length > MAX_TEAM_RESULT_COUNT,
    hasMorePlayers: players.length > MAX_PLAYER_COUNT,
  };
}
