import { expect, test } from "vitest";

import { findOffseason } from "./offseason";

const PAST_DATES = ["2025-02-14", "2025-06-22"];
const GAME_DATES = [...PAST_DATES, "2025-10-18", "2026-02-13"];

test.each([
  ["an off day", "2025-04-07", true],
  ["a day after the last known game, without a champion", "2025-06-25", false],
])("%s is within the season", (_description, date, hasChampion) => {
  expect(findOffseason(GAME_DATES, date, hasChampion)).toBeNull();
});

test("January counts the days to opening day", () => {
  expect(findOffseason(GAME_DATES, "2026-01-09", false)).toEqual({
    nextSeason: 2026,
    opening: { date: "2026-02-13", dayCount: 35 },
  });
});

test("a fall exhibition is not opening day", () => {
  expect(findOffseason(GAME_DATES, "2025-09-01", false).opening.date).toBe("2026-02-13");
});

test("the day after the title has no opening day without a schedule", () => {
  expect(findOffseason(PAST_DATES, "2025-06-23", true)).toEqual({
    nextSeason: 2026,
    opening: null,
  });
});
