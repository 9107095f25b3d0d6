import { useEffect } from "react";

import { useSport } from "@/hooks/useSport";
import { useAppSelector } from "@/hooks/useStore";
import { selectIsForeground, selectIsOnline } from "@/slices/device";
import { rankingsApi } from "@/slices/rankings";
import { standingsApi } from "@/slices/standings";

/** Lets the scoreboard's requests go first. */
const PREFETCH_DELAY_MS = 1500;
const PREFETCH_OPTIONS = { ifOlderThan: 3600 };

/** Caches the sport's standings and rankings, so that both tabs open offline without a first visit. */
export function usePrefetchTabData(): void {
  const [sport] = useSport();
  const canFetch = useAppSelector((state) => selectIsOnline(state) && selectIsForeground(state));
  const prefetchStandings = standingsApi.usePrefetch("getStandings", PREFETCH_OPTIONS);
  const prefetchRankings = rankingsApi.usePrefetch("getRankings", PREFETCH_OPTIONS);

  useEffect(() => {
    if (!canFetch) return;
    const timer = setTimeout(() => {
      void prefetchStandings({ sport });
      void prefetchRankings({ sport, system: "poll" });
      void prefetchRankings({ sport, system: "power" });
    }, PREFETCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [canFetch, sport, prefetchStandings, prefetchRankings]);
}
