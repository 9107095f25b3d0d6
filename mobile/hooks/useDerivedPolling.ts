import type { PolledGame } from "@chalkline/core/games/polling";

import { usePolling } from "@/hooks/usePolling";
import { useAppSelector } from "@/hooks/useStore";
import type { QueryState } from "@/slices/api";
import { selectLastFinalTime } from "@/slices/latestGames";

/** A request that starts sooner than this after a final may precede the server's recalculation. */
const RECALCULATION_DELAY_MS = 5000;

/**
 * `usePolling` for data that the server derives from finals. It also refetches a response that
 * predates a final which any screen has loaded.
 */
export function useDerivedPolling(query: QueryState, games?: readonly PolledGame[]): void {
  const { startedTimeStamp = Infinity } = query;
  const isOutdated = useAppSelector(
    (state) => startedTimeStamp < selectLastFinalTime(state) + RECALCULATION_DELAY_MS,
  );
  usePolling(query, games, isOutdated);
}
