import { expect, it } from "vitest";

import { formatResult, getTeamScore, summarizeFinals } from "./teamScore";

const homeWin = { status: "final", homeId: "lsu", homeRuns: 5, awayRuns: 2 };
const roadLoss = { status: "final", homeId: "texas", homeRuns: 3, awayRuns: 1 };
const tie = { status: "final", homeId: "lsu", homeRuns: 4, awayRuns: 4 };

it("puts the team's own runs first in a result", () => {
  expect(formatResult(getTeamScore(roadLoss, "lsu"))).toBe("L 1–3");
});

it("gives a live game no result", () => {
  expect(formatResult(getTeamScore({ ...homeWin, status: "live" }, "lsu"))).toBeNull();
});

it("sums home and road finals from the team's side", () => {
  expect(summarizeFinals([homeWin, roadLoss, tie], "lsu")).toEqual({
    outcomes: ["W", "L", "T"],
    record: { wins: 1, losses: 1, ties: 1 },
    runsScored: 10,
    runsAllowed: 9,
  });
});
