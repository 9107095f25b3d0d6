import { expect, test } from "vitest";

import { findCurrentGame, findOpeningIndex } from "./teamSchedule";

/** One game a day from March 10 to 29, of which the first `finalCount` are played. */
function buildSchedule(finalCount) {
  return Array.from({ length: 20 }, (_, index) => ({
    date: `2025-03-${10 + index}`,
    status: index < finalCount ? "final" : "scheduled",
  }));
}

test.each([
  ["before the season, at the start", 0, "2025-02-01", 0],
  ["in the season, just before the next game", 10, "2025-03-20", 9],
  ["after the season, at the last five", 20, "2025-08-01", 15],
])("a schedule opens, %s", (_title, finalCount, today, expectedIndex) => {
  const groups = buildSchedule(finalCount).map((game) => [game]);
  expect(findOpeningIndex(groups, today)).toBe(expectedIndex);
});

test("an earlier game that never got a result is not the current one", () => {
  expect(findCurrentGame(buildSchedule(0), "2025-03-15").date).toBe("2025-03-15");
});

test("a game that is live after midnight is the current one", () => {
  const liveGame = { date: "2025-03-09", status: "live" };
  expect(findCurrentGame([liveGame, ...buildSchedule(0)], "2025-03-10")).toBe(liveGame);
});
