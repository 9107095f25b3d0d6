import { calculateSeasonLines } from "@chalkline/core/stats/seasonStats";

export const CURRENT_SEASON = new Date().getFullYear();

/** A row of `GET /standings`: 10-2 overall and 5-1 in the SEC. */
export function buildStanding(slug, overrides = {}) {
  return {
    teamId: `baseball-${slug}`,
    season: CURRENT_SEASON,
    conferenceId: "baseball-sec",
    wins: 10,
    losses: 2,
    ties: 0,
    confWins: 5,
    confLosses: 1,
    confTies: 0,
    confPct: 5 / 6,
    streak: "W3",
    ...overrides,
  };
}

export function buildPlayer(overrides = {}) {
  return {
    id: "player-1",
    teamId: "baseball-lsu",
    name: "Al Pérez",
    number: "4",
    position: "SS",
    classYear: "Jr.",
    verified: false,
    ...overrides,
  };
}

function buildAppearance({ batting, pitching, decision }) {
  const line = batting ? { type: "bat", stats: batting } : { type: "pitch", stats: pitching };
  return { ...line, decision, starter: true, isDecisionKnown: true };
}

/** `GET /players/:id` for a player with one game, a 5–2 win over Texas, in each season of `lines`. */
export function buildPlayerDetail(player, lines) {
  const gameLog = lines.map(({ season = CURRENT_SEASON, ...line }) => ({
    gameId: `game-${season}`,
    season,
    date: `${season}-03-01`,
    gameNumber: 1,
    status: "final",
    side: "home",
    neutral: false,
    hostBatsFirst: false,
    teamId: player.teamId,
    opponentId: "baseball-texas",
    teamRuns: 5,
    opponentRuns: 2,
    batting: null,
    pitching: null,
    fielding: null,
    decision: null,
    ...line,
  }));
  const seasons = gameLog.map((entry) => ({
    playerId: player.id,
    season: entry.season,
    teamId: player.teamId,
    ...calculateSeasonLines([buildAppearance(entry)], "baseball"),
  }));
  return { player, seasons, gameLog };
}
