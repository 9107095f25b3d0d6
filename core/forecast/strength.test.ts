import { expect, test } from "vitest";

import { FORECAST_PARAMETERS } from "./parameters";
import { calculatePriorStrengths, forecastSeason } from "./strength";

const PARAMETERS = FORECAST_PARAMETERS.baseball.strength;
const TEAMS = [..."abcd"]
  .map((id) => ({ id, divisionOne: true }))
  .concat({ id: "x", divisionOne: false });

function buildWin(homeId, awayId, overrides = {}) {
  const site = { neutral: true, hostBatsFirst: false };
  return {
    date: "2025-03-01",
    homeId,
    awayId,
    status: "final",
    stage: "regular",
    homeRuns: 6,
    awayRuns: 1,
    ...site,
    ...overrides,
  };
}

/** The chance of a against b on April 1, in a season with `earlierGames` and `laterGames`. */
function forecast(earlierGames, overrides = {}, { laterGames = [], previous } = {}) {
  const game = buildWin("a", "b", { id: "forecast", date: "2025-04-01", ...overrides });
  const priors = calculatePriorStrengths(PARAMETERS, TEAMS, previous);
  const games = [...earlierGames, game, ...laterGames];
  return forecastSeason("baseball", games, priors, PARAMETERS).homeWinProbabilities.get(game.id);
}

test("unknown teams at a neutral site are even", () => {
  expect(forecast([])).toBe(0.5);
});

test("the host has the advantage, whoever bats last", () => {
  expect(forecast([], { neutral: false })).toBeGreaterThan(0.5);
  expect(forecast([], { neutral: false, hostBatsFirst: true })).toBeLessThan(0.5);
});

test("a team outside Division I starts as a long shot", () => {
  expect(forecast([], { awayId: "x" })).toBeGreaterThan(0.8);
});

test("the first game of a doubleheader counts for the second", () => {
  expect(forecast([buildWin("a", "b", { date: "2025-04-01" })])).toBeGreaterThan(0.5);
});

test("neither a game's own result nor a later one changes its forecast", () => {
  const earlierGames = [buildWin("a", "c")];
  const laterGames = [buildWin("b", "a", { date: "2025-05-01" })];
  expect(forecast(earlierGames, {}, { laterGames })).toBe(
    forecast(earlierGames, { status: "scheduled" }),
  );
});

test("an exhibition counts for nothing", () => {
  expect(forecast([buildWin("a", "b", { stage: "exhibition" })])).toBe(0.5);
});

test("runs beyond the run rule's margin count for nothing", () => {
  expect(forecast([buildWin("a", "c", { homeRuns: 30 })])).toBe(
    forecast([buildWin("a", "c", { homeRuns: 11 })]),
  );
});

test("a win counts for more once the opponent proves strong", () => {
  const win = buildWin("a", "c");
  expect(forecast([win, buildWin("c", "d", { date: "2025-03-15" })])).toBeGreaterThan(
    forecast([win]) + 0.01,
  );
});

test("strength carries across seasons, and fades with each", () => {
  const strengths = new Map([["a", { mean: 5, variance: 0.02 }]]);
  const [afterOne, afterThree] = [1, 3].map((seasonGap) =>
    forecast([], {}, { previous: { seasonGap, strengths } }),
  );
  expect(afterThree).toBeGreaterThan(0.6);
  expect(afterOne).toBeGreaterThan(afterThree);
});
