import { expect, test } from "vitest";

import { buildFinal } from "../../test/support/finals";
import { findRecordDifferences } from "./records";
import { calculateStandings } from "./standings";

const OFFICIAL_RECORD = { teamId: "a", throughDate: "2025-03-01", wins: 3, losses: 1 };

function findStanding(finals) {
  const differences = findRecordDifferences(finals, [OFFICIAL_RECORD]);
  return calculateStandings(finals, differences).find(({ teamId }) => teamId === "a");
}

test("the official record stands through its date", () => {
  expect(findStanding([buildFinal("a", "b", [1, 0])])).toMatchObject({ wins: 3, losses: 1 });
});

test("later finals add to the official record", () => {
  const finals = [buildFinal("a", "b", [0, 1], { date: "2025-03-02" })];
  expect(findStanding(finals)).toMatchObject({ wins: 3, losses: 2 });
});

test("a team without a stored final has its official record", () => {
  expect(findStanding([])).toMatchObject({ wins: 3, losses: 1 });
});

test("a tie, which the official record omits, is no difference", () => {
  const finals = [buildFinal("a", "b", [4, 4])];
  expect(findRecordDifferences(finals, [{ ...OFFICIAL_RECORD, wins: 0, losses: 0 }]).size).toBe(0);
});
