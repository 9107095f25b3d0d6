import { expect, test } from "vitest";

import { UNPLAYED } from "../../test/support/reportedGames";
import { buildResults } from "../../test/support/tournaments";
import { findConferenceChampionId, listTitleClinchingIds } from "./conferenceChampion";

/** One day of results for each argument, from a Thursday. */
const buildDays = (...days) => days.flatMap((results, index) => buildResults(index + 6, results));

const SINGLE_ELIMINATION = buildDays("c>f d>e", "a>d b>c", "b>a");
const DOUBLE_ELIMINATION = buildDays("a>d b>c", "c>d a>b", "b>c b>a", "a>b");
const POOL_PLAY = buildDays("a>c b>d", "a>e b>f c>e d>f", "a>g b>h", "a>b");

test.each([
  ["single elimination", SINGLE_ELIMINATION, "b"],
  ["double elimination", DOUBLE_ELIMINATION, "a"],
])("%s has a champion with its last game, and none before", (_name, games, expectedId) => {
  const championIds = games.map((_game, index) =>
    findConferenceChampionId(games.slice(0, index + 1), []),
  );
  expect(championIds).toEqual([...games.slice(1).fill(null), expectedId]);
});

test("pool play has a champion once the national field confirms it", () => {
  expect(findConferenceChampionId(POOL_PLAY, [])).toBeNull();
  expect(findConferenceChampionId(POOL_PLAY, ["a", "b"])).toBe("a");
});

test("without the title game, the only team in the national field is the champion", () => {
  expect(findConferenceChampionId(SINGLE_ELIMINATION.slice(0, -1), ["b"])).toBe("b");
});

test("without the title game, several teams in the national field leave it unknown", () => {
  expect(findConferenceChampionId(SINGLE_ELIMINATION.slice(0, -1), ["a", "b"])).toBeNull();
});

test("only the unbeaten team can clinch in the first game of a double-elimination final", () => {
  const game = { ...DOUBLE_ELIMINATION[5], ...UNPLAYED };
  expect(listTitleClinchingIds(game, [...DOUBLE_ELIMINATION.slice(0, 5), game], [])).toEqual(["a"]);
});
