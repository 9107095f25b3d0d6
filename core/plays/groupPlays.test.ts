import { expect, test } from "vitest";

import { buildPlay } from "../../test/support/gameDetailFixtures";
import { groupPlays, listPlateAppearances } from "./groupPlays";

const buildPlays = (fieldList) => fieldList.map((fields, seq) => buildPlay({ seq, ...fields }));

test("innings 1, 10 and 2 are ordered as numbers, newest first", () => {
  const halfInnings = groupPlays(buildPlays([{ inning: 1 }, { inning: 10 }, { inning: 2 }]));
  expect(halfInnings.map(({ inning }) => inning)).toEqual([10, 2, 1]);
});

test("plays are grouped by half inning, newest first", () => {
  const halfInnings = groupPlays(buildPlays([{}, {}, { half: "bottom" }]));
  expect(halfInnings.map(({ items }) => items.map(({ seq }) => seq))).toEqual([[2], [1, 0]]);
});

test("a play that says nothing is left out", () => {
  expect(groupPlays(buildPlays([{ description: [] }]))).toEqual([]);
});

test("a steal during a batter's turn is not one of her plate appearances", () => {
  const plays = buildPlays([{ batterId: "7" }, { batterId: "7", result: "walk" }]);
  expect(listPlateAppearances(plays, "7", "bat")).toEqual([plays[1]]);
});
