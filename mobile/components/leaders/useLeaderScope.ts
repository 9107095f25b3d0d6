import type { LeaderSummaryQuery } from "@chalkline/core/schemas/leaders";

import type { LeaderParams } from "@/components/leaders/leaderParams";
import { useSport } from "@/hooks/useSport";
import { useTeams } from "@/hooks/useTeams";

/** The query for `params`. Defaults are left out, so that equal filters share a cached response. */
export function useLeaderScope(params: LeaderParams = {}): LeaderSummaryQuery {
  const [preferredSport] = useSport();
  const sport = params.sport ?? preferredSport;
  const defaultSeason = useTeams(sport).query.currentData?.season;
  return {
    sport,
    season: params.season === defaultSeason ? undefined : params.season,
    conferenceId: params.conferenceId || undefined,
    subject: params.subject === "teams" ? "teams" : undefined,
  };
}
