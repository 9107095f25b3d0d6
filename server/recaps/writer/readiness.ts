import type { RecapInput } from "./recapInput";
import { findWinningPitcher, getLeadingSide } from "./standouts";

const DAY_MS = 24 * 60 * 60 * 1000;

/** What a recap still waits for, or `null` if it can be written. */
export function findMissingData({ lines, score }: RecapInput): "boxScore" | "decision" | null {
  if (lines.length === 0) return "boxScore";
  const winner = getLeadingSide(score);
  return winner && !findWinningPitcher(lines, winner) ? "decision" : null;
}

/**
 * When a recap stops waiting for a decision: a day after the game ended. A final that was reported
 * late ended no later than midnight Pacific Standard Time on its `date`.
 */
export function getDecisionDeadline(date: string, finalizedAt: string | null): Date {
  const endOfDate = Date.parse(`${date}T00:00:00-08:00`) + DAY_MS;
  const endOfGame = Math.min(endOfDate, finalizedAt ? Date.parse(finalizedAt) : Infinity);
  return new Date(endOfGame + DAY_MS);
}
