/** Strengths are in runs a game. Variances are multiples of the variance of one game's margin. */
export interface StrengthParameters {
  homeAdvantage: number;
  /** The variance of the strength of a team without results. */
  priorVariance: number;
  /** The strength of a team outside Division I without results. */
  nonDivisionOneMean: number;
  /** The share of its strength that a team keeps from one season to the next. */
  carryOver: number;
  /** The variance that a strength gains from one season to the next. */
  offseasonVariance: number;
  /** The log-odds of a win for each run of expected margin. */
  logOddsPerRun: number;
}

type ByOuts<Value> = [Value, Value, Value];

export interface ScoringParameters {
  /** The probability that a run scores from third, second and first base, and from the plate. */
  scoringProbabilities: ByOuts<[number, number, number, number]>;
  /** After the first run from the plate, the probability of each further run. */
  nextRunProbability: number;
  /** How often first, second and third base are occupied. It stands in for unreported bases. */
  baseOccupancy: ByOuts<[number, number, number]>;
}

export interface ForecastParameters {
  strength: StrengthParameters;
  scoring: ScoringParameters;
}

/** The least value of three decimals that rounds to 1% rather than to 0%. */
const MIN_PROBABILITY = 0.006;

/** Rounds the probability of an undecided game to three decimals, short of 0% and 100%. */
export function roundProbability(probability: number): number {
  const bounded = Math.min(Math.max(probability, MIN_PROBABILITY), 1 - MIN_PROBABILITY);
  return Math.round(bounded * 1000) / 1000;
}
