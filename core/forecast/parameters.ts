import type { Sport } from "../games/sports";
import type { ForecastParameters } from "./model";

/** The output of `npm run admin -- fit-forecast`. See docs/forecast.md. */
export const FORECAST_PARAMETERS: Record<Sport, ForecastParameters> = {
  baseball: {
    strength: {
      homeAdvantage: 1.091,
      priorVariance: 0.477,
      nonDivisionOneMean: -9.73,
      carryOver: 0.9,
      offseasonVariance: 0.1,
      logOddsPerRun: 0.298,
    },
    scoring: {
      scoringProbabilities: [
        [0.914, 0.728, 0.535, 0.372],
        [0.758, 0.501, 0.358, 0.227],
        [0.346, 0.277, 0.169, 0.098],
      ],
      nextRunProbability: 0.526,
      baseOccupancy: [
        [0.274, 0.163, 0.076],
        [0.362, 0.299, 0.18],
        [0.39, 0.364, 0.228],
      ],
    },
  },
  softball: {
    strength: {
      homeAdvantage: 0.536,
      priorVariance: 3,
      nonDivisionOneMean: -10,
      carryOver: 1,
      offseasonVariance: 0.121,
      logOddsPerRun: 0.436,
    },
    scoring: {
      scoringProbabilities: [
        [0.855, 0.673, 0.489, 0.305],
        [0.687, 0.458, 0.315, 0.181],
        [0.313, 0.244, 0.144, 0.073],
      ],
      nextRunProbability: 0.491,
      baseOccupancy: [
        [0.287, 0.119, 0.048],
        [0.392, 0.258, 0.136],
        [0.446, 0.315, 0.191],
      ],
    },
  },
};
