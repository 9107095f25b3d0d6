import { getTeamAtGame } from "@chalkline/core/games/gameTeam";
import type { Game, Side } from "@chalkline/core/schemas/games";
import type { Team } from "@chalkline/core/schemas/teams";
import { useMemo } from "react";

import { useTeams } from "@/hooks/useTeams";

export type GameTeams = Record<Side, Team>;

/** Both teams of `game`, with the ranks and records of its date. */
export function useGameTeams(game: Game): GameTeams {
  const { getTeam } = useTeams(game.sport, game.season);
  return useMemo(
    () => ({
      away: getTeamAtGame(game, getTeam(game.awayId)),
      home: getTeamAtGame(game, getTeam(game.homeId)),
    }),
    [getTeam, game],
  );
}
