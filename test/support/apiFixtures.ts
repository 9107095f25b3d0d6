import { getLocalDate } from "@chalkline/core/format/dates";

/** A team of `GET /teams`. */
export function buildTeam(slug, name, overrides = {}) {
  const sport = overrides.sport ?? "baseball";
  return {
    id: `${sport}-${slug}`,
    sport,
    name,
    short: name,
    abbreviation: name.slice(0, 3).toUpperCase(),
    nickname: null,
    conferenceId: `${sport}-sec`,
    logoUrl: null,
    primaryColor: "#461D7C",
    secondaryColor: "#FDD023",
    divisionOne: true,
    record: { wins: 10, losses: 2, ties: 0 },
    pollRank: null,
    powerRank: null,
    ...overrides,
  };
}

/** `GET /teams`: LSU (ranked 2) and Texas of the SEC, Clemson and Duke of the ACC. */
export function buildTeamDirectory(sport = "baseball") {
  const season = new Date().getFullYear();
  return {
    season,
    seasons: [season],
    conferences: [
      { id: `${sport}-acc`, sport, name: "ACC" },
      { id: `${sport}-sec`, sport, name: "SEC" },
    ],
    teams: [
      buildTeam("lsu", "LSU", { sport, pollRank: 2 }),
      buildTeam("texas", "Texas", { sport }),
      buildTeam("clemson", "Clemson", { sport, conferenceId: `${sport}-acc` }),
      buildTeam("duke", "Duke", { sport, conferenceId: `${sport}-acc` }),
    ],
  };
}

/** A game of `GET /games`: today, LSU 1 at Texas 2, live in the top of the 5th. */
export function buildGame(overrides = {}) {
  const now = new Date();
  return {
    id: "game-1",
    sport: "baseball",
    season: now.getFullYear(),
    date: getLocalDate(now),
    startTime: null,
    gameNumber: 1,
    homeId: "baseball-texas",
    awayId: "baseball-lsu",
    status: "live",
    statusNote: null,
    homeRuns: 2,
    awayRuns: 1,
    inning: 5,
    half: "top",
    balls: 1,
    strikes: 2,
    outs: 2,
    bases: [false, true, false],
    scheduledInnings: 9,
    network: null,
    stage: "regular",
    neutral: false,
    conferenceGame: null,
    postseason: false,
    hostBatsFirst: false,
    bracketNodeId: null,
    stakes: null,
    dayOrder: 1,
    series: null,
    pregame: null,
    updatedAt: now.toISOString(),
    // A scheduled game that has a score is a suspended one.
    ...(overrides.status === "scheduled" && { homeRuns: null, awayRuns: null }),
    ...overrides,
  };
}

/** `GET /games/:id` for `game`, with no box score, plays or recap unless `overrides` has them. */
export function buildGameDetail(game = buildGame(), overrides = {}) {
  return {
    game: { venue: null, batter: null, pitcher: null, lineScore: null, ...game },
    box: [],
    fielding: [],
    plays: [],
    live: null,
    pregameHomeWinProbability: null,
    recap: null,
    isBoxPartial: false,
    scoreCorrectedAt: null,
    ...overrides,
  };
}
