import { expect, test } from "vitest";

import { buildBatter, buildPitcher } from "../../../../test/support/recaps";
import { selectStandouts } from "./standouts";

function findTopHitterName(loserStats, winnerStats) {
  const lines = [
    buildBatter("away", "Loser", loserStats),
    buildBatter("home", "Winner", winnerStats),
  ];
  return selectStandouts(lines, "home").topHitter?.name;
}

test("the top hitter has the most hits, on either team", () => {
  expect(findTopHitterName({ H: 3, RBI: 0 }, { H: 2, RBI: 5 })).toBe("Loser");
});

test("RBI break a tie in hits", () => {
  expect(findTopHitterName({ H: 2, RBI: 2 }, { H: 2, RBI: 1 })).toBe("Loser");
});

test("the winning side breaks a tie in hits and RBI", () => {
  expect(findTopHitterName({ H: 2, RBI: 1, HR: 1 }, { H: 2, RBI: 1 })).toBe("Winner");
});

test("a win credited to the losing side is ignored", () => {
  const lines = [buildPitcher("away", "Cy Moe", { outs: 24 }, "W")];
  expect(selectStandouts(lines, "home").winningPitcher).toBeUndefined();
});
