import { describe, expect, test } from "vitest";

import { buildPitcher, settleSnapshot } from "../../test/support/recaps";
import { buildOneRunFinal, buildOneRunPlays } from "../../test/support/oneRunGame";

const REPORTED_LIVE = { boxStatus: "live", lineScoreStatus: "live" };

/** A 1-0 baseball final whose box score and line score cover `inningCount` innings. */
function buildFinal(inningCount, overrides) {
  const buildRow = (runs) => ({
    innings: [runs, ...Array(inningCount - 1).fill(0)],
    hits: runs,
    errors: 0,
  });
  return {
    sport: "baseball",
    status: "final",
    homeRuns: 1,
    awayRuns: 0,
    lineScore: { home: buildRow(1), away: buildRow(0) },
    box: [
      buildPitcher("away", "Cy Moe", { outs: inningCount * 3 - 3, R: 1 }),
      buildPitcher("home", "Sam Doe", { outs: inningCount * 3, R: 0 }),
    ],
    ...overrides,
  };
}

describe("a final's box score", () => {
  test.each([
    ["stopped in the fourth, before more runs", buildFinal(4, { homeRuns: 7 }), REPORTED_LIVE],
    ["stopped in the sixth, after the last run", buildFinal(6), REPORTED_LIVE],
    ["stopped in the fourth, like the game's inning", buildFinal(4, { inning: 4 }), REPORTED_LIVE],
    ["stopped before extra innings", buildFinal(9, { homeRuns: 2, awayRuns: 1 }), REPORTED_LIVE],
    ["came with the final and has four innings", buildFinal(4, { homeRuns: 7 }), {}],
    ["came with the final and has six of nine innings", buildFinal(6, { inning: 9 }), {}],
  ])("is partial if it %s", (_description, snapshot, report) => {
    expect(settleSnapshot(snapshot, report)).toMatchObject({
      isBoxPartial: true,
      game: { lineScore: null },
    });
  });

  test.each([
    ["had every out before the final arrived", buildFinal(9), REPORTED_LIVE],
    ["has every out of a game called after six", buildFinal(6, { inning: 6 }), REPORTED_LIVE],
    ["came with a seven-inning final", buildFinal(7), {}],
    ["came with a final whose score was corrected", buildFinal(9, { homeRuns: 2 }), {}],
  ])("is whole if it %s", (_description, snapshot, report) => {
    expect(settleSnapshot(snapshot, report).isBoxPartial).toBe(false);
  });
});

test("a line score that stopped early is dropped from a final without a box score", () => {
  expect(settleSnapshot(buildFinal(6, { box: [] }), REPORTED_LIVE).game.lineScore).toBeNull();
});

test("plays that stopped early give a final no lines and no line score", () => {
  const snapshot = buildOneRunFinal({ inning: null, plays: buildOneRunPlays(10) });
  const { lines, game } = settleSnapshot(snapshot);
  expect([lines, game.lineScore]).toEqual([[], null]);
});

test("a tie keeps no decision", () => {
  const box = [buildPitcher("home", "Sam Doe", { outs: 27 }, "W")];
  expect(settleSnapshot(buildFinal(9, { awayRuns: 1, box })).lines[0].decision).toBeNull();
});
