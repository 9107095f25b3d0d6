import { describe, expect, test } from "vitest";

import { buildLine, buildTestScorebook, THREE_OUTS } from "../../../test/support/scorebook";

const TOP = [
  "Roe reached on an error by ss.",
  "Doe homered, 2 RBI; Roe scored, unearned.",
  ...THREE_OUTS,
];
const FINAL = { status: "final", inning: 1, awayRuns: 2, homeRuns: 0 };

function readFinal(box, overrides = {}, halfInnings = [TOP, THREE_OUTS]) {
  return buildTestScorebook(halfInnings, { ...FINAL, box, ...overrides });
}

test("unknown figures are filled, and reported ones kept", () => {
  const [line] = readFinal([buildLine("away", "bat", "Jo Doe", { AB: 1, RBI: 1 })]).lines;
  expect(line.stats).toMatchObject({ AB: 1, RBI: 1, HR: 1, SO: 0 });
  expect(line.countedKeys).toContain("HR");
  expect(line.countedKeys).not.toContain("RBI");
});

test("a line whose hits contradict the plays is left as reported", () => {
  const [line] = readFinal([buildLine("away", "bat", "Jo Doe", { H: 0 })]).lines;
  expect(line.stats).toEqual({ H: 0 });
});

test("earned runs follow the scorer's marks", () => {
  const [line] = readFinal([buildLine("home", "pitch", "Sam Moe")]).lines;
  expect(line.stats).toMatchObject({ outs: 3, R: 2, ER: 1, BF: 5 });
});

test("an error is charged to the box's player at that position", () => {
  const [line] = readFinal([buildLine("home", "field", "Al Coe", {}, { position: "SS" })]).lines;
  expect(line.stats).toEqual({ E: 1 });
});

test("a pitcher whom the box lists only by position gets a pitching line", () => {
  const { lines } = readFinal([buildLine("home", "field", "Sam Moe", {}, { position: "P" })]);
  expect(lines.filter(({ type }) => type === "pitch")).toMatchObject([
    { playerId: "Sam Moe", boxIndex: null, decision: "L" },
  ]);
});

test("a game without a box gets lines with names", () => {
  const names = readFinal([]).lines.flatMap(({ side, name }) => (side === "away" ? name : []));
  expect(names).toEqual(["Roe", "Doe", "Xa", "Xb", "Xc"]);
});

test("namesakes whom the plays do not tell apart get no figures", () => {
  const box = [buildLine("away", "bat", "Jo Doe"), buildLine("away", "bat", "Sam Doe")];
  const lines = readFinal(box).lines.filter(({ side }) => side === "away");
  expect(lines.map(({ stats }) => stats)).toEqual([{}, {}]);
});

test("a batter whom the plays call by another name is known by her figures", () => {
  const [line] = readFinal([buildLine("away", "bat", "Jo Smith", { AB: 1, H: 1 })]).lines;
  expect(line.stats.HR).toBe(1);
});

test.each([
  ["a run is missing", { awayRuns: 3 }, [TOP, THREE_OUTS]],
  ["an out is missing", {}, [TOP.slice(0, -1), THREE_OUTS]],
  ["the last half inning is cut off", {}, [TOP, THREE_OUTS.slice(1)]],
  ["the last innings are missing", { inning: 9 }, [TOP, THREE_OUTS]],
  ["the game's length is unknown and the plays stop early", { inning: null }, [TOP, THREE_OUTS]],
  [
    "an unreadable play took a batter's turn",
    { inning: 2 },
    [TOP, THREE_OUTS, THREE_OUTS, ["Xa struck out.", "Xyzzy.", "Xc struck out.", "Xd struck out."]],
  ],
])("nothing is filled if %s", (_condition, overrides, halfInnings) => {
  const { lines } = readFinal([buildLine("away", "bat", "Jo Doe")], overrides, halfInnings);
  expect(lines.map(({ stats }) => stats)).toEqual([{}]);
});

test("plays that lack a run fill no line that agrees with them, unless they are abridged", () => {
  const { lines } = readFinal([buildLine("away", "bat", "Jo Doe", { AB: 1, H: 1 })], {
    awayRuns: 3,
  });
  expect(lines.map(({ stats }) => stats)).toEqual([{ AB: 1, H: 1 }]);
});

test("plays that add up give the line score and each play's score", () => {
  const { lineScore, events } = readFinal([]);
  expect(lineScore).toEqual({
    away: { innings: [2], hits: 1, errors: 0 },
    home: { innings: [0], hits: 0, errors: 1 },
  });
  expect(events.slice(0, 3).map(({ awayRuns }) => awayRuns)).toEqual([0, 2, 2]);
});

test("plays that lack a run give no scores", () => {
  const { lineScore, events } = readFinal([], { awayRuns: 3 });
  expect([lineScore, events[1].awayRuns]).toEqual([null, null]);
});

test("an unreadable remark between two batters' turns prevents no figure", () => {
  const halfInnings = [TOP.toSpliced(1, 0, "Xyzzy."), THREE_OUTS];
  expect(readFinal([], {}, halfInnings).isReconciled).toBe(true);
});

describe("a list without substitutions or steals, which lacks a run", () => {
  const pitchers = ["Moe", "Poe"].map((name) => buildLine("home", "pitch", name));
  const fillStats = (stats) =>
    readFinal([buildLine("away", "bat", "Jo Doe", stats), ...pitchers], { awayRuns: 3 }).lines[0]
      .stats;

  test("fills only plate appearance figures, on a line whose at-bats and hits confirm them", () => {
    const { HR, R, SB } = fillStats({ AB: 1, H: 1 });
    expect([HR, R, SB]).toEqual([1, undefined, undefined]);
  });

  test("fills nothing if it has a run too many instead", () => {
    const box = [buildLine("away", "bat", "Jo Doe", { AB: 1, H: 1 }), ...pitchers];
    expect(readFinal(box, { awayRuns: 1 }).lines[0].countedKeys).toEqual([]);
  });

  test("fills no line that cannot confirm them", () => {
    expect(fillStats({})).toEqual({});
  });
});
