import { expect, it } from "vitest";

import { getPrimaryCategory } from "./playerRole";

const buildStats = (AB, outs) => ({ batting: { AB }, pitching: { G: outs ? 1 : 0, outs } });

it.each([
  ["a pitcher without games", "RHP", undefined, "pitching"],
  ["a pitcher who also hits", "P/1B", buildStats(150, 90), "pitching"],
  ["a listed pitcher who only hits", "P", buildStats(40, null), "batting"],
  ["a pitcher without a listed position", null, buildStats(0, 60), "pitching"],
  ["a pinch hitter", "PH", undefined, "batting"],
  ["a shortstop who pitched an inning", "SS", buildStats(200, 3), "batting"],
])("opens %s on the right category", (_name, position, stats, expected) => {
  expect(getPrimaryCategory(position, stats)).toBe(expected);
});
