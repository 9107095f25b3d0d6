import { expect, test } from "vitest";

import { countLineScoreInnings, findBoxLine, formatInningRuns, sumStatistic } from "./boxScore";
import { summarizeBoxLine } from "./lineText";

const LINE_SCORE = { away: { innings: [0, 1, 0, 0, 0] }, home: { innings: [4, 0, 0, 5] } };

test("a statistic that no line reports has no total", () => {
  expect(sumStatistic([{ H: 1 }, { H: 2 }], "RBI")).toBeUndefined();
});

test.each([
  ["live", 7],
  ["final", 5],
])("a %s game in the 5th of 7 innings shows %i innings", (status, expected) => {
  expect(countLineScoreInnings({ status, inning: 5, scheduledInnings: 7 }, LINE_SCORE)).toBe(
    expected,
  );
});

test.each([
  ["final", "X"],
  ["live", ""],
])("the unplayed home half of a %s game reads '%s'", (status, expected) => {
  expect(formatInningRuns({ status }, LINE_SCORE, "home", 5)).toBe(expected);
});

test("namesakes are told apart by id", () => {
  const box = ["1", "2"].map((playerId) => ({ type: "bat", name: "Al Pérez", playerId }));
  expect(findBoxLine(box, "bat", { playerId: "2", name: "Al Pérez" })).toBe(box[1]);
});

test("a summary leaves out unknown figures", () => {
  expect(summarizeBoxLine({ type: "pitch", stats: { outs: 2, SO: 0 } })).toBe("0.2 IP, 0 SO");
});
