import type { SearchQuery, SearchResults } from "@chalkline/core/schemas/search";
import { buildSearchKey } from "@chalkline/core/search/searchKey";
import { searchTeams } from "@chalkline/core/search/teamSearch";

import { ResultSection } from "@/components/search/ResultSection";
import { EmptyState } from "@/components/ui/EmptyState";
import { Notice } from "@/components/ui/Notice";
import { QueryContent } from "@/components/ui/QueryContent";
import { useTeams } from "@/hooks/useTeams";
import { useGetSearchResultsQuery } from "@/slices/search";
import { isUnreachableError } from "@/utils/apiError";

const MAX_OFFLINE_MATCH_COUNT = 20;

function TeamMatches({ teams }: Pick<SearchResults, "teams">) {
  return (
    <ResultSection
      title="Teams"
      results={teams.map(({ id, sport, name }) => ({ type: "team", id, sport, name }))}
    />
  );
}

export function SearchMatches({ q, sport }: SearchQuery) {
  const query = useGetSearchResultsQuery({ q, sport });
  const cachedTeams = [...useTeams("baseball").teams, ...useTeams("softball").teams];

  if (!query.currentData && isUnreachableError(query.error)) {
    const candidates = cachedTeams
      .filter((team) => sport === undefined || team.sport === sport)
      .map((team) => ({ ...team, aliases: [] }));
    const teams = searchTeams(candidates, buildSearchKey(q)).slice(0, MAX_OFFLINE_MATCH_COUNT);
    if (teams.length > 0) {
      return (
        <>
          <Notice tone="warning" message="You’re offline, so only teams are searched." />
          <TeamMatches teams={teams} />
        </>
      );
    }
  }

  // The previous matches stay on screen while the next ones load.
  const currentData = query.isFetching ? query.data : query.currentData;
  return (
    <QueryContent query={{ ...query, currentData }}>
      {({ teams, players }) => (
        <>
          <TeamMatches teams={teams} />
          <ResultSection
            title="Players"
            results={players.map((player) => ({ ...player, type: "player" }))}
          />
          {teams.length === 0 && players.length === 0 && (
            <EmptyState
              icon="search-outline"
              accent="slate"
              title="No matches"
              message="Check the spelling, or try a school’s nickname or a player’s last name."
            />
          )}
        </>
      )}
    </QueryContent>
  );
}
