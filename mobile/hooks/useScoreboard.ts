import {
  filterScoreboard,
  findDoubleheaderIds,
  type ScoreboardFilter,
  sortScoreboard,
} from "@chalkline/core/games/scoreboard";
import { getSeasonOfDate, type Sport } from "@chalkline/core/games/sports";
import { useMemo } from "react";

import { useFollowedIds } from "@/hooks/useFollowedIds";
import { usePolling } from "@/hooks/usePolling";
import { useScoreboardGames } from "@/hooks/useScoreboardGames";
import { useTeams } from "@/hooks/useTeams";

export type ScoreboardState = ReturnType<typeof useScoreboard>;

/** Loads and polls the games of `date`, and returns those that match `filter` in screen order. */
export function useScoreboard(sport: Sport, date: string, filter: ScoreboardFilter) {
  const { query, games: allGames, gamesDate } = useScoreboardGames(sport, date);
  const { query: teamsQuery, getTeam, conferences } = useTeams(sport, getSeasonOfDate(date));
  const followedTeamIds = useFollowedIds("team");
  usePolling(teamsQuery);

  const hasTeams = teamsQuery.currentData !== undefined;
  // Cards wait for the first directory, whose names and ranks would otherwise change them.
  const isAwaitingTeams = !hasTeams && !teamsQuery.error;
  const doubleheaderIds = useMemo(() => findDoubleheaderIds(allGames), [allGames]);
  const games = useMemo(() => {
    if (isAwaitingTeams) return [];
    const context = { followedTeamIds, getTeam };
    return sortScoreboard(filterScoreboard(allGames, filter, context), context);
  }, [allGames, filter, followedTeamIds, getTeam, isAwaitingTeams]);

  return {
    query,
    allGames,
    games,
    gamesDate,
    doubleheaderIds,
    getTeam,
    conferences,
    isLoading: isAwaitingTeams || (query.currentData === undefined && query.isFetching),
    /** The failure, if any, that makes an empty `games` unreliable. */
    loadError: allGames.length === 0 ? query.error : !hasTeams && teamsQuery.error,
    refetch: () => Promise.all([query.refetch(), teamsQuery.refetch()]),
  };
}
