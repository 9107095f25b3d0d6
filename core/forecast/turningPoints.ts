import type { PlayKind } from "../plays/playDetails";
import type { Side } from "../schemas/games";

const MIN_SWING = 0.1;
/** A play for a side that was already likelier than this to win turned nothing. */
const MAX_PROBABILITY_BEFORE = 0.75;

interface RatedPlay {
  homeWinProbability: number | null;
  kind?: PlayKind;
}

export interface TurningPoint<Play> {
  play: Play;
  /** The side that the play helped. */
  side: Side;
  /** The probability that `side` wins, before and after the play. */
  before: number;
  after: number;
}

/**
 * The plays that moved the chance of winning by ten points or more, largest swing first. `plays` are
 * in playing order.
 */
export function findTurningPoints<Play extends RatedPlay>(
  pregameProbability: number | null,
  plays: readonly Play[],
): TurningPoint<Play>[] {
  const points = plays.flatMap((play, index): TurningPoint<Play> | [] => {
    const before =
      index === 0 ? pregameProbability : (plays[index - 1]?.homeWinProbability ?? null);
    const after = play.homeWinProbability;
    if (before === null || after === null || Math.abs(after - before) < MIN_SWING) return [];
    // Each side gets its tiebreaker runner in turn.
    if (play.kind === "placed_runner") return [];
    return after > before
      ? { play, side: "home", before, after }
      : { play, side: "away", before: 1 - before, after: 1 - after };
  });
  return points
    .filter(({ before }) => before <= MAX_PROBABILITY_BEFORE)
    .sort((first, second) => second.after - second.before - (first.after - first.before));
}
