import { expect, test } from "vitest";

import { buildStanding } from "../../test/support/seasonFixtures";
import { calculateConferencePosition, calculateGamesBack } from "./conferenceRace";

function buildTable(...records) {
  return records.map(([confWins, confLosses], index) =>
    buildStanding(index, {
      confWins,
      confLosses,
      confPct: confWins / (confWins + confLosses) || 0,
    }),
  );
}

function listGamesBack(table) {
  return table.map((standing) => calculateGamesBack(table, standing));
}

test("games back counts half a game for each win and each loss", () => {
  expect(listGamesBack(buildTable([10, 2], [9, 2], [6, 6]))).toEqual([0, 0.5, 4]);
});

test("no team is a negative number of games back", () => {
  expect(listGamesBack(buildTable([3, 0], [7, 2]))).toEqual([1, 0]);
});

test("teams with equal records share a position", () => {
  expect(calculateConferencePosition(buildTable([5, 1], [4, 2], [4, 2]), "baseball-2")).toEqual({
    rank: 2,
    isTied: true,
    gamesBack: 1,
  });
});

test("a team has no position before its first conference game", () => {
  expect(calculateConferencePosition(buildTable([1, 0], [0, 0]), "baseball-1")).toBeNull();
});
