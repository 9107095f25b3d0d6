import type { Sport } from "@chalkline/core/games/sports";

import { ResultSection } from "@/components/search/ResultSection";
import { EmptyState } from "@/components/ui/EmptyState";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { useTeams } from "@/hooks/useTeams";
import { recentResultsCleared } from "@/slices/browsing";

const SUGGESTED_TEAM_COUNT = 5;

/** What Search shows before anything is typed: recent results and the best teams of `sport`. */
export function SearchSuggestions({ sport }: { sport: Sport }) {
  const dispatch = useAppDispatch();
  const recentResults = useAppSelector((state) => state.browsing.recentResults);
  const rankedTeams = useTeams(sport)
    .teams.filter((team) => team.pollRank !== null)
    .sort((first, second) => (first.pollRank ?? 0) - (second.pollRank ?? 0))
    .slice(0, SUGGESTED_TEAM_COUNT);

  if (recentResults.length === 0 && rankedTeams.length === 0) {
    return (
      <EmptyState
        icon="search-outline"
        title="Find a team or player"
        message="Type a school, a nickname, a conference or a player’s name."
      />
    );
  }
  return (
    <>
      <ResultSection
        title="Recent"
        results={recentResults}
        action={{ label: "Clear recent", onPress: () => dispatch(recentResultsCleared()) }}
      />
      <ResultSection
        title={`Top ${sport} teams`}
        results={rankedTeams.map(({ id, name }) => ({ type: "team", id, sport, name }))}
      />
    </>
  );
}
