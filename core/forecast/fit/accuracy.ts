import { groupBy, meanBy, sumBy } from "es-toolkit";

const CALIBRATION_BIN_COUNT = 10;

export interface Prediction {
  probability: number;
  /** 1 for a home win, else 0. */
  outcome: number;
}

/**
 * `brierScore` is the mean squared error. `calibrationError` is the gap between the forecast and the
 * observed share of wins in ten equal-width bins, averaged by their sizes.
 */
export function measureAccuracy(predictions: Prediction[]) {
  const getError = ({ probability, outcome }: Prediction) => probability - outcome;
  const bins = groupBy(predictions, ({ probability }) =>
    Math.floor(probability * CALIBRATION_BIN_COUNT),
  );
  const totalGap = sumBy(Object.values(bins), (bin) => Math.abs(sumBy(bin, getError)));
  return {
    count: predictions.length,
    brierScore: meanBy(predictions, (prediction) => getError(prediction) ** 2),
    calibrationError: totalGap / predictions.length,
  };
}
