import { range, sumBy } from "es-toolkit";

import { REGULATION_INNINGS } from "@chalkline/core/games/sports";

import type { Matchup } from "./gameState";
import { createRandom, type Random } from "./random";

/** The probability of one more run in an inning, between equal teams. */
const RUN_PROBABILITY = 0.38;
const ADVANTAGE_WEIGHT = 0.12;

function drawInningRuns(random: Random, advantage: number): number {
  let runs = 0;
  while (random() < RUN_PROBABILITY + ADVANTAGE_WEIGHT * advantage) runs += 1;
  return runs;
}

/** Draws a final score without playing the game, which is far faster than `simulateGame`. */
export function drawFinalScore({ sport, sourceId, seed = sourceId, homeAdvantage = 0 }: Matchup) {
  const random = createRandom(seed);
  const drawRuns = (advantage: number) =>
    sumBy(range(REGULATION_INNINGS[sport]), () => drawInningRuns(random, advantage));
  for (;;) {
    const score = { homeRuns: drawRuns(homeAdvantage), awayRuns: drawRuns(-homeAdvantage) };
    if (score.homeRuns !== score.awayRuns) return score;
  }
}
