import type { Sport } from "../games/sports";
import type { ForecastParameters } from "./model";

/** The output of `npm run admin -- fit-forecast`. See docs/forecast.md. */
export const FORECAST_PARAMETERS: Record<Sport, ForecastParameters> = {
  baseball: {
    strength: {
      homeAdvantage: 1,
      priorVariance: 0.37,
      nonDivisionOneMean: -8,
      carryOver: 0.9,
      logOddsPerRun: 0.345,
    },
    scoring: {
      scoringProbabilities: [
        [0.88, 0.72, 0.55, 0.36],
        [0.72, 0.51, 0.37, 0.22],
        [0.33, 0.28, 0.17, 0.09],
      ],
      nextRunProbability: 0.52,
      baseOccupancy: [
        [0.3, 0.16, 0.06],
        [0.39, 0.3, 0.18],
        [0.43, 0.34, 0.24],
      ],
    },
  },
  softball: {
    strength: {
      homeAdvantage: 0.47,
      priorVariance: 0.89,
      nonDivisionOneMean: -8,
      carryOver: 0.9,
      logOddsPerRun: 0.47,
    },
    scoring: {
      scoringProbabilities: [
        [0.88, 0.72, 0.55, 0.36],
        [0.72, 0.51, 0.37, 0.22],
        [0.33, 0.28, 0.17, 0.09],
      ],
      nextRunProbability: 0.52,
      baseOccupancy: [
        [0.3, 0.16, 0.06],
        [0.39, 0.3, 0.18],
        [0.43, 0.34, 0.24],
      ],
    },
  },
};
