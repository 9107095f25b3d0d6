import { DAY_MS } from "@chalkline/core/format/durations";

import type { RecapInput } from "./recapInput";
import { findWinningPitcher, getWinner } from "./standouts";

/**
 * How long the recap must still wait: `Infinity` without a box score, until a day after the game
 * without a winning pitcher, and otherwise 0.
 */
export function calculateWaitMs(
  { date, lines, score }: RecapInput,
  finalizedAt: string | null,
  now: Date,
): number {
  if (lines.length === 0) return Infinity;
  const winner = getWinner(score);
  if (!winner || findWinningPitcher(lines, winner)) return 0;

  // A final that was reported late counts as ending at midnight Pacific Standard Time.
  const endOfDate = Date.parse(`${date}T00:00:00-08:00`) + DAY_MS;
  const endOfGame = Math.min(endOfDate, finalizedAt ? Date.parse(finalizedAt) : Infinity);
  return Math.max(0, endOfGame + DAY_MS - now.getTime());
}
