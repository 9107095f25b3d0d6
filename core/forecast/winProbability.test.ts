import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { buildGame } from "../../test/support/apiFixtures";
import { GameModel, INITIAL_STATE } from "./gameModel";
import { calculateCurrentWinProbability, calculateWinProbability } from "./winProbability";

const BASEBALL = { sport: "baseball", scheduledInnings: 9 };
const SOFTBALL = { sport: "softball", scheduledInnings: 7 };
const SEVEN_INNING_BASEBALL = { sport: "baseball", scheduledInnings: 7 };
const LOADED = [true, true, true];

const anyRules = fc.constantFrom(
  BASEBALL,
  SOFTBALL,
  SEVEN_INNING_BASEBALL,
  { ...SOFTBALL, scheduledInnings: 1 },
  { ...BASEBALL, scheduledInnings: 40 },
);
const anyPregame = fc.constantFrom(0.01, 0.2, 0.49, 0.5, 0.51, 0.77, 0.99);
const anyState = fc.record({
  inning: fc.integer({ min: 1, max: 25 }),
  half: fc.constantFrom("top", "bottom"),
  homeLead: fc.integer({ min: -40, max: 40 }),
  outs: fc.option(fc.integer({ min: 0, max: 3 })),
  bases: fc.option(fc.tuple(fc.boolean(), fc.boolean(), fc.boolean())),
});

function calculate(state, rules = BASEBALL, pregameProbability = 0.5) {
  return calculateWinProbability(rules, pregameProbability, { ...INITIAL_STATE, ...state });
}

test("the first pitch has the pregame probability", () => {
  fc.assert(
    fc.property(anyRules, anyPregame, (rules, pregame) => {
      expect(calculate({}, rules, pregame)).toBeCloseTo(pregame, 2);
    }),
  );
});

test("no state rounds to 0% or 100%", () => {
  fc.assert(
    fc.property(anyState, anyRules, anyPregame, (...inputs) => {
      const percent = Math.round(calculate(...inputs) * 100);
      return percent >= 1 && percent <= 99;
    }),
    { numRuns: 2000 },
  );
});

test("a run never hurts the side that scores it", () => {
  fc.assert(
    fc.property(anyState, anyRules, anyPregame, (state, ...inputs) => {
      return (
        calculate({ ...state, homeLead: state.homeLead + 1 }, ...inputs) >=
        calculate(state, ...inputs)
      );
    }),
    { numRuns: 2000 },
  );
});

test("runners help the batting side", () => {
  expect(calculate({ half: "bottom", bases: LOADED })).toBeGreaterThan(
    calculate({ half: "bottom" }),
  );
});

test("outs hurt the batting side", () => {
  expect(calculate({ half: "bottom", outs: 2 })).toBeLessThan(calculate({ half: "bottom" }));
});

test("strength counts for less as a tied game goes on", () => {
  expect(calculate({ inning: 9 }, BASEBALL, 0.9)).toBeLessThan(
    calculate({ inning: 4 }, BASEBALL, 0.9),
  );
});

test("a lead in the seventh is safer in a seven-inning game", () => {
  const state = { inning: 7, homeLead: 2 };
  expect(calculate(state, SEVEN_INNING_BASEBALL)).toBeGreaterThan(calculate(state) + 0.1);
});

test("an extra inning is like the last scheduled one", () => {
  expect(calculate({ inning: 14, homeLead: -1 })).toBe(calculate({ inning: 9, homeLead: -1 }));
});

test("unknown outs and bases give a value between the best and the worst case", () => {
  const late = { inning: 9, half: "bottom", homeLead: -1 };
  const unknown = calculate({ ...late, outs: null, bases: null });
  expect(unknown).toBeGreaterThan(calculate({ ...late, outs: 2 }));
  expect(unknown).toBeLessThan(calculate({ ...late, bases: LOADED }));
});

test.each([
  ["a walk-off", BASEBALL, { inning: 9, half: "bottom", homeLead: 1 }, true],
  ["a home lead after the top of the ninth", BASEBALL, { inning: 9, outs: 3, homeLead: 1 }, true],
  [
    "a road lead after the top of the tenth",
    BASEBALL,
    { inning: 10, outs: 3, homeLead: -3 },
    false,
  ],
  ["ten runs after seven", BASEBALL, { inning: 7, half: "bottom", outs: 3, homeLead: -10 }, true],
  ["eight runs after five in softball", SOFTBALL, { inning: 5, outs: 3, homeLead: 8 }, true],
  ["eight runs after four in softball", SOFTBALL, { inning: 4, outs: 3, homeLead: 8 }, false],
  ["seven runs after five in softball", SOFTBALL, { inning: 5, outs: 3, homeLead: 7 }, false],
])("the model knows whether %s ends the game", (_name, rules, state, isOver) => {
  const probability = new GameModel(rules.sport, rules.scheduledInnings, 0).evaluateState({
    ...INITIAL_STATE,
    ...state,
  });
  expect(Math.min(probability, 1 - probability) < 1e-9).toBe(isOver);
});

describe("calculateCurrentWinProbability", () => {
  const LIVE = {
    status: "live",
    inning: 9,
    half: "top",
    homeRuns: 3,
    awayRuns: 3,
    outs: null,
    bases: null,
  };
  const calculateNow = (fields) =>
    calculateCurrentWinProbability(buildGame({ ...LIVE, ...fields }));

  test.each([
    ["a scheduled game", { status: "scheduled", pregame: { homeWinProbability: 0.7 } }, 0.7],
    ["a home win", { status: "final", homeRuns: 4 }, 1],
    ["a road win", { status: "final", awayRuns: 4 }, 0],
    ["a tie", { status: "final" }, 0.5],
    ["an unknown inning", { inning: null }, null],
  ])("%s", (_name, fields, expected) => {
    expect(calculateNow(fields)).toBe(expected);
  });

  test("a break counts as the start of the next half inning", () => {
    expect(calculateNow({ statusNote: "Mid 9th" })).toBe(calculate({ inning: 9, half: "bottom" }));
  });

  test("an unknown half gives the mean of both", () => {
    const mean = (calculateNow({ half: "top" }) + calculateNow({ half: "bottom" })) / 2;
    expect(calculateNow({ half: null })).toBeCloseTo(mean, 2);
  });
});
