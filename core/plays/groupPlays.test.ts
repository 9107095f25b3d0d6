import { expect, test } from "vitest";

import { groupPlays } from "./groupPlays";

const buildPlays = (fieldList) =>
  fieldList.map((fields, seq) => ({
    seq,
    inning: 1,
    half: "top",
    awayRuns: 0,
    homeRuns: 0,
    ...fields,
  }));

const listRunsScored = (plays) =>
  groupPlays(plays).flatMap((half) => half.plays.map((play) => play.runsScored));

test("innings 1, 10 and 2 are ordered as numbers, newest first", () => {
  const halfInnings = groupPlays(buildPlays([{ inning: 1 }, { inning: 10 }, { inning: 2 }]));
  expect(halfInnings.map(({ inning }) => inning)).toEqual([10, 2, 1]);
});

test("plays are grouped by half inning, newest first", () => {
  const halfInnings = groupPlays(buildPlays([{}, {}, { half: "bottom" }]));
  expect(halfInnings.map(({ plays }) => plays.map(({ seq }) => seq))).toEqual([[2], [1, 0]]);
});

test("runs are counted across a play whose score is unknown", () => {
  expect(
    listRunsScored(buildPlays([{ awayRuns: 1 }, { awayRuns: null }, { awayRuns: 3 }])),
  ).toEqual([2, 0, 1]);
});

test("a list that starts mid-game does not credit earlier runs to its first play", () => {
  expect(
    listRunsScored(
      buildPlays([
        { inning: 5, awayRuns: 4 },
        { inning: 5, awayRuns: 5 },
      ]),
    ),
  ).toEqual([1, 0]);
});

test("the scoring filter drops scoreless half innings", () => {
  const plays = buildPlays([{}, { half: "bottom", homeRuns: 1 }, { inning: 2, homeRuns: 1 }]);
  expect(groupPlays(plays, { isScoringOnly: true })).toMatchObject([
    { half: "bottom", plays: [{ seq: 1 }] },
  ]);
});
