import type { LeaderSummaryQuery } from "@chalkline/core/schemas/leaders";

import type { LeaderParams } from "@/components/leaders/leaderParams";
import { useSeasonArgument } from "@/hooks/useSeasonArgument";
import { useSport } from "@/hooks/useSport";

/** The query for `params`. Defaults are left out, so that equal filters share a cached response. */
export function useLeaderScope(params: LeaderParams = {}): LeaderSummaryQuery {
  const [preferredSport] = useSport();
  const sport = params.sport ?? preferredSport;
  const season = useSeasonArgument(sport, params.season);
  return {
    sport,
    season,
    conferenceId: params.conferenceId || undefined,
    subject: params.subject === "teams" ? "teams" : undefined,
  };
}
