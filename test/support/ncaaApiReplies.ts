/** Invented replies in the shapes that ncaa-api sends. */

const HOME_TEAM_ID = 101;
const AWAY_TEAM_ID = 202;

const TEAMS = [
  { teamId: String(HOME_TEAM_ID), isHome: true },
  { teamId: String(AWAY_TEAM_ID), isHome: false },
];

export function buildScoreboardTeam(seo, short, score = "", conferenceSeo = "") {
  return { score: String(score), names: { seo, short }, conferences: [{ conferenceSeo }] };
}

export function buildScoreboardRow({
  id = "7000001",
  start = "2026-04-24T20:00:00Z",
  homeScore,
  awayScore,
  ...overrides
} = {}) {
  return {
    gameID: id,
    url: `/game/${id}`,
    home: buildScoreboardTeam("kansas", "Kansas", homeScore),
    away: buildScoreboardTeam("baylor", "Baylor", awayScore),
    gameState: "pre",
    currentPeriod: "",
    finalMessage: "",
    startTime: "4:00 PM ET",
    startTimeEpoch: String(Math.floor(Date.parse(start) / 1000)),
    bracketId: "",
    ...overrides,
  };
}

export function buildScoreboardReply(rows) {
  return { games: rows.map((game) => ({ game })) };
}

/** `innings` holds one `[away, home]` pair an inning. */
export function buildContestReply({
  homeScore = 3,
  awayScore = 1,
  innings = [],
  ...overrides
} = {}) {
  const contest = {
    gameState: "F",
    currentPeriod: "FINAL",
    finalMessage: "",
    hasBoxscore: true,
    hasPbp: true,
    teams: [
      { isHome: true, score: homeScore },
      { isHome: false, score: awayScore },
    ],
    linescores: innings.map(([visit, home], index) => ({
      period: String(index + 1),
      home: String(home),
      visit: String(visit),
    })),
    location: null,
    stats: null,
    ...overrides,
  };
  return { contests: [contest] };
}

export function buildBoxPlayer({ batterStats, ...overrides } = {}) {
  const gameStats = {
    atBats: "3",
    runsScored: "0",
    hits: "1",
    runsBattedIn: "0",
    walks: "0",
    strikeouts: "0",
    ...batterStats,
  };
  return {
    firstName: "Sam",
    lastName: "Doe",
    number: 4,
    position: "ss",
    starter: true,
    participated: true,
    batterStats: gameStats,
    hittingSeason: { ...gameStats, doubles: "0", triples: "0", homeRuns: "0" },
    pitcherStats: null,
    fieldStats: null,
    ...overrides,
  };
}

export function buildBoxScoreReply({
  homePlayers = [buildBoxPlayer()],
  awayPlayers = [buildBoxPlayer({ firstName: "Al", lastName: "Roe" })],
  homeTeamStats = null,
} = {}) {
  return {
    teams: TEAMS,
    teamBoxscore: [
      { teamId: HOME_TEAM_ID, playerStats: homePlayers, teamStats: homeTeamStats },
      { teamId: AWAY_TEAM_ID, playerStats: awayPlayers },
    ],
  };
}

/** Each play is `{inning, half, text}`, with `score: [away, home]` where it changed the score. */
export function buildPlaysReply(plays) {
  const periods = plays.map(({ inning, half, text, score }) => ({
    periodNumber: inning,
    playbyplayStats: [
      {
        teamId: half === "top" ? AWAY_TEAM_ID : HOME_TEAM_ID,
        plays: [
          { playText: text, visitorScore: score?.[0] ?? null, homeScore: score?.[1] ?? null },
        ],
      },
    ],
  }));
  return { teams: TEAMS, periods };
}

export function buildPollReply(teamNames) {
  const data = teamNames.map((name, index) => ({ RANK: String(index + 1), TEAM: name }));
  return { title: "Media Top 25", updated: "Through Games APR. 19, 2026", data };
}

/** Each of `rows` needs a `School`. `throughDate` reads as "Apr. 19 2026". */
export function buildRpiReply(rows, throughDate) {
  const records = { Record: "9-3", Road: "2-2", Neutral: "3-1", Home: "4-0", "Non-Div I": "1-0" };
  const data = rows.map((row, index) => ({ Rank: String(index + 1), ...records, ...row }));
  return { title: "RPI", updated: `Through Games ${throughDate}`, data };
}
