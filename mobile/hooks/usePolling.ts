import {
  getPollInterval,
  LIVE_POLL_INTERVAL_MS,
  type PolledGame,
} from "@chalkline/core/games/polling";
import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";

import { useClock } from "@/hooks/useClock";
import { useAppSelector } from "@/hooks/useStore";
import type { QueryState } from "@/slices/api";
import { selectIsForeground, selectRefreshRequestTime } from "@/slices/device";
import { isRefreshFailure } from "@/utils/apiError";

/**
 * Refetches `query` every 20 s while one of `games` is live or due to start, `isChangeExpected` or
 * the last request failed, and otherwise every 5 minutes. A covered screen and a backgrounded app
 * do not poll; an overdue refetch runs as soon as the screen is visible again.
 */
export function usePolling(
  query: QueryState,
  games: readonly PolledGame[] = [],
  isChangeExpected = false,
): void {
  const { refetch, isFetching, startedTimeStamp, error } = query;
  const isForeground = useAppSelector(selectIsForeground);
  const isRefreshDue = useAppSelector(
    (state) => selectRefreshRequestTime(state) > (startedTimeStamp ?? Infinity),
  );
  const gamesInterval = useClock((now) => getPollInterval(games, now));
  const interval =
    isChangeExpected || isRefreshFailure(error) ? LIVE_POLL_INTERVAL_MS : gamesInterval;

  useFocusEffect(
    useCallback(() => {
      if (!isForeground || isFetching || startedTimeStamp === undefined) return;
      const delay = Math.min(interval, startedTimeStamp + interval - Date.now());
      const timer = setTimeout(refetch, isRefreshDue ? 0 : Math.max(0, delay));
      return () => clearTimeout(timer);
    }, [isForeground, isFetching, isRefreshDue, startedTimeStamp, interval, refetch]),
  );
}
