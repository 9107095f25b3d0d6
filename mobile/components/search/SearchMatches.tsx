import type { Sport } from "@chalkline/core/games/sports";
import type { SearchQuery, SearchResults } from "@chalkline/core/schemas/search";
import { searchConferences } from "@chalkline/core/search/conferenceSearch";
import { buildSearchKey } from "@chalkline/core/search/searchKey";
import { MAX_TEAM_RESULT_COUNT, searchTeams } from "@chalkline/core/search/teamSearch";

import { ConferenceMatches } from "@/components/search/ConferenceMatches";
import { ResultSection } from "@/components/search/ResultSection";
import { describePlayerLimit, describeTeamLimit } from "@/components/search/resultLimits";
import { EmptyState } from "@/components/ui/EmptyState";
import { Notice } from "@/components/ui/Notice";
import { QueryContent } from "@/components/ui/QueryContent";
import { useTeams } from "@/hooks/useTeams";
import { useGetSearchResultsQuery } from "@/slices/search";
import { isUnreachableError } from "@/utils/apiError";

function TeamMatches({ teams, hasMoreTeams }: Pick<SearchResults, "teams" | "hasMoreTeams">) {
  return (
    <ResultSection
      title="Teams"
      results={teams.map(({ id, sport, name }) => ({ type: "team", id, sport, name }))}
      note={hasMoreTeams ? describeTeamLimit(teams.length) : undefined}
    />
  );
}

export function SearchMatches({ q, sport }: SearchQuery) {
  const query = useGetSearchResultsQuery({ q, sport });
  const directories = [useTeams("baseball"), useTeams("softball")];
  const hasSearchKey = buildSearchKey(q) !== "";
  const isCandidate = (item: { sport: Sport }) => hasSearchKey && (!sport || item.sport === sport);
  const conferences = searchConferences(
    directories.flatMap((directory) => directory.conferences).filter(isCandidate),
    q,
  );

  if (!query.currentData && isUnreachableError(query.error)) {
    const cachedTeams = directories.flatMap((directory) => directory.teams);
    const teams = searchTeams(cachedTeams.filter(isCandidate), q);
    if (teams.length + conferences.length > 0) {
      return (
        <>
          <Notice tone="warning" message="You’re offline, so players aren’t searched." />
          <ConferenceMatches conferences={conferences} />
          <TeamMatches
            teams={teams.slice(0, MAX_TEAM_RESULT_COUNT)}
            hasMoreTeams={teams.length > MAX_TEAM_RESULT_COUNT}
          />
        </>
      );
    }
  }

  // The previous matches stay on screen while the next ones load.
  const currentData = query.isFetching ? query.data : query.currentData;
  return (
    <>
      <ConferenceMatches conferences={conferences} />
      <QueryContent query={{ ...query, currentData }}>
        {({ teams, players, hasMoreTeams, hasMorePlayers }) => (
          <>
            <TeamMatches teams={teams} hasMoreTeams={hasMoreTeams} />
            <ResultSection
              title="Players"
              results={players.map((player) => ({ ...player, type: "player" }))}
              note={hasMorePlayers ? describePlayerLimit(players.length) : undefined}
            />
            {conferences.length + teams.length + players.length === 0 && (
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
    </>
  );
}
