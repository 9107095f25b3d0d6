import { describe, expect, test } from "vitest";

import { buildGames, buildSeries, inferField, UNPLAYED } from "../../test/support/reportedGames";

/** With this opening weekend, the regionals are due on May 30. */
const OPENING_WEEKEND = buildSeries("2025-02-14", "e1@e2 e3@e4 e5@e6 e7@e8");
const POSTSEASON = { reportedPostseason: true };
const REGIONAL = [
  ...buildGames("2025-05-30", "x1@e1 x2@w1", POSTSEASON),
  ...buildGames("2025-05-31", "w1@e1 x2@x1", POSTSEASON),
];

function listStages(games, ...otherGames) {
  return [...new Set(inferField("stage", games, OPENING_WEEKEND, ...otherGames))];
}

test("a fall game is an exhibition", () => {
  expect(listStages(buildGames("2024-10-05", "e1@e2"))).toEqual(["exhibition"]);
});

test("a reported stage outranks the inferred one", () => {
  expect(listStages(buildGames("2025-05-20", "e1@e2", { reportedStage: "regular" }))).toEqual([
    "regular",
  ]);
});

describe("conference tournament", () => {
  test("its first day is known before any later game is", () => {
    expect(listStages(buildGames("2025-05-20", "e1@e4 e2@e3", UNPLAYED))).toEqual([
      "conference_tournament",
    ]);
  });

  test("a bracket may be played a week early", () => {
    const games = [
      ...buildGames("2025-05-16", "e1@e4 e2@e3"),
      ...buildGames("2025-05-17", "e3@e4 e1@e2"),
    ];
    expect(listStages(games)).toEqual(["conference_tournament"]);
  });

  test("four teams' rematches in series are semifinals", () => {
    expect(listStages(buildSeries("2025-05-09", "e1@e2 e3@e4"))).toEqual(["conference_tournament"]);
  });

  test("a full round of series in the last week is regular", () => {
    expect(listStages(buildSeries("2025-05-22", "e1@e3 e2@e4 e5@e7 e6@e8"))).toEqual(["regular"]);
  });

  test("members that mix in April play no tournament", () => {
    const games = [
      ...buildGames("2025-04-11", "e1@e4 e2@e3"),
      ...buildGames("2025-04-12", "e3@e4 e1@e2"),
    ];
    expect(listStages(games)).toEqual(["regular"]);
  });

  test("a postseason mark between conference mates starts no regional", () => {
    expect(listStages(buildGames("2025-05-23", "e1@e2", POSTSEASON), REGIONAL)).toEqual([
      "conference_tournament",
    ]);
  });
});

describe("national tournament", () => {
  test("each week of marked games is the next round", () => {
    const laterGames = buildGames(["2025-06-06", "2025-06-13", "2025-06-21"], "e2@e1", POSTSEASON);
    expect(inferField("stage", laterGames, REGIONAL)).toEqual([
      "super_regional",
      "world_series",
      "world_series",
    ]);
  });

  test("a regional that rain extends to Tuesday stays a regional", () => {
    expect(listStages(buildGames("2025-06-03", "w1@e1", POSTSEASON), REGIONAL)).toEqual([
      "regional",
    ]);
  });

  test("an unmarked game between two teams of the field belongs to it", () => {
    expect(listStages(buildGames("2025-06-01", "w1@x1"), REGIONAL)).toEqual(["regional"]);
  });
});
