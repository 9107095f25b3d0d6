import type { Sport } from "@chalkline/core/games/sports";

import { useTeams } from "@/hooks/useTeams";

/**
 * `season` as a query's argument: undefined for the default season, so that naming it and omitting
 * it share one cached response, which is then available offline either way.
 */
export function useSeasonArgument(sport: Sport, season: number | undefined): number | undefined {
  return season === useTeams(sport).query.currentData?.season ? undefined : season;
}
