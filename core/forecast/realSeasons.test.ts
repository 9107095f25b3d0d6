import { expect, test } from "vitest";

import { ACCURACY_TARGETS, MAX_CALIBRATION_ERROR } from "../../test/support/forecastAccuracy";
import { hasSharedFiles } from "../../test/support/sharedFiles";

const TIMEOUT_MS = 120_000;

test.skipIf(!hasSharedFiles).each(ACCURACY_TARGETS)(
  "$label: accurate and calibrated on games left out of the fit",
  ({ measure, maxBrierScore }) => {
    const { count, brierScore, calibrationError } = measure();
    expect(count).toBeGreaterThan(4000);
    expect(brierScore).toBeLessThanOrEqual(maxBrierScore);
    expect(calibrationError).toBeLessThanOrEqual(MAX_CALIBRATION_ERROR);
  },
  TIMEOUT_MS,
);
