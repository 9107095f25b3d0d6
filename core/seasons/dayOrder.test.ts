import { expect, test } from "vitest";

import { AWAY_WIN, buildGames, inferField } from "../../test/support/reportedGames";

const REGIONAL = { reportedStage: "regional" };
/** e1 and w1 win, and x1 and x2 lose. */
const OPENERS = buildGames("2025-05-30", "x1@e1 x2@w1", REGIONAL);

test.each([
  [
    "game number",
    { gameNumber: 2, startTime: "2025-03-01T15:00:00.000Z" },
    { startTime: "2025-03-01T19:00:00.000Z" },
  ],
  ["start time", { sourceOrder: 1 }, { startTime: "2025-03-01T19:00:00.000Z", sourceOrder: 2 }],
  ["the source's order", { sourceOrder: 2 }, { sourceOrder: 1 }],
])("%s orders a team's games of one date", (_name, laterFields, earlierFields) => {
  const games = [
    ...buildGames("2025-03-01", "w1@e1", laterFields),
    ...buildGames("2025-03-01", "x1@e1", earlierFields),
  ];
  expect(inferField("dayOrder", games)).toEqual([2, 1]);
});

test("an eliminating loss comes last, even if the source lists it first", () => {
  const games = [
    ...buildGames("2025-05-31", "x1@w1", { ...REGIONAL, sourceOrder: 1 }),
    ...buildGames("2025-05-31", "x2@x1", { ...REGIONAL, sourceOrder: 2 }),
    ...buildGames("2025-05-31", "w1@e1", { ...REGIONAL, sourceOrder: 3 }),
  ];
  expect(inferField("dayOrder", games, OPENERS)).toEqual([2, 1, 1]);
});

test("a deciding game follows the one that forced it, whatever their game numbers", () => {
  const games = [
    ...buildGames("2025-06-01", "x1@e1", { ...REGIONAL, gameNumber: 1 }),
    ...buildGames("2025-06-01", "x1@e1", { ...REGIONAL, ...AWAY_WIN, gameNumber: 2 }),
  ];
  expect(inferField("dayOrder", games, OPENERS)).toEqual([2, 1]);
});
