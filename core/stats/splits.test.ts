import { range } from "es-toolkit";
import { expect, test } from "vitest";

import { calculateSplits } from "./splits";

const buildLine = (stats, rispStats = null) => ({
  type: "bat",
  site: "home",
  conferenceGame: false,
  stats,
  rispStats,
});

test("the last ten games leave out the earlier ones", () => {
  const lines = range(12).map((index) => buildLine({ AB: 4, H: index < 2 ? 4 : 1 }));
  const { line } = calculateSplits(lines, "baseball").batting.find(
    ({ split }) => split === "lastTen",
  );
  expect(line).toMatchObject({ G: 10, H: 10 });
});

test("a split without games is left out", () => {
  const { batting } = calculateSplits([buildLine({ AB: 4 })], "baseball");
  expect(batting.map(({ split }) => split)).toEqual(["home", "nonConference", "lastTen"]);
});

test("a pinch runner's game is not missing from runners in scoring position", () => {
  const lines = [buildLine({ AB: 4 }, { AB: 1 }), buildLine({ AB: 4 }), buildLine({ AB: 0, R: 1 })];
  expect(calculateSplits(lines, "baseball").missingRispCount).toBe(1);
});
