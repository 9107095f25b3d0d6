import type { Side } from "@chalkline/core/schemas/games";

import { OPPOSING_SIDES, type RecapInput } from "../recapInput";

const USUAL_GAME_COUNT = 3;

/** A regular-season series after one of its games, from the side of that game's winner. */
export interface SeriesResult {
  wins: number;
  losses: number;
  gameCount: number;
  isOver: boolean;
  isSweep: boolean;
  /** Whether this game decided the series for its winner. */
  isClincher: boolean;
}

/** Returns `null` for a series opener, and outside a regular-season series. */
export function findSeriesResult(
  { stage, series, teams }: RecapInput,
  winner: Side,
): SeriesResult | null {
  if (stage !== "regular" || !series || series.gameNumber === 1) return null;
  const { gameCount } = series;
  const wins = series[`${winner}Wins`] + 1;
  const losses = series[`${OPPOSING_SIDES[winner]}Wins`];
  // A source that sends no schedule may yet report a third game.
  const isLengthKnown = gameCount >= USUAL_GAME_COUNT || teams[winner].nextGame !== null;
  const remainingGameCount = gameCount - series.gameNumber;
  const isOver = isLengthKnown && remainingGameCount === 0;
  const surplusWinCount = wins - losses - remainingGameCount;
  return {
    wins,
    losses,
    gameCount,
    isOver,
    isSweep: isOver && wins === gameCount,
    // A win raises the surplus by two: one more win, and one game fewer to lose.
    isClincher: isLengthKnown && (surplusWinCount === 1 || surplusWinCount === 2),
  };
}
