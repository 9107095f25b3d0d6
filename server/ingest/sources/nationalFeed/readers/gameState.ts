import type { GameUpdate } from "@chalkline/core/schemas/feed";
import type { Side } from "@chalkline/core/schemas/games";

import { parseCalledOffStatus, parseLivePeriod, parseStatusNote } from "../assumptions";

export type Score = Record<Side, number>;

export type GameState = Pick<
  GameUpdate,
  "status" | "statusNote" | "homeRuns" | "awayRuns" | "inning" | "half"
>;

interface ReportedState {
  /** A scoreboard sends "pre", "live" or "final", and a contest "P", "I" or "F". */
  gameState: string;
  currentPeriod: string;
  finalMessage: string;
}

/** Reads status, score and inning. A final with no score, or 0-0, has no result yet. */
export function readGameState(reported: ReportedState, score: Partial<Score>): GameState {
  const { gameState, currentPeriod, finalMessage } = reported;
  const message = `${currentPeriod} ${finalMessage}`;
  const hasScore = score.home !== undefined && score.away !== undefined;
  const runs = hasScore ? { homeRuns: score.home, awayRuns: score.away } : {};

  const calledOffStatus = parseCalledOffStatus(message);
  if (calledOffStatus) return { status: calledOffStatus };

  if (["live", "I"].includes(gameState)) {
    const statusNote = parseStatusNote(message);
    const period = parseLivePeriod(currentPeriod);
    return { status: "live", statusNote, ...runs, ...(period.inning !== null && period) };
  }
  if (["final", "F"].includes(gameState) && (runs.homeRuns || runs.awayRuns)) {
    // Some finals name their length, as in "FINAL (8)".
    const inning = Number(/\d+/.exec(message)?.[0]) || undefined;
    return { status: "final", statusNote: null, ...runs, inning };
  }
  return { status: "scheduled" };
}
