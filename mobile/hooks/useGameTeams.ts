import type { Game, Side } from "@chalkline/core/schemas/games";
import type { Team } from "@chalkline/core/schemas/teams";
import { useMemo } from "react";

import { useTeams } from "@/hooks/useTeams";

export type GameTeams = Record<Side, Team>;

export function useGameTeams({ sport, season, awayId, homeId }: Game): GameTeams {
  const { getTeam } = useTeams(sport, season);
  return useMemo(
    () => ({ away: getTeam(awayId), home: getTeam(homeId) }),
    [getTeam, awayId, homeId],
  );
}
