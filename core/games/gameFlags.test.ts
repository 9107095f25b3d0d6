import { expect, test } from "vitest";

import { buildGame } from "../../test/support/apiFixtures";
import { findGameFlag } from "./gameFlags";

const pregame = { homeWinProbability: 0.1, homeRank: null, awayRank: 3 };

test.each([
  ["a one-run 6th", { inning: 6 }, null],
  ["a one-run 7th", { inning: 7 }, "close"],
  ["a one-run 5th of seven innings", { scheduledInnings: 7 }, "close"],
  ["a 10-10 ninth", { inning: 9, homeRuns: 10, awayRuns: 10 }, "close"],
  ["a three-run ninth", { inning: 9, homeRuns: 4 }, null],
  ["a ninth without a score", { inning: 9, homeRuns: null, awayRuns: null }, null],
  ["a suspended one-run ninth", { inning: 9, statusNote: "Suspended" }, null],
  ["a one-run final", { inning: 9, status: "final" }, null],
  ["an underdog's early lead", { pregame }, null],
  ["an underdog's late lead", { pregame, inning: 8 }, "upsetAlert"],
  ["an underdog's win", { pregame, status: "final" }, "upset"],
  ["an underdog's exhibition win", { pregame, status: "final", stage: "exhibition" }, null],
  ["a favorite's win", { pregame, status: "final", awayRuns: 5 }, null],
])("the flag of %s", (_description, fields, expected) => {
  expect(findGameFlag(buildGame(fields))).toBe(expected);
});
