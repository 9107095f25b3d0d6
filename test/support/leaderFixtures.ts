import { LEADER_STATS } from "@chalkline/core/leaders/leaderStats";
import { calculateSeasonLines } from "@chalkline/core/stats/seasonStats";
import { calculateSplits } from "@chalkline/core/stats/splits";
import { calculateCoverage, calculateTeamTotals } from "@chalkline/core/stats/teamSeason";

import { buildPlayer, CURRENT_SEASON } from "./seasonFixtures";

const FULL_COVERAGE = { teamCount: 2, unrankedTeamCount: 0, stopDate: null };
const SCOPE = {
  season: CURRENT_SEASON,
  coverage: { batting: FULL_COVERAGE, pitching: FULL_COVERAGE },
};

export function buildLeader(overrides = {}) {
  return {
    rank: 1,
    playerId: "player-1",
    name: "Al Pérez",
    teamId: "baseball-lsu",
    value: 12,
    isPartial: false,
    figures: {},
    partialKeys: [],
    ...overrides,
  };
}

/** `GET /leaders` */
export function buildLeaderList(stat, leaders) {
  return { ...SCOPE, stat, leaders, moreTiedCount: 0 };
}

/** `GET /leaders/summary`. A stat that is not in `leadersByStat` has no leaders. */
export function buildLeaderSummary(leadersByStat = { "batting.HR": [buildLeader()] }) {
  const boards = LEADER_STATS.map((stat) => ({
    stat,
    leaders: leadersByStat[stat] ?? [],
    moreTiedCount: 0,
  }));
  return { ...SCOPE, boards };
}

/** A home win in which each of `statsList` is a batting line. */
function buildTeamGame(statsList) {
  const lines = statsList.map((stats) => ({ type: "bat", site: "home", stats, rispStats: null }));
  return { date: `${CURRENT_SEASON}-03-01`, outcome: "W", isBoxPartial: false, lines };
}

/** `GET /teams/:id/stats` after one game with the batting lines of `statsByName`. */
export function buildTeamStats(statsByName) {
  const game = buildTeamGame(Object.values(statsByName));
  return {
    season: CURRENT_SEASON,
    players: Object.keys(statsByName).map((name, index) => ({
      ...buildPlayer({ id: `player-${index + 1}`, name }),
      ...calculateSeasonLines([game.lines[index]], "baseball"),
    })),
    totals: calculateTeamTotals([game], "baseball"),
    coverage: calculateCoverage([game]),
  };
}

/** `GET /players/:id/stats` for an LSU batter who went 1 for 3 at home. */
export function buildPlayerStats(overrides = {}) {
  const game = buildTeamGame([{ AB: 3, H: 1 }]);
  return {
    season: CURRENT_SEASON,
    teamId: "baseball-lsu",
    conferenceId: "baseball-sec",
    coverage: calculateCoverage([game]),
    ranks: [],
    splits: calculateSplits(game.lines, "baseball"),
    ...overrides,
  };
}
