import type { Bases } from "../schemas/games";
import type { ScoringParameters } from "./model";

/** A longer rally counts as this many runs. */
const MAX_RUN_COUNT = 14;

const OUT_COUNTS = [0, 1, 2] as const;
export type Outs = (typeof OUT_COUNTS)[number];

const BASE_STATES = Array.from({ length: 8 }, (_value, bits): Bases => {
  return [(bits & 1) > 0, (bits & 2) > 0, (bits & 4) > 0];
});

/** The probability of exactly 0, 1, 2 and more runs. */
export type RunDistribution = number[];

/** Third, second and first base, and the plate: an index into a row of `scoringProbabilities`. */
export type ScoringPosition = 0 | 1 | 2 | 3;

/** The runners' positions, lead runner first, and then the plate. */
export function listScoringPositions([first, second, third]: Bases): ScoringPosition[] {
  return ([0, 1, 2, 3] as const).filter((index) => [third, second, first, true][index]);
}

/** Runners score in order, so the probability of a second run is that of the second runner's. */
function listTailProbabilities(parameters: ScoringParameters, outs: Outs, bases: Bases): number[] {
  const probabilities = parameters.scoringProbabilities[outs];
  const tail = [1, ...listScoringPositions(bases).map((index) => probabilities[index])];
  for (let probability = probabilities[3]; tail.length <= MAX_RUN_COUNT;) {
    probability *= parameters.nextRunProbability;
    tail.push(probability);
  }
  return tail;
}

/** The states that fit what is known, each with its frequency. */
function listPossibleStates(parameters: ScoringParameters, outs: Outs | null, bases: Bases | null) {
  return (outs === null ? OUT_COUNTS : [outs]).flatMap((stateOuts) =>
    (bases ? [bases] : BASE_STATES).map((stateBases) => ({
      outs: stateOuts,
      bases: stateBases,
      weight: parameters.baseOccupancy[stateOuts].reduce(
        (product, occupancy, base) => product * (stateBases[base] ? occupancy : 1 - occupancy),
        1,
      ),
    })),
  );
}

/**
 * The runs in the rest of a half inning. `advantage` is 0 between equal teams, and positive if the
 * batting side is stronger. Unknown `outs` or `bases` give the average over the possible states.
 */
export function calculateRunDistribution(
  parameters: ScoringParameters,
  advantage: number,
  outs: Outs | null,
  bases: Bases | null,
): RunDistribution {
  const exponent = Math.exp(-advantage);
  const states = listPossibleStates(parameters, outs, bases);
  const totalWeight = states.reduce((total, { weight }) => total + weight, 0);
  const tail = new Array<number>(MAX_RUN_COUNT + 1).fill(0);
  for (const state of states) {
    listTailProbabilities(parameters, state.outs, state.bases).forEach((probability, runs) => {
      tail[runs] = (tail[runs] ?? 0) + (probability ** exponent * state.weight) / totalWeight;
    });
  }
  return tail.map((probability, runs) => probability - (tail[runs + 1] ?? 0));
}
