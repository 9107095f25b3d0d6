import { expect, test } from "vitest";

import { compareWithOfficialRpi, readRpiSeason } from "../../test/support/rpiAccuracy";
import { hasSharedFiles } from "../../test/support/sharedFiles";

test.skipIf(!hasSharedFiles)("2026 softball averages within 5 ranks of the NCAA's RPI", () => {
  expect(compareWithOfficialRpi(readRpiSeason()).meanError).toBeLessThan(5);
});
