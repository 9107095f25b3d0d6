import { getBattingSide } from "./halfInnings";
import type { PlayEvent } from "./types";

type ScoredEvent = Pick<PlayEvent, "inning" | "half" | "homeRuns" | "awayRuns" | "runsScored">;

/** The runs of each of `events`: the rise in the score where that is known, else those in the text. */
export function listPlayRuns(events: readonly ScoredEvent[]): number[] {
  // If the list starts after the first inning, the score before its first play is unknown.
  const initialRuns = events[0]?.inning === 1 ? 0 : null;
  const totals: Record<"home" | "away", number | null> = { home: initialRuns, away: initialRuns };
  return events.map((event) => {
    const side = getBattingSide(event.half);
    const before = totals[side];
    const after = event[`${side}Runs`];
    const runCount =
      before === null || after === null ? event.runsScored : Math.max(0, after - before);
    if (before !== null) totals[side] = before + runCount;
    totals.home = event.homeRuns ?? totals.home;
    totals.away = event.awayRuns ?? totals.away;
    return runCount;
  });
}
