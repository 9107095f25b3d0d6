import { sumBy } from "es-toolkit";

import type { PlayEvent } from "@chalkline/core/plays/types";
import type { Half, LineScore, Side } from "@chalkline/core/schemas/games";

import type { RecapInput } from "../recapInput";
import { listBatters, type Score } from "../standouts";
import { findScoringCause, type ScoringCause } from "./scoringCause";

const BATTING_SIDES: Record<Half, Side> = { top: "away", bottom: "home" };
const MAX_RUNS_PER_PLAY = 4;

/** One scoring play or, where only the line score is known, one scoring half-inning. */
export interface ScoringEvent {
  inning: number;
  side: Side;
  runs: number;
  /** The score after the event. */
  score: Score;
  cause: ScoringCause | null;
  /** Null for a half-inning of the line score. */
  play: PlayEvent | null;
}

function addRunningScore(events: Omit<ScoringEvent, "score">[]): ScoringEvent[] {
  const score = { home: 0, away: 0 };
  return events
    .filter(({ runs }) => runs !== 0)
    .map((event) => {
      score[event.side] += event.runs;
      return { ...event, score: { ...score } };
    });
}

function listLineScoreEvents(lineScore: LineScore | null): ScoringEvent[] {
  const events = (["away", "home"] as const).flatMap((side) =>
    (lineScore?.[side].innings ?? []).map((runs, index) => ({
      inning: index + 1,
      side,
      runs: runs ?? 0,
      cause: null,
      play: null,
    })),
  );
  return addRunningScore(events.sort((a, b) => a.inning - b.inning));
}

function listPlayEvents({ plays, lines }: RecapInput, runsByPlay: number[]): ScoringEvent[] {
  return addRunningScore(
    plays.map((play, index) => {
      const { inning, half } = play;
      const side = BATTING_SIDES[half];
      const runs = runsByPlay[index] ?? 0;
      const cause = runs > 0 ? findScoringCause(play, runs, listBatters(lines, side)) : null;
      return { inning, side, runs, cause, play };
    }),
  );
}

/** Returns no runs if a half-inning is missing, as its runs would be credited to a later play. */
function countRunsByRunningScore(plays: PlayEvent[]): number[] {
  const halfInningNumbers = plays.map(({ inning, half }) => inning * 2 - Number(half === "top"));
  if (new Set(halfInningNumbers).size !== halfInningNumbers.at(-1)) return [];

  const score = { home: 0, away: 0 };
  return plays.map((play) => {
    const side = BATTING_SIDES[play.half];
    const previousRuns = score[side];
    score[side] = play[`${side}Runs`] ?? previousRuns;
    return score[side] - previousRuns;
  });
}

export function listHalfInningEvents(
  events: ScoringEvent[],
  { inning, side }: ScoringEvent,
): ScoringEvent[] {
  return events.filter((event) => event.inning === inning && event.side === side);
}

export function countHalfInningRuns(events: ScoringEvent[], event: ScoringEvent): number {
  return sumBy(listHalfInningEvents(events, event), ({ runs }) => runs);
}

/**
 * Lists how the runs scored, from the plays' running score, else their text, else the line score.
 * A source counts only if it adds up to the final score. If none does, the list is empty.
 */
export function listScoringEvents(input: RecapInput): ScoringEvent[] {
  const matchesFinalScore = (events: ScoringEvent[]) => {
    const score = events.at(-1)?.score;
    return score?.home === input.score.home && score.away === input.score.away;
  };
  const lineScoreEvents = listLineScoreEvents(input.lineScore);
  const halfInnings = matchesFinalScore(lineScoreEvents) ? lineScoreEvents : [];

  const playEvents = [
    countRunsByRunningScore(input.plays),
    input.plays.map((play) => play.runsScored),
  ]
    .map((runsByPlay) => listPlayEvents(input, runsByPlay))
    .find(
      (events) =>
        matchesFinalScore(events) &&
        events.every(({ runs }) => runs > 0 && runs <= MAX_RUNS_PER_PLAY) &&
        halfInnings.every((half) => countHalfInningRuns(events, half) === half.runs),
    );
  return playEvents ?? halfInnings;
}
