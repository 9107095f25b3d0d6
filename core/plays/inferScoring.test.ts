import { expect, test } from "vitest";

import { inferScoring } from "./inferScoring";

const PLAYS = [
  { inning: 1, half: "top", text: "Doe homered to left field, 2 RBI; Roe scored." },
  { inning: 1, half: "bottom", text: "Poe struck out swinging." },
  { inning: 2, half: "top", text: "Roe out at home c to p." },
  { inning: 2, half: "bottom", text: "Poe stole home." },
].map((play, seq) => ({ ...play, seq, awayRuns: null, homeRuns: null }));

function buildDetail(gameOverrides, plays = PLAYS) {
  return {
    game: { status: "final", awayRuns: 2, homeRuns: 1, lineScore: null, ...gameOverrides },
    box: [
      { type: "bat", side: "away", stats: { H: 3 } },
      { type: "pitch", side: "away", stats: { H: 5 } },
    ],
    plays,
  };
}

test("plays get the running score that their text describes", () => {
  const { plays } = inferScoring(buildDetail());
  expect(plays.map((play) => `${play.awayRuns}-${play.homeRuns}`)).toEqual([
    "2-0",
    "2-0",
    "2-0",
    "2-1",
  ]);
});

test("a missing line score is built from the plays and the batting lines", () => {
  expect(inferScoring(buildDetail()).game.lineScore).toEqual({
    away: { innings: [2, 0], hits: 3, errors: null },
    home: { innings: [0, 1], hits: null, errors: null },
  });
});

test("a reported line score is kept", () => {
  const row = { innings: [1], hits: 4, errors: 1 };
  const lineScore = { away: row, home: row };
  expect(inferScoring(buildDetail({ lineScore })).game.lineScore).toBe(lineScore);
});

test.each([
  ["the plays' runs differ from the final score", buildDetail({ homeRuns: 4 })],
  ["the game is live", buildDetail({ status: "live" })],
  ["a play has a reported score", buildDetail({}, PLAYS.with(0, { ...PLAYS[0], awayRuns: 2 }))],
])("nothing is inferred if %s", (_condition, detail) => {
  expect(inferScoring(detail)).toBe(detail);
});
