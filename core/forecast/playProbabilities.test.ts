import { expect, test } from "vitest";

import {
  buildTestScorebook,
  listScorelessHalfInnings,
  THREE_OUTS,
} from "../../test/support/scorebook";
import { listPlayWinProbabilities } from "./playProbabilities";
import { findTurningPoints } from "./turningPoints";

const HOMER = "Roe homered, RBI.";
const WALK_OFF = [...listScorelessHalfInnings(17), [HOMER]];

function ratePlays(halfInnings, fields = {}) {
  const game = {
    sport: "baseball",
    scheduledInnings: 9,
    status: "final",
    inning: 9,
    homeRuns: 1,
    awayRuns: 0,
    ...fields,
  };
  return listPlayWinProbabilities(game, 0.5, buildTestScorebook(halfInnings, game).events);
}

test("only the play that ended a final is certain", () => {
  const probabilities = ratePlays(WALK_OFF);
  expect(probabilities.indexOf(1)).toBe(probabilities.length - 1);
});

test("a winning run is short of certain until the game is final", () => {
  expect(ratePlays(WALK_OFF, { status: "live" }).at(-1)).toBe(0.994);
});

test("plays that stop before a final did never reach certainty", () => {
  expect(ratePlays([THREE_OUTS, [HOMER, ...THREE_OUTS]]).at(-1)).toBeLessThan(0.7);
});

test("plays that do not add up to the score have no probability", () => {
  expect(new Set(ratePlays(WALK_OFF, { homeRuns: 2 }))).toEqual(new Set([null]));
});

test("a close game that ended after seven innings is rated as a seven-inning game", () => {
  const halfInnings = [THREE_OUTS, [HOMER, ...THREE_OUTS], ...listScorelessHalfInnings(11)];
  expect(ratePlays(halfInnings, { inning: 7 }).at(-2)).toBeGreaterThan(0.9);
});

function findPoints(...probabilities) {
  return findTurningPoints(
    0.5,
    probabilities.map((homeWinProbability) => ({ homeWinProbability })),
  );
}

test("turning points come largest first, from the side that they helped", () => {
  expect(findPoints(0.75, 0.7, 0.25)).toMatchObject([
    { side: "away", after: 0.75 },
    { side: "home", before: 0.5, after: 0.75 },
  ]);
});

test("a swing across an unknown play is no turning point", () => {
  expect(findPoints(0.5, null, 0.9)).toEqual([]);
});

test("a play that seals a likely win is no turning point", () => {
  expect(findPoints(0.8, 1)).toMatchObject([{ after: 0.8 }]);
});

test("a tiebreaker runner is no turning point", () => {
  expect(findTurningPoints(0.5, [{ homeWinProbability: 0.3, kind: "placed_runner" }])).toEqual([]);
});
