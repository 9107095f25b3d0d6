import { expect, test } from "vitest";

import { buildGames, buildSeries, inferField } from "../../test/support/reportedGames";

const OPENING_ROUND = buildSeries("2025-03-14", "e1@e2 e3@e4 e5@e6");

function listLabels(games, ...otherGames) {
  return [...new Set(inferField("conferenceGame", games, ...otherGames))];
}

test("a Friday game counts before the rest of its series is known", () => {
  expect(listLabels(buildGames("2025-03-21", "e1@e3"), OPENING_ROUND)).toEqual([true]);
});

test("a single midweek game does not count", () => {
  expect(listLabels(buildGames("2025-03-18", "e1@e2"), OPENING_ROUND)).toEqual([false]);
});

test("a midweek game that completes a short series counts", () => {
  const shortSeries = buildGames(["2025-03-14", "2025-03-15"], "e7@e8");
  expect(listLabels(buildGames("2025-04-02", "e7@e8"), OPENING_ROUND, shortSeries)).toEqual([true]);
});

test("a February invitational of conference mates does not count", () => {
  const games = [
    ...buildGames("2025-02-14", "e1@e2 e3@e4"),
    ...buildGames("2025-02-15", "e1@e3 e2@e4"),
  ];
  expect(listLabels(games)).toEqual([false]);
});

test("a series does not count while the other members still play outside the conference", () => {
  const otherGames = buildSeries("2025-02-21", "w3@e3 w4@e4 w5@e5 w6@e6");
  expect(listLabels(buildSeries("2025-02-21", "e1@e2"), otherGames)).toEqual([false]);
});

test("a month into the season, a series counts before the other members start", () => {
  const otherGames = ["2025-02-14", "2025-03-14"].flatMap((date) =>
    buildSeries(date, "w3@e3 w4@e4 w5@e5 w6@e6"),
  );
  expect(listLabels(buildSeries("2025-03-14", "e1@e2"), otherGames)).toEqual([true]);
});

test("two independents play no conference game", () => {
  expect(listLabels(buildSeries("2025-03-14", "x1@x2"))).toEqual([false]);
});

test.each([
  ["e1@e2", false],
  ["w1@e1", true],
])("the reported label of %s stands", (matchup, label) => {
  const games = buildSeries("2025-03-14", matchup, { reportedConferenceGame: label });
  expect(listLabels(games)).toEqual([label]);
});
