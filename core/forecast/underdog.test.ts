import { expect, test } from "vitest";

import { findUnderdog } from "./underdog";

test.each([
  ["an even game", 0.5, null, null, null],
  ["a long shot", 0.85, null, null, "away"],
  ["an unranked host of a ranked team", 0.5, null, 20, "home"],
  ["teams within ten places", 0.4, 12, 3, null],
  ["an unranked favorite", 0.7, null, 20, null],
])("%s", (_name, homeWinProbability, homeRank, awayRank, expected) => {
  expect(findUnderdog({ homeWinProbability, homeRank, awayRank })).toBe(expected);
});
