import { describe, expect, test } from "vitest";

import { calculateSeasonLines } from "./seasonStats";

function buildLine(type, stats, overrides = {}) {
  return { type, stats, starter: null, decision: null, isDecisionKnown: false, ...overrides };
}

function sumSeason(type, statsByGame, sport = "baseball") {
  return calculateSeasonLines(
    statsByGame.map((stats) => buildLine(type, stats)),
    sport,
  );
}

describe("batting", () => {
  const FULL_LINE = { AB: 4, H: 2, "2B": 1, "3B": 0, HR: 1, BB: 1, HBP: 2, SF: 1 };

  test("rates come from the summed counts", () => {
    expect(sumSeason("bat", [FULL_LINE, FULL_LINE]).batting).toMatchObject({
      G: 2,
      AB: 8,
      HR: 2,
      AVG: 0.5,
      OBP: 0.625,
      SLG: 1.5,
      OPS: 2.125,
    });
  });

  test("a rate is taken over the games that have all its inputs, and says how many", () => {
    const { batting } = sumSeason("bat", [FULL_LINE, { AB: 4, H: 1 }]);
    expect(batting).toMatchObject({ AVG: 0.375, OBP: 0.625, gameCounts: { OBP: 1 } });
  });

  test("a total that some games lack says how many it covers", () => {
    const { batting } = sumSeason("bat", [FULL_LINE, FULL_LINE, { AB: 4, H: 1 }]);
    expect(batting).toMatchObject({ G: 3, HR: 2, gameCounts: { HR: 2 } });
  });

  test("a total that most games lack is unknown", () => {
    expect(sumSeason("bat", [FULL_LINE, { AB: 4 }, { AB: 4 }]).batting.HR).toBeNull();
  });

  test("a complete line has no game counts", () => {
    expect(sumSeason("bat", [FULL_LINE]).batting).not.toHaveProperty("gameCounts");
  });

  test("a count that no game reports is unknown, not 0", () => {
    expect(sumSeason("bat", [{ AB: 4, H: 0 }]).batting).toMatchObject({ H: 0, SB: null });
  });

  test("AVG is unknown without an at-bat", () => {
    expect(sumSeason("bat", [{ AB: 0, H: 0 }]).batting.AVG).toBeNull();
  });
});

describe("pitching", () => {
  test("innings add up as outs", () => {
    expect(sumSeason("pitch", [{ outs: 2 }, { outs: 14 }]).pitching.IP).toBe("5.1");
  });

  test("innings and batters faced are unknown if other games' strikeouts exceed them", () => {
    const { pitching } = sumSeason("pitch", [{ outs: 3, BF: 4, SO: 1 }, { SO: 12 }]);
    expect(pitching).toMatchObject({ IP: null, BF: null, SO: 13 });
  });

  test("ERA is unknown without an out", () => {
    expect(sumSeason("pitch", [{ outs: 0, ER: 3 }]).pitching.ERA).toBeNull();
  });

  test("WHIP is walks and hits per inning", () => {
    expect(sumSeason("pitch", [{ outs: 12, BB: 2, H: 3 }]).pitching.WHIP).toBe(1.25);
  });

  test("decisions are counted", () => {
    const lines = ["W", "W", "S", null].map((decision) =>
      buildLine("pitch", {}, { decision, isDecisionKnown: true }),
    );
    expect(calculateSeasonLines(lines, "baseball").pitching).toMatchObject({ W: 2, L: 0, SV: 1 });
  });

  test("the record is unknown if no box score names a decision", () => {
    expect(sumSeason("pitch", [{ outs: 27 }]).pitching).toMatchObject({
      W: null,
      L: null,
      SV: null,
    });
  });
});

test("FPCT is the share of chances without an error", () => {
  expect(sumSeason("field", [{ PO: 6, A: 3, E: 1 }]).fielding.FPCT).toBe(0.9);
});

test("a two-way player's hits allowed stay out of the batting line", () => {
  const lines = [buildLine("bat", { H: 1 }), buildLine("pitch", { H: 7 })];
  expect(calculateSeasonLines(lines, "softball")).toMatchObject({
    batting: { H: 1 },
    pitching: { H: 7 },
  });
});
