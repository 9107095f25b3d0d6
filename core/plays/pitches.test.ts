import { expect, test } from "vitest";

import { readLastEvent } from "../../test/support/scorebook";
import { completePitchSequence, listAtBatPitches } from "./pitches";

test.each([
  ["Doe singled (1-1 BK).", "BKX"],
  ["Doe walked (3-1 BBKBB).", "BBKBB"],
  ["Doe hit by pitch (0-1 F).", "FH"],
  ["Doe struck out looking (0-2 SF).", "SFK"],
  ["Doe singled (2-2).", null],
])("%s has the pitches %s", (text, expected) => {
  expect(completePitchSequence(readLastEvent([text]).plateAppearance)).toBe(expected);
});

test("a sequence with two-strike fouls adds up to its count", () => {
  expect(listAtBatPitches({ balls: 1, strikes: 2 }, "KBSFF")).toEqual({
    pitches: [..."KBSFF"],
    isSequence: true,
  });
});

test.each([null, "K"])("the sequence %s gives way to a count of 2-1", (sequence) => {
  expect(listAtBatPitches({ balls: 2, strikes: 1 }, sequence)).toEqual({
    pitches: [..."BBU"],
    isSequence: false,
  });
});
