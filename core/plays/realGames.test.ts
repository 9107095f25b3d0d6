import { beforeAll, describe, expect, test } from "vitest";

import {
  ACCURACY_TARGETS,
  collectAccuracySamples,
  countMisses,
} from "../../test/support/scorebookAccuracy";
import { readRealGames } from "../../test/support/scorebookGames";
import { hasSharedFiles } from "../../test/support/sharedFiles";
import { SPORTS } from "../games/sports";

describe.skipIf(!hasSharedFiles)("the holdout fifth of the real games", () => {
  let samples;
  beforeAll(() => {
    samples = collectAccuracySamples(SPORTS.flatMap((sport) => readRealGames(sport)));
  });

  test.each(ACCURACY_TARGETS)("$label: at most $atMost%", (target) => {
    expect(countMisses(samples, target).percent).toBeLessThanOrEqual(target.atMost);
  });
});
