import { describe, expect, test } from "vitest";

import { UNPLAYED } from "../../test/support/reportedGames";
import {
  buildRegional,
  buildResults,
  buildStatedRegional,
  inferTournament,
} from "../../test/support/tournaments";
import { describeStakes } from "./describeStakes";

const SITES = [buildStatedRegional("a", { city: "Athens" })];
const REGIONAL = buildRegional("a");
const BOTH_REGIONALS = [...REGIONAL, ...buildRegional("b")];

/** Describes the last of `games`, with `overrides` applied to it. */
function describeLastGame(games, overrides) {
  const lastGame = { ...games.at(-1), ...overrides };
  const tournament = inferTournament(games.with(-1, lastGame), { sites: SITES });
  const game = tournament.games.find(({ id }) => id === lastGame.id);
  return describeStakes({ ...game, sport: "baseball" }, String);
}

const buildSeries = (...results) =>
  results.flatMap((result, index) => buildResults(7 + index, result));

describe.each([
  ["a second opener", REGIONAL.slice(0, 2), "Winner plays a1", "a2 advances to face a1"],
  ["a losers' game", REGIONAL.slice(0, 3), "Elimination game", "a4 is eliminated"],
  [
    "a regional final",
    REGIONAL,
    "a1 advances to the super regionals with a win",
    "a1 advances to the super regionals",
  ],
  [
    "a series at 1–0",
    [...BOTH_REGIONALS, ...buildSeries("a1>b1", "b1>a1")],
    "a1 advances to Omaha with a win",
    "b1 forces a deciding game",
  ],
  [
    "a series at 1–1",
    [...BOTH_REGIONALS, ...buildSeries("a1>b1", "b1>a1", "b1>a1")],
    "Winner advances to Omaha",
    "b1 advances to Omaha",
  ],
])("%s", (_name, games, expectedBefore, expectedAfter) => {
  test(`reads "${expectedBefore}" beforehand`, () => {
    expect(describeLastGame(games, UNPLAYED).detail).toBe(expectedBefore);
  });

  test(`reads "${expectedAfter}" afterwards`, () => {
    expect(describeLastGame(games).detail).toBe(expectedAfter);
  });
});

test("the line starts with the site's name", () => {
  expect(describeLastGame(REGIONAL.slice(0, 3), UNPLAYED).text).toBe(
    "Athens Regional · Elimination game",
  );
});

test("a third game that is still listed after a sweep is not needed", () => {
  const games = [...BOTH_REGIONALS, ...buildSeries("a1>b1", "a1>b1", "a1>b1")];
  expect(describeLastGame(games, UNPLAYED).detail).toBe("Not needed");
});
