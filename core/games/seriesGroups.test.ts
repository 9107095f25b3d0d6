import { expect, test } from "vitest";

import { buildGame } from "../../test/support/apiFixtures";
import { formatSeriesScore, getSeriesScore, groupBySeries } from "./seriesGroups";

const RESULTS = {
  W: { status: "final", homeRuns: 5, awayRuns: 2 },
  L: { status: "final", homeRuns: 2, awayRuns: 5 },
  T: { status: "final", homeRuns: 4, awayRuns: 4 },
  "-": { status: "scheduled", homeRuns: null, awayRuns: null },
};

/** One game a day from March 1, for each letter of `results`, which are the home team's. */
function buildSeries(results, overrides = {}) {
  return [...results].map((result, index) =>
    buildGame({
      id: `game-${index}`,
      date: `2025-03-0${index + 1}`,
      series: { startDate: "2025-03-01", gameCount: results.length },
      ...RESULTS[result],
      ...overrides,
    }),
  );
}

function describeSeries(games, today = "2025-03-02") {
  return formatSeriesScore(getSeriesScore(games, games[0].homeId, today));
}

test.each([
  ["WLW", "Won 2–1"],
  ["LLL", "Lost 0–3"],
  ["WL", "Split 1–1"],
  ["WLT", "Split 1–1–1"],
  ["WW-", "Leads 2–0"],
  ["L--", "Trails 0–1"],
  ["WL-", "Tied 1–1"],
])("%s reads %s", (results, expected) => {
  expect(describeSeries(buildSeries(results))).toBe(expected);
});

test("a postseason series ends when it is clinched", () => {
  expect(describeSeries(buildSeries("WW-", { postseason: true }))).toBe("Won 2–0");
});

test("a clinched series is won although its last game never got a result", () => {
  expect(describeSeries(buildSeries("WW-"), "2025-03-10")).toBe("Won 2–0");
});

test("a series stays one group when its teams swap sides", () => {
  const [first, second] = buildSeries("WL");
  const swapped = { ...second, homeId: second.awayId, awayId: second.homeId };
  const midweek = buildGame({ id: "midweek", series: null });
  expect(groupBySeries([first, swapped, midweek])).toEqual([[first, swapped], [midweek]]);
});
