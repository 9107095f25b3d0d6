import { DAY_MS, MINUTE_MS } from "@chalkline/core/format/durations";

import type { RecapInput } from "./recapInput";
import { findWinningPitcher, getWinner } from "./standouts";

/** Scorers often send the decisions a few minutes after the final. */
const DECISION_TIMEOUT_MS = 5 * MINUTE_MS;

/** Whether the box score covers the game, without which no recap is written. */
export function hasWholeBox({ lines, isBoxPartial }: RecapInput): boolean {
  return lines.length > 0 && !isBoxPartial;
}

/** How long a first recap must still wait for its winning pitcher. */
export function calculateWaitMs(
  { date, lines, score }: RecapInput,
  finalizedAt: string | null,
  now: Date,
): number {
  const winner = getWinner(score);
  if (!winner || findWinningPitcher(lines, winner)) return 0;

  // A final that was reported late counts as ending at midnight Pacific Standard Time.
  const endOfDate = Date.parse(`${date}T00:00:00-08:00`) + DAY_MS;
  const endOfGame = Math.min(endOfDate, finalizedAt ? Date.parse(finalizedAt) : Infinity);
  return Math.max(0, endOfGame + DECISION_TIMEOUT_MS - now.getTime());
}
