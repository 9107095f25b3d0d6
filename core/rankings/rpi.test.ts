import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { buildFinal } from "../../test/support/finals";
import { getQuadrant } from "./quadrants";
import { calculateRpi } from "./rpi";
import { buildRpiSeason } from "./rpiSeason";
import { buildRpiTable } from "./rpiTable";

const TEAM_IDS = ["a", "b", "c", "d"];
const HOME_WIN = [5, 2];
const ROAD_WIN = [2, 5];

/**
 * Records: a 3-1, b 2-2, c 1-2, d 1-2.
 *
 * Opponents' percentage: one term for each game, without the opponent's games against the team.
 *   a: b 1/2, b 1/2, c 1/2, d 1/2  = 1/2
 *   b: a 2/2, a 2/2, c 1/2, d 0/2  = 5/8
 *   c: a 2/3, b 1/3, d 1/2         = 1/2
 *   d: a 2/3, b 2/3, c 0/2         = 4/9
 *
 * Opponents' opponents' percentage: the average of the above, again for each game.
 *   a: (5/8 + 5/8 + 1/2 + 4/9) / 4 = 79/144
 *   b: (1/2 + 1/2 + 1/2 + 4/9) / 4 = 35/72
 *   c: (1/2 + 5/8 + 4/9) / 3       = 113/216
 *   d: (1/2 + 5/8 + 1/2) / 3       = 13/24
 */
const SMALL_LEAGUE = [
  buildFinal("a", "b", HOME_WIN),
  buildFinal("a", "b", ROAD_WIN),
  buildFinal("c", "a", ROAD_WIN),
  buildFinal("a", "d", HOME_WIN, { neutral: true }),
  buildFinal("b", "c", HOME_WIN),
  buildFinal("d", "b", HOME_WIN),
  buildFinal("c", "d", HOME_WIN),
];

const SCHEDULE_TERMS = {
  a: 0.5 * (1 / 2) + 0.25 * (79 / 144),
  b: 0.5 * (5 / 8) + 0.25 * (35 / 72),
  c: 0.5 * (1 / 2) + 0.25 * (113 / 216),
  d: 0.5 * (4 / 9) + 0.25 * (13 / 24),
};

function rateTeam(sport, finals, teamId) {
  const ratings = calculateRpi(sport, buildRpiSeason(finals, TEAM_IDS));
  return ratings.find((rating) => rating.teamId === teamId);
}

function buildTable(finals) {
  return buildRpiTable("softball", buildRpiSeason(finals, TEAM_IDS));
}

describe("the small league", () => {
  test.each([
    ["a", 3 / 4],
    ["b", 2 / 4],
    ["c", 1 / 3],
    ["d", 1 / 3],
  ])("in softball, %s has its plain percentage", (teamId, percentage) => {
    const expected = 0.25 * percentage + SCHEDULE_TERMS[teamId];
    expect(rateTeam("softball", SMALL_LEAGUE, teamId).rpi).toBeCloseTo(expected, 12);
  });

  test.each([
    ["a", 0.7 + 1.3 + 1, 1.3],
    ["b", 1.3 + 0.7, 0.7 + 0.7],
    ["c", 0.7, 1.3 + 0.7],
    ["d", 0.7, 1 + 0.7],
  ])("in baseball, only the first term of %s is weighted by site", (teamId, wins, losses) => {
    const expected = 0.25 * (wins / (wins + losses)) + SCHEDULE_TERMS[teamId];
    expect(rateTeam("baseball", SMALL_LEAGUE, teamId).rpi).toBeCloseTo(expected, 12);
  });

  test("the table has ranks, records and schedule ranks", () => {
    expect(buildTable(SMALL_LEAGUE)).toMatchObject([
      { teamId: "a", rank: 1, record: { wins: 3, losses: 1 }, scheduleRank: 2 },
      { teamId: "b", rank: 2, record: { wins: 2, losses: 2 }, scheduleRank: 1 },
      { teamId: "c", rank: 3, record: { wins: 1, losses: 2 }, scheduleRank: 3 },
      { teamId: "d", rank: 4, record: { wins: 1, losses: 2 }, scheduleRank: 4 },
    ]);
  });

  test("a game against a team outside Division I changes nothing", () => {
    const finals = [...SMALL_LEAGUE, buildFinal("a", "rust-college", ROAD_WIN)];
    expect(buildTable(finals)).toEqual(buildTable(SMALL_LEAGUE));
  });

  test("the order of the finals changes no rank", () => {
    const shuffledFinals = fc.shuffledSubarray(SMALL_LEAGUE, { minLength: SMALL_LEAGUE.length });
    fc.assert(
      fc.property(shuffledFinals, (finals) => {
        expect(buildTable(finals).map(({ teamId }) => teamId)).toEqual(TEAM_IDS);
      }),
    );
  });
});

test("a tie is half a win", () => {
  expect(rateTeam("softball", [buildFinal("a", "b", [4, 4])], "a").rpi).toBe(0.25 * 0.5);
});

test("a host that bats first is weighted as the home team", () => {
  const finals = [
    buildFinal("b", "a", ROAD_WIN, { hostBatsFirst: true }),
    buildFinal("a", "b", ROAD_WIN),
  ];
  expect(rateTeam("baseball", finals, "a").rpi).toBeCloseTo(0.25 * (0.7 / 2), 12);
});

test("equal RPIs share a rank", () => {
  const table = buildTable([buildFinal("a", "b", HOME_WIN), buildFinal("c", "d", HOME_WIN)]);
  expect(table.map(({ rank }) => rank)).toEqual([1, 1, 3, 3]);
});

test("movement is against the Sunday before the latest final", () => {
  const table = buildTable([
    buildFinal("a", "b", HOME_WIN, { date: "2025-03-02" }),
    buildFinal("c", "a", HOME_WIN, { date: "2025-03-03" }),
  ]);
  const previousRanks = Object.fromEntries(table.map((row) => [row.teamId, row.prevRank]));
  expect(previousRanks).toEqual({ a: 1, b: 2, c: null, d: null });
});

test.each([
  ["baseball", "home", [25, 50, 100]],
  ["baseball", "neutral", [40, 80, 160]],
  ["baseball", "away", [60, 120, 240]],
  ["softball", "away", [25, 50, 100]],
])("%s quadrants at site %s end at ranks %j", (sport, site, limits) => {
  const ranks = limits.flatMap((limit) => [limit, limit + 1]);
  expect(ranks.map((rank) => getQuadrant(sport, site, rank))).toEqual([1, 2, 2, 3, 3, 4]);
});
