import { expect, test } from "vitest";

import { buildFinal } from "../../test/support/finals";
import { calculateHeadToHead, calculateStandings, compareStandings } from "./standings";

const CONFERENCE_IDS = new Map(
  Object.entries({ a: "sec", b: "sec", c: "acc", independent: null, unaffiliated: null }),
);

function findStanding(finals, teamId = "a") {
  return calculateStandings(finals, CONFERENCE_IDS).find((row) => row.teamId === teamId);
}

test("a tie counts in the record and stays out of the percentage", () => {
  const finals = [buildFinal("a", "b", [3, 2]), buildFinal("a", "b", [4, 4], { gameNumber: 2 })];
  expect(findStanding(finals)).toMatchObject({
    wins: 1,
    ties: 1,
    confTies: 1,
    confPct: 1,
    streak: "T1",
  });
});

test("the percentage is 0 without a conference game", () => {
  expect(findStanding([buildFinal("a", "c", [3, 2])])).toMatchObject({ wins: 1, confPct: 0 });
});

test("the streak follows playing order, not arrival order", () => {
  const finals = [
    buildFinal("a", "b", [1, 0], { date: "2025-03-02" }),
    buildFinal("a", "b", [1, 0], { gameNumber: 2 }),
    buildFinal("a", "b", [0, 1]),
  ];
  expect(findStanding(finals).streak).toBe("W2");
});

test.each([
  ["conference mates without a flag", "b", {}, 1],
  ["conference mates in the postseason", "b", { postseason: true }, 0],
  ["conference mates flagged as non-conference", "b", { conferenceGame: false }, 0],
  ["another conference's team flagged as conference", "c", { conferenceGame: true }, 1],
])("conference wins for %s", (_name, opponentId, overrides, expected) => {
  expect(findStanding([buildFinal("a", opponentId, [1, 0], overrides)]).confWins).toBe(expected);
});

test("two independents do not play a conference game", () => {
  const finals = [buildFinal("independent", "unaffiliated", [1, 0])];
  expect(findStanding(finals, "independent").confWins).toBe(0);
});

test("head-to-head covers conference mates, from both sides", () => {
  const finals = [
    buildFinal("a", "b", [3, 2]),
    buildFinal("b", "a", [1, 1]),
    buildFinal("a", "c", [3, 2]),
  ];
  expect(calculateHeadToHead(finals, CONFERENCE_IDS)).toEqual([
    { teamId: "a", opponentId: "b", wins: 1, losses: 0, ties: 1 },
    { teamId: "b", opponentId: "a", wins: 0, losses: 1, ties: 1 },
  ]);
});

test("a team without conference games stands above a winless one", () => {
  const finals = [buildFinal("b", "a", [3, 2]), buildFinal("a", "c", [3, 2])];
  const standings = calculateStandings(finals, CONFERENCE_IDS).sort(compareStandings);
  expect(standings.map(({ teamId }) => teamId)).toEqual(["b", "c", "a"]);
});
