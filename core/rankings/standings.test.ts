import { expect, test } from "vitest";

import { buildFinal } from "../../test/support/finals";
import { calculateHeadToHead, calculateStandings, compareStandings } from "./standings";

const CONFERENCE = { conferenceGame: true };

function findStanding(finals) {
  return calculateStandings(finals, new Map()).find((row) => row.teamId === "a");
}

test("a tie counts in the record and stays out of the percentage", () => {
  const finals = [
    buildFinal("a", "b", [3, 2], CONFERENCE),
    buildFinal("a", "b", [4, 4], { ...CONFERENCE, gameNumber: 2 }),
  ];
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

test("head-to-head covers only conference games, from both sides", () => {
  const finals = [
    buildFinal("a", "b", [3, 2], CONFERENCE),
    buildFinal("b", "a", [1, 1], CONFERENCE),
    buildFinal("a", "b", [3, 2]),
  ];
  expect(calculateHeadToHead(finals)).toEqual([
    { teamId: "a", opponentId: "b", wins: 1, losses: 0, ties: 1 },
    { teamId: "b", opponentId: "a", wins: 0, losses: 1, ties: 1 },
  ]);
});

test("a team without conference games stands above a winless one", () => {
  const finals = [buildFinal("b", "a", [3, 2], CONFERENCE), buildFinal("a", "c", [3, 2])];
  const standings = calculateStandings(finals, new Map()).sort(compareStandings);
  expect(standings.map(({ teamId }) => teamId)).toEqual(["b", "c", "a"]);
});
