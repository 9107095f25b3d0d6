import { getTeamSport } from "@chalkline/core/games/sports";
import { hasTeam } from "@chalkline/core/seasons/gameGroups";
import { findDefaultSeason, findMainLine } from "@chalkline/core/stats/playerRole";
import { skipToken } from "@reduxjs/toolkit/query";

import { useToday } from "@/hooks/useClock";
import { useDerivedPolling } from "@/hooks/useDerivedPolling";
import { usePolling } from "@/hooks/usePolling";
import { useGetScoreboardQuery } from "@/slices/games";
import { useGetPlayerQuery, useGetPlayerStatsQuery } from "@/slices/players";

/** Loads and polls a player in `requestedSeason`, or if they have no such season, in the default one. */
export function usePlayerSeason(playerId: string | undefined, requestedSeason: number | undefined) {
  const query = useGetPlayerQuery(playerId ?? skipToken);
  const { player, seasons: lines = [], gameLog = [] } = query.currentData ?? {};
  const seasons = [...new Set([...lines, ...gameLog].map(({ season }) => season))].sort(
    (first, second) => second - first,
  );
  const season =
    seasons.find((candidate) => candidate === requestedSeason) ?? findDefaultSeason(lines);
  const mainLine = findMainLine(lines, season);
  const statsQuery = useGetPlayerStatsQuery(
    mainLine ? { playerId: mainLine.playerId, season: mainLine.season } : skipToken,
  );

  // The log lacks today's game until the player enters it.
  const today = useToday();
  const scoreboard = useGetScoreboardQuery(
    player ? { sport: getTeamSport(player.teamId), date: today } : skipToken,
  );
  const teamGames = scoreboard.currentData?.games.filter(
    (game) => player && hasTeam(game, player.teamId),
  );
  const polledGames = [
    ...(teamGames ?? []),
    ...gameLog.map(({ status, date }) => ({ status, date, startTime: null })),
  ];
  usePolling(scoreboard);
  useDerivedPolling(query, polledGames);
  useDerivedPolling(statsQuery);
  return { query, statsQuery, player, seasons, season, mainLine };
}

export type PlayerSeason = ReturnType<typeof usePlayerSeason>;
