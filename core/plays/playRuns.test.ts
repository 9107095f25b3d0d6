import { expect, test } from "vitest";

import { listPlayRuns } from "./playRuns";

const listRuns = (fieldList) =>
  listPlayRuns(
    fieldList.map((fields) => ({ inning: 1, half: "top", homeRuns: 0, runsScored: 0, ...fields })),
  );

test("runs are counted across a play whose score is unknown", () => {
  expect(listRuns([{ awayRuns: 1 }, { awayRuns: null }, { awayRuns: 3 }])).toEqual([1, 0, 2]);
});

test("a run that only the text gives is not counted again with the next score", () => {
  expect(listRuns([{ awayRuns: null, runsScored: 1 }, { awayRuns: 1 }])).toEqual([1, 0]);
});

test("a list that starts mid-game does not credit earlier runs to its first play", () => {
  expect(listRuns([4, 5].map((awayRuns) => ({ inning: 5, awayRuns })))).toEqual([0, 1]);
});
