import { expect, test } from "vitest";

import { getGameSeason, isInSeason } from "./gameSeason";

test.each([
  [{ date: "2026-06-30" }, 2026],
  [{ date: "2026-07-01" }, 2027],
  [{ date: "2026-12-31" }, 2027],
  [{ date: "2026-07-01", stage: "world_series" }, 2026],
  [{ date: "2026-07-01", postseason: true }, 2026],
  [{ date: "2026-02-01", stage: "exhibition" }, 2026],
])("%j is in season %i", (game, expectedSeason) => {
  expect(getGameSeason(game)).toBe(expectedSeason);
});

test.each([
  [{ date: "2026-10-03" }, 2027, true],
  [{ date: "2026-10-03" }, 2026, false],
  [{ date: "2026-12-20", stage: "regular" }, 2027, true],
  [{ date: "2026-03-01" }, 2027, false],
])("whether %j may be stated to be in season %i is %s", (game, season, expected) => {
  expect(isInSeason(game, season)).toBe(expected);
});
