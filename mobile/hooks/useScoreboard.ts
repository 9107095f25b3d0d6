import { isCloseAndLate } from "@chalkline/core/games/gameFlags";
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
import { useRetainedGames } from "@/hooks/useRetainedGames";
import { useScoreboardGames } from "@/hooks/useScoreboardGames";
import { useAppSelector } from "@/hooks/useStore";
import { useTeams } from "@/hooks/useTeams";
import { selectTeamIdsOfFollows } from "@/slices/follows";

export type ScoreboardState = ReturnType<typeof useScoreboard>;

/** Loads and polls the games of `date`, and returns those that match `filter` in screen order. */
export function useScoreboard(sport: Sport, date: string, filter: ScoreboardFilter) {
  const { query, games: allGames, gamesDate } = useScoreboardGames(sport, date);
  const { query: teamsQuery, getTeam, conferences } = useTeams(sport, getSeasonOfDate(date));
  const followedTeamIds = useFollowedIds("team");
  const teamIdsOfFollows = useAppSelector(selectTeamIdsOfFollows);
  usePolling(teamsQuery);

  const hasTeams = teamsQuery.currentData !== undefined;
  // Cards wait for the first directory, whose names and ranks would otherwise change them.
  const isAwaitingTeams = !hasTeams && !teamsQuery.error;
  const doubleheaderIds = useMemo(() => findDoubleheaderIds(allGames), [allGames]);
  const directory = useMemo(() => ({ getTeam, conferences }), [getTeam, conferences]);
  const sortedGames = useMemo(
    () => (isAwaitingTeams ? [] : sortScoreboard(allGames, { followedTeamIds, getTeam })),
    [allGames, followedTeamIds, getTeam, isAwaitingTeams],
  );
  const matchingGames = useMemo(
    () => filterScoreboard(sortedGames, filter, { followedTeamIds: teamIdsOfFollows, getTeam }),
    [sortedGames, filter, teamIdsOfFollows, getTeam],
  );
  const games = useRetainedGames(matchingGames, sortedGames, filter.type === "close");

  return {
    query,
    allGames,
    games,
    gamesDate,
    doubleheaderIds,
    directory,
    filter,
    /** Changes when the user asks for other games, and not when the games are updated. */
    contentKey: JSON.stringify([sport, date, filter]),
    hasCloseGames: sortedGames.some(isCloseAndLate),
    isLoading: isAwaitingTeams || (query.currentData === undefined && query.isFetching),
    /** The failure, if any, that makes an empty `games` unreliable. */
    loadError: allGames.length === 0 ? query.error : !hasTeams && teamsQuery.error,
    refetch: () => Promise.all([query.refetch(), teamsQuery.refetch()]),
  };
}
