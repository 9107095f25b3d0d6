import type { Side } from "@chalkline/core/schemas/games";

import { getFavoredSide } from "@/components/game/chart/probabilityPoints";
import type { GameTeams } from "@/hooks/useGameTeams";

const MAX_COMEBACK_PERCENT = 35;

function getPercent(side: Side, homeWinProbability: number): number {
  return Math.round((side === "home" ? homeWinProbability : 1 - homeWinProbability) * 100);
}

/** "LSU 62%", for the side that is favored. */
export function formatFavorite(homeWinProbability: number, teams: GameTeams): string {
  const side = getFavoredSide(homeWinProbability);
  const percent = getPercent(side, homeWinProbability);
  return percent === 50 ? "Even at 50%" : `${teams[side].short} ${percent}%`;
}

/** How low the chance of a final's `winner` fell. */
export function describeLowPoint(
  winner: Side,
  homeWinProbabilities: number[],
  teams: GameTeams,
): string {
  const percent = Math.min(
    ...homeWinProbabilities.map((probability) => getPercent(winner, probability)),
  );
  const verb = percent <= MAX_COMEBACK_PERCENT ? "won from" : "never fell below";
  return `${teams[winner].short} ${verb} ${percent}%`;
}
