import { meanBy, round, sumBy } from "es-toolkit";

import { RUN_RULES, type Sport } from "../../games/sports";
import { groupByHalfInning, OUTS_PER_HALF_INNING } from "../../plays/halfInnings";
import type { PlayEvent } from "../../plays/types";
import type { Bases } from "../../schemas/games";
import { type ScoringParameters } from "../model";
import { listScoringPositions, type Outs, type ScoringPosition } from "../runDistribution";

/** The state before a plate appearance, and the runs from then to the end of the half inning. */
export interface ScoringSample {
  outs: number;
  bases: Bases;
  runs: number;
}

/** Samples the innings before the run rule applies, which the end of a game never cuts short. */
export function listScoringSamples(sport: Sport, events: PlayEvent[]): ScoringSample[] {
  return groupByHalfInning(events)
    .filter(
      ({ inning, items }) =>
        inning < RUN_RULES[sport].inning && items.at(-1)?.outsAfter === OUTS_PER_HALF_INNING,
    )
    .flatMap(({ items }) =>
      items.flatMap(({ result, outsBefore: outs, basesBefore: bases }, index) => {
        if (result === null || outs === null || bases === null) return [];
        return { outs, bases, runs: sumBy(items.slice(index), (event) => event.runsScored) };
      }),
    );
}

function calculateShare(samples: ScoringSample[], isCounted: (sample: ScoringSample) => boolean) {
  return round(
    meanBy(samples, (sample) => Number(isCounted(sample))),
    3,
  );
}

/** The runs that scored from `position` or behind it. Null if that base was empty. */
function countRunsFrom(position: ScoringPosition, { bases, runs }: ScoringSample): number | null {
  const runnersAhead = listScoringPositions(bases).indexOf(position);
  return runnersAhead < 0 ? null : Math.max(runs - runnersAhead, 0);
}

export function fitScoring(samples: ScoringSample[]): ScoringParameters {
  function mapOuts<Value>(fit: (outSamples: ScoringSample[]) => Value): [Value, Value, Value] {
    const fitOuts = (outs: Outs) => fit(samples.filter((sample) => sample.outs === outs));
    return [fitOuts(0), fitOuts(1), fitOuts(2)];
  }
  const plateRunCounts = samples.map((sample) => countRunsFrom(3, sample) ?? 0).filter(Boolean);
  return {
    scoringProbabilities: mapOuts((outSamples) => {
      const fitPosition = (position: ScoringPosition) =>
        calculateShare(
          outSamples.filter((sample) => countRunsFrom(position, sample) !== null),
          (sample) => countRunsFrom(position, sample) !== 0,
        );
      return [fitPosition(0), fitPosition(1), fitPosition(2), fitPosition(3)];
    }),
    nextRunProbability: round(1 - 1 / meanBy(plateRunCounts, Number), 3),
    baseOccupancy: mapOuts((outSamples) => {
      const fitBase = (base: 0 | 1 | 2) => calculateShare(outSamples, ({ bases }) => bases[base]);
      return [fitBase(0), fitBase(1), fitBase(2)];
    }),
  };
}
