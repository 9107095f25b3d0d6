import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { buildFinal } from "../../test/support/finals";
import { calculatePowerRankings } from "./powerIndex";

const TEAM_IDS = ["a", "b", "c"];

function calculateRatings(finals) {
  const rankings = calculatePowerRankings(finals, TEAM_IDS);
  return Object.fromEntries(rankings.map(({ teamId, rating }) => [teamId, rating]));
}

describe("ratings", () => {
  test.each([
    ["a 5–2 home win", buildFinal("a", "b", [5, 2]), 12.867],
    ["a 5–2 road win", buildFinal("b", "a", [2, 5]), 14.859],
    ["a 5–2 neutral win", buildFinal("a", "b", [5, 2], { neutral: true }), 13.863],
    ["a tie", buildFinal("a", "b", [4, 4]), 0],
  ])("%s moves both teams by the formula", (_name, final, expectedChange) => {
    const ratings = calculateRatings([final]);
    expect(ratings.a).toBeCloseTo(1500 + expectedChange, 3);
    expect(ratings.b).toBeCloseTo(1500 - expectedChange, 3);
  });

  test("a game against a team outside Division I is not rated", () => {
    expect(calculateRatings([buildFinal("a", "other", [20, 0])])).toEqual({
      a: 1500,
      b: 1500,
      c: 1500,
    });
  });

  test("games of one date replay in their day order", () => {
    const early = buildFinal("a", "c", [9, 0]);
    const late = buildFinal("a", "b", [0, 9], { dayOrder: 2 });
    expect(calculateRatings([late, early])).toEqual(
      calculateRatings([early, { ...late, date: "2025-03-02" }]),
    );
  });

  test("ratings always sum to 1500 a team", () => {
    const finalArbitrary = fc
      .tuple(fc.shuffledSubarray(TEAM_IDS, { minLength: 2 }), fc.tuple(fc.nat(20), fc.nat(20)))
      .map(([[homeId, awayId], score]) => buildFinal(homeId, awayId, score));
    fc.assert(
      fc.property(fc.array(finalArbitrary, { minLength: 1 }), (finals) => {
        const { a, b, c } = calculateRatings(finals);
        expect(a + b + c).toBeCloseTo(4500, 6);
      }),
    );
  });
});

describe("weekly ranks", () => {
  test("equal ratings are ranked by win percentage", () => {
    const finals = [buildFinal("c", "other", [1, 0]), buildFinal("a", "other", [0, 1])];
    expect(calculatePowerRankings(finals, TEAM_IDS)[0].teamId).toBe("c");
  });

  test("a week ends on Sunday, and movement is against the week before", () => {
    const finals = [
      buildFinal("a", "b", [2, 1], { date: "2025-03-02" }),
      buildFinal("a", "b", [0, 15], { date: "2025-03-03" }),
    ];
    const rankings = calculatePowerRankings(finals, TEAM_IDS);
    expect(rankings.filter(({ teamId }) => teamId === "b")).toMatchObject([
      { week: 1, date: "2025-03-02", rank: 3, prevRank: null },
      { week: 2, date: "2025-03-09", rank: 1, prevRank: 3 },
    ]);
  });

  test("ranks carry over a week without finals", () => {
    const finals = [
      buildFinal("c", "b", [2, 1]),
      buildFinal("a", "b", [9, 1], { date: "2025-03-15" }),
    ];
    const rankings = calculatePowerRankings(finals, TEAM_IDS);
    expect(rankings.filter(({ teamId }) => teamId === "c")).toMatchObject([
      { week: 1, rank: 1 },
      { week: 3, rank: 2, prevRank: 1 },
    ]);
  });

  test("a season without finals has no ranking", () => {
    expect(calculatePowerRankings([], TEAM_IDS)).toEqual([]);
  });
});
