import type { HalfInning } from "../halfInnings";
import type { PlayEvent } from "../types";

/** The first extra inning of a seven-inning game, which both sports play. */
const EARLIEST_TIEBREAKER_INNING = 8;

function hasUnexplainedRunner(events: PlayEvent[], previousEvents: PlayEvent[]): boolean {
  const previousBatter = previousEvents.filter((event) => event.result).at(-1)?.batter;
  return events.some(
    ({ moves, runnersBefore }) =>
      runnersBefore &&
      moves.some(
        ({ from, runner }) =>
          from === null ||
          (from > 0 && runner === previousBatter && !runnersBefore.includes(runner)),
      ),
  );
}

/** Finds the first extra inning with a runner who never reached base and whom no play placed there. */
export function findUnannouncedTiebreaker(halfInnings: HalfInning<PlayEvent>[]): number | null {
  let homeLead = 0;
  let isExtraInning = false;
  for (const [index, { inning, half, items }] of halfInnings.entries()) {
    if (half === "top") isExtraInning = inning >= EARLIEST_TIEBREAKER_INNING && homeLead === 0;
    if (isExtraInning && hasUnexplainedRunner(items, halfInnings[index - 2]?.items ?? [])) {
      return inning;
    }
    for (const { runsScored } of items) homeLead += half === "bottom" ? runsScored : -runsScored;
  }
  return null;
}
