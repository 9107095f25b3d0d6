import { expect, test } from "vitest";

import { AWAY_WIN, buildGames, inferField, UNPLAYED } from "../../test/support/reportedGames";

test("each game has the series as it stood before it", () => {
  const games = [
    ...buildGames("2025-03-14", "e1@e2"),
    ...buildGames("2025-03-15", "e1@e2", AWAY_WIN),
    ...buildGames("2025-03-17", "e1@e2", UNPLAYED),
  ];
  const series = { startDate: "2025-03-14", gameCount: 3 };
  expect(inferField("series", games)).toEqual([
    { ...series, gameNumber: 1, homeWins: 0, awayWins: 0 },
    { ...series, gameNumber: 2, homeWins: 1, awayWins: 0 },
    { ...series, gameNumber: 3, homeWins: 1, awayWins: 1 },
  ]);
});

test("a cancelled game takes no place in its series", () => {
  const games = [
    ...buildGames("2025-03-14", "e1@e2", { ...UNPLAYED, status: "cancelled" }),
    ...buildGames(["2025-03-15", "2025-03-16"], "e1@e2"),
  ];
  expect(inferField("series", games).map((series) => series?.gameNumber)).toEqual([
    undefined,
    1,
    2,
  ]);
});

test("meetings on two weekends are no series", () => {
  expect(inferField("series", buildGames(["2025-03-16", "2025-03-21"], "e1@e2"))).toEqual([
    null,
    null,
  ]);
});

test("a super regional is a best-of-three from its first game", () => {
  const games = buildGames("2025-06-06", "w1@e1", { reportedStage: "super_regional" });
  expect(inferField("series", games)).toMatchObject([{ gameNumber: 1, gameCount: 3 }]);
});
