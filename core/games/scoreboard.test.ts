import fc from "fast-check";
import { expect, test } from "vitest";

import { buildGame } from "../../test/support/apiFixtures";
import {
  filterScoreboard,
  findDoubleheaderIds,
  findNearestDate,
  isListedOnDate,
  sortScoreboard,
} from "./scoreboard";

const POLL_RANKS = { first: 1, ninth: 9 };
const context = {
  followedTeamIds: new Set(["followed"]),
  getTeam: (id) => ({
    pollRank: POLL_RANKS[id] ?? null,
    conferenceId: id === "duke" ? "acc" : "sec",
  }),
};

const listIds = (games) => games.map((game) => game.id);

const ORDERED_GAMES = [
  { awayId: "followed" },
  { homeId: "first", awayId: "ninth" },
  { awayId: "ninth", startTime: "2025-03-01T15:00:00Z" },
  { startTime: "2025-03-01T17:00:00Z" },
  { startTime: "2025-03-01T13:00:00-05:00" },
  { startTime: null },
  { startTime: null },
  { status: "scheduled", homeId: "followed" },
  { status: "final", homeId: "followed" },
  { status: "postponed", homeId: "duke" },
].map((fields, index) => buildGame({ id: String(index), ...fields }));

test("games sort by status, follows, rank and start time from any order", () => {
  fc.assert(
    fc.property(
      fc.shuffledSubarray(ORDERED_GAMES, { minLength: ORDERED_GAMES.length }),
      (games) => {
        expect(listIds(sortScoreboard(games, context))).toEqual(listIds(ORDERED_GAMES));
      },
    ),
  );
});

test("finals sort by the ranks of their date", () => {
  const games = [
    buildGame({
      id: "1",
      status: "final",
      homeId: "first",
      pregame: { homeRank: 20, awayRank: null },
    }),
    buildGame({ id: "2", status: "final", pregame: { homeRank: null, awayRank: 4 } }),
  ];
  expect(listIds(sortScoreboard(games, context))).toEqual(["2", "1"]);
});

test("a doubleheader without start times stays together", () => {
  const games = [
    buildGame({ id: "1", awayId: "a", homeId: "b", startTime: null }),
    buildGame({ id: "2", awayId: "c", homeId: "d", startTime: null }),
    buildGame({ id: "3", awayId: "b", homeId: "a", startTime: null, gameNumber: 2 }),
  ];
  expect(listIds(sortScoreboard(games, context))).toEqual(["1", "3", "2"]);
});

test.each([
  [{ type: "following" }, ["0", "7", "8"]],
  [{ type: "top25" }, ["1", "2"]],
  [{ type: "conference", conferenceId: "acc" }, ["9"]],
])("the filter %j matches either team", (filter, expectedIds) => {
  expect(listIds(filterScoreboard(ORDERED_GAMES, filter, context))).toEqual(expectedIds);
});

test("a doubleheader is found when the teams swap sides", () => {
  const games = [
    buildGame({ id: "1", awayId: "a", homeId: "b" }),
    buildGame({ id: "2", awayId: "b", homeId: "a", gameNumber: 2 }),
    buildGame({ id: "3", awayId: "a", homeId: "c" }),
  ];
  expect(findDoubleheaderIds(games)).toEqual(new Set(["1", "2"]));
});

test.each([
  ["2025-03-02", "2025-03-01"],
  ["2025-03-03", "2025-03-05"],
  ["2025-03-05", "2025-03-01"],
])("the nearest other date to %s is %s", (date, expected) => {
  expect(findNearestDate(["2025-03-01", "2025-03-05"], date)).toBe(expected);
});

test.each([
  ["live", "03-01T23:50", "03-02T00:01", true],
  ["live", "03-01T20:00", "03-01T20:01", false],
  ["final", "03-01T23:50", "03-02T00:01", false],
  ["final", "03-02T00:30", "03-02T05:59", true],
  ["final", "03-02T00:30", "03-02T06:00", false],
  ["final", "03-02T07:30", "03-02T07:31", true],
  ["postponed", "03-02T00:30", "03-02T00:31", true],
])(
  "a %s game of March 1, updated at %s and seen at %s, is listed on March 2: %s",
  (status, updateTime, viewTime, expected) => {
    const game = { date: "2025-03-01", status, updatedAt: `2025-${updateTime}` };
    expect(isListedOnDate(game, "2025-03-02", Date.parse(`2025-${viewTime}`))).toBe(expected);
  },
);
