import { compareText } from "../format/compareText";
import type { Outcome } from "../games/results";
import type { Sport } from "../games/sports";
import type { RpiSeason } from "./rpiSeason";
import type { Site } from "./sites";

const OWN_WEIGHT = 0.25;
const OPPONENT_WEIGHT = 0.5;
const SECOND_OPPONENT_WEIGHT = 0.25;

const UNWEIGHTED = { win: 1, loss: 1 };

/** What a result counts for in the team's own percentage. The other two terms are unweighted. */
const SITE_WEIGHTS: Record<Sport, Record<Site, typeof UNWEIGHTED>> = {
  baseball: { home: { win: 0.7, loss: 1.3 }, neutral: UNWEIGHTED, away: { win: 1.3, loss: 0.7 } },
  softball: { home: UNWEIGHTED, neutral: UNWEIGHTED, away: UNWEIGHTED },
};

const WIN_SHARES: Record<Outcome, number> = { W: 1, T: 0.5, L: 0 };
const OPPOSITE_OUTCOMES: Record<Outcome, Outcome> = { W: "L", T: "T", L: "W" };

/** Values closer than this are equal, apart from the order in which their terms were summed. */
const TIE_TOLERANCE = 1e-12;

/** A tie adds 0.5 to `winCount`. */
interface Tally {
  gameCount: number;
  winCount: number;
}

interface TeamTally extends Tally {
  teamId: string;
  weightedWinCount: number;
  weightedLossCount: number;
  byOpponent: Map<TeamTally, Tally>;
}

export interface RpiRating {
  teamId: string;
  rank: number;
  rpi: number;
  /** The two opponents' terms of `rpi`. */
  scheduleStrength: number;
  gameCount: number;
}

/** Calls `visit` twice for each result, once from each side. `teams` parallels `season.teamIds`. */
export function visitResults<Team>(
  season: RpiSeason,
  teams: (Team | undefined)[],
  visit: (team: Team, opponent: Team, site: Site, outcome: Outcome) => void,
): void {
  for (const { results } of season.days) {
    for (const [hostIndex, visitorIndex, hostOutcome, isNeutral] of results) {
      const host = teams[hostIndex];
      const visitor = teams[visitorIndex];
      if (!host || !visitor) throw new RangeError(`No team at ${hostIndex} or ${visitorIndex}`);
      visit(host, visitor, isNeutral ? "neutral" : "home", hostOutcome);
      visit(visitor, host, isNeutral ? "neutral" : "away", OPPOSITE_OUTCOMES[hostOutcome]);
    }
  }
}

function tallyResults(sport: Sport, season: RpiSeason): TeamTally[] {
  const siteWeights = SITE_WEIGHTS[sport];
  const teams = season.teamIds.map((teamId): TeamTally => ({
    teamId,
    gameCount: 0,
    winCount: 0,
    weightedWinCount: 0,
    weightedLossCount: 0,
    byOpponent: new Map(),
  }));
  visitResults(season, teams, (team, opponent, site, outcome) => {
    const winShare = WIN_SHARES[outcome];
    const weights = siteWeights[site];
    team.gameCount += 1;
    team.winCount += winShare;
    team.weightedWinCount += winShare * weights.win;
    team.weightedLossCount += (1 - winShare) * weights.loss;

    const meetings = team.byOpponent.get(opponent);
    if (meetings) {
      meetings.gameCount += 1;
      meetings.winCount += winShare;
    } else {
      team.byOpponent.set(opponent, { gameCount: 1, winCount: winShare });
    }
  });
  return teams;
}

/** Averages per game played. An opponent whose value is `null` is left out. */
function averageOverOpponents(
  team: TeamTally,
  getValue: (opponent: TeamTally, meetings: Tally) => number | null,
): number | null {
  let sum = 0;
  let gameCount = 0;
  team.byOpponent.forEach((meetings, opponent) => {
    const value = getValue(opponent, meetings);
    if (value === null) return;
    sum += value * meetings.gameCount;
    gameCount += meetings.gameCount;
  });
  return gameCount > 0 ? sum / gameCount : null;
}

/** The percentage of `opponent` outside `meetings`, which are tallied from the other side. */
function calculatePercentageWithout(opponent: Tally, meetings: Tally): number | null {
  const gameCount = opponent.gameCount - meetings.gameCount;
  const winCount = opponent.winCount - (meetings.gameCount - meetings.winCount);
  return gameCount > 0 ? winCount / gameCount : null;
}

/** Sorts `teams` by descending value, each with its rank. Equal values share a rank. */
export function rankTeams<Team extends { teamId: string }>(
  teams: Team[],
  getValue: (team: Team) => number,
): { team: Team; rank: number }[] {
  function compareValues(first: Team, second: Team): number {
    const difference = getValue(second) - getValue(first);
    return Math.abs(difference) < TIE_TOLERANCE ? 0 : difference;
  }
  const sortedTeams = [...teams].sort(
    (first, second) => compareValues(first, second) || compareText(first.teamId, second.teamId),
  );
  let rank = 0;
  return sortedTeams.map((team, index) => {
    const previousTeam = sortedTeams[index - 1];
    if (!previousTeam || compareValues(previousTeam, team) !== 0) rank = index + 1;
    return { team, rank };
  });
}

/** Rates every team of `season`, best first. A term without games counts as 0. */
export function calculateRpi(sport: Sport, season: RpiSeason): RpiRating[] {
  const teams = tallyResults(sport, season);
  const opponentPercentages = new Map(
    teams.map((team) => [team, averageOverOpponents(team, calculatePercentageWithout)]),
  );
  const getOpponentPercentage = (team: TeamTally) => opponentPercentages.get(team) ?? null;

  const ratings = teams.map((team) => {
    const { teamId, gameCount, weightedWinCount, weightedLossCount } = team;
    const percentage =
      gameCount > 0 ? weightedWinCount / (weightedWinCount + weightedLossCount) : 0;
    const scheduleStrength =
      OPPONENT_WEIGHT * (getOpponentPercentage(team) ?? 0) +
      SECOND_OPPONENT_WEIGHT * (averageOverOpponents(team, getOpponentPercentage) ?? 0);
    return { teamId, gameCount, scheduleStrength, rpi: OWN_WEIGHT * percentage + scheduleStrength };
  });
  return rankTeams(ratings, (rating) => rating.rpi).map(({ team, rank }) => ({ rank, ...team }));
}
