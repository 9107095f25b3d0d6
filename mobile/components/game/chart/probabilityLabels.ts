import { getWinningSide } from "@chalkline/core/games/gameStatus";
import type { GameDetail } from "@chalkline/core/schemas/gameDetail";
import type { Side } from "@chalkline/core/schemas/games";

import { getFavoredSide, type PlayPoint } from "@/components/game/chart/probabilityPoints";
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
function describeLowPoint(winner: Side, homeWinProbabilities: number[], teams: GameTeams): string {
  const percent = Math.min(
    ...homeWinProbabilities.map((probability) => getPercent(winner, probability)),
  );
  const verb = percent <= MAX_COMEBACK_PERCENT ? "won from" : "never fell below";
  return `${teams[winner].short} ${verb} ${percent}%`;
}

/** The card's headline: the current favorite, or a final's low point. Null without a forecast. */
export function summarizeGame(
  detail: GameDetail,
  points: PlayPoint[],
  teams: GameTeams,
): string | null {
  const { game, live, pregameHomeWinProbability } = detail;
  const probabilities = points.map((point) => point.homeWinProbability);
  const winner = getWinningSide(game);
  if (winner && points.length > 0) {
    return describeLowPoint(winner, [pregameHomeWinProbability ?? 0.5, ...probabilities], teams);
  }
  const probability = live?.homeWinProbability ?? probabilities.at(-1);
  return probability === undefined ? null : formatFavorite(probability, teams);
}

/** What a screen reader says when a play is selected. */
export function describePoint({ play, homeWinProbability }: PlayPoint, teams: GameTeams): string {
  const sentence = play.description.map(({ text }) => text).join("");
  return `${sentence} ${formatFavorite(homeWinProbability, teams)}`;
}
