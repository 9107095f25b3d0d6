import { expect, test } from "vitest";

import { buildPlaysReply } from "../../../../../test/support/ncaaApiReplies";
import { readPlays } from "./plays";

const WALK = { inning: 1, half: "top", text: "Roe walked." };

function readPlayList(...plays) {
  return readPlays(buildPlaysReply(plays), { home: 3, away: 1 });
}

test("carries the score forward between scoring plays", () => {
  const plays = readPlayList(WALK, { ...WALK, score: [1, 0] }, WALK);
  expect(plays.map((play) => play.awayRuns)).toEqual([0, 1, 1]);
});

test("takes the half from the team at bat", () => {
  const plays = readPlayList(WALK, { ...WALK, half: "bottom" });
  expect(plays.map((play) => play.half)).toEqual(["top", "bottom"]);
});

test("orders innings as numbers", () => {
  const plays = readPlayList(...["1", "10", "2"].map((inning) => ({ ...WALK, inning })));
  expect(plays.map((play) => play.inning)).toEqual([1, 2, 10]);
});

test("restores the punctuation of a play's text", () => {
  const [play] = readPlayList({ ...WALK, text: "Doe,Sam singled3a Roe,Al to 3b3a Poe scored." });
  expect(play.text).toBe("Doe, Sam singled; Roe, Al to 3b; Poe scored.");
});

test("skips a play without text", () => {
  expect(readPlayList({ ...WALK, text: " " }, WALK)).toHaveLength(1);
});

test("skips a play in an impossible inning", () => {
  expect(readPlayList({ ...WALK, inning: 1e9 }, WALK)).toHaveLength(1);
});

test("makes the scores unknown when one exceeds the game's", () => {
  const plays = readPlayList(WALK, { ...WALK, score: [2, 0] });
  expect(plays.map((play) => play.awayRuns)).toEqual([null, null]);
});
