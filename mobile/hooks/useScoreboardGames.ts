import { addDays, getLocalDate } from "@chalkline/core/format/dates";
import { isListedOnDate } from "@chalkline/core/games/scoreboard";
import type { Sport } from "@chalkline/core/games/sports";
import { skipToken } from "@reduxjs/toolkit/query";
import { useMemo } from "react";

import { useClock } from "@/hooks/useClock";
import { useLatestGames } from "@/hooks/useLatestGame";
import { usePolling } from "@/hooks/usePolling";
import { gamesApi, useGetScoreboardQuery } from "@/slices/games";

const getHourStart = (now: number) => new Date(now).setMinutes(0, 0, 0);

/**
 * Loads and polls the games of `date`. Until today's scoreboard has loaded since midnight, the
 * overnight games come from yesterday's cached one. If it fails to load at all, so do the others,
 * and `gamesDate` is then yesterday.
 */
export function useScoreboardGames(sport: Sport, date: string) {
  const hourStart = useClock(getHourStart);
  const query = useGetScoreboardQuery({ sport, date });
  const isTodayUnloaded =
    date === getLocalDate(hourStart) && getLocalDate(query.fulfilledTimeStamp ?? 0) < date;
  const previousDate = addDays(date, -1);
  const previousQuery = gamesApi.endpoints.getScoreboard.useQueryState(
    isTodayUnloaded ? { sport, date: previousDate } : skipToken,
  );
  const isFallback = Boolean(query.error && !query.currentData && previousQuery.currentData);
  const gamesDate = isFallback ? previousDate : date;

  const cachedGames = [previousQuery, query].flatMap(({ currentData }) => currentData?.games ?? []);
  const latestGames = useLatestGames([
    ...new Map(cachedGames.map((game) => [game.id, game])).values(),
  ]);
  const games = useMemo(
    () => latestGames.filter((game) => isListedOnDate(game, gamesDate, hourStart)),
    [latestGames, gamesDate, hourStart],
  );
  usePolling(query, games);

  const { fulfilledTimeStamp } = isFallback ? previousQuery : query;
  return { query: { ...query, fulfilledTimeStamp }, games, gamesDate };
}
