import { compareText } from "../format/compareText";
import { comparePlayingOrder } from "../games/playingOrder";
import {
  addOutcome,
  calculateWinPercentage,
  EMPTY_RECORD,
  listTeamResults,
  type FinalGame,
} from "../games/results";
import type { TeamRecord } from "../schemas/teams";
import { getWeekEnd, getWeekNumber } from "./weeks";

export const INITIAL_RATING = 1500;
const HOME_ADVANTAGE = 25;
const K_FACTOR = 20;

interface PowerRanking {
  week: number;
  /** The Sunday that ends the week. */
  date: string;
  teamId: string;
  rank: number;
  prevRank: number | null;
  rating: number;
}

interface RatedTeam {
  id: string;
  rating: number;
  record: TeamRecord;
  rank: number | null;
}

/** The home side's expected result, from 0 to 1. The visitor's is 1 minus this. */
function calculateHomeWinProbability(
  homeRating: number,
  awayRating: number,
  isNeutral: boolean,
): number {
  const advantage = isNeutral ? 0 : HOME_ADVANTAGE;
  return 1 / (1 + 10 ** ((awayRating - homeRating - advantage) / 400));
}

function applyFinal(teams: Map<string, RatedTeam>, game: FinalGame): void {
  for (const { teamId, outcome } of listTeamResults(game)) {
    const team = teams.get(teamId);
    if (team) team.record = addOutcome(team.record, outcome);
  }

  const home = teams.get(game.homeId);
  const away = teams.get(game.awayId);
  if (!home || !away) return;
  const margin = game.homeRuns - game.awayRuns;
  const expectedResult = calculateHomeWinProbability(home.rating, away.rating, game.neutral);
  const actualResult = margin > 0 ? 1 : 0;
  // A tie moves nothing, because ln(0 + 1) is 0.
  const change = K_FACTOR * Math.log(Math.abs(margin) + 1) * (actualResult - expectedResult);
  home.rating += change;
  away.rating -= change;
}

function compareRatedTeams(first: RatedTeam, second: RatedTeam): number {
  return (
    second.rating - first.rating ||
    calculateWinPercentage(second.record) - calculateWinPercentage(first.record) ||
    compareText(first.id, second.id)
  );
}

/** Both the weeks and their games are in playing order. */
function groupByWeekEnd(finals: FinalGame[]): Map<string, FinalGame[]> {
  const weeks = new Map<string, FinalGame[]>();
  let weekEnd = "";
  let weekGames: FinalGame[] = [];
  for (const game of [...finals].sort(comparePlayingOrder)) {
    if (game.date > weekEnd) {
      weekEnd = getWeekEnd(game.date);
      weekGames = [];
      weeks.set(weekEnd, weekGames);
    }
    weekGames.push(game);
  }
  return weeks;
}

/**
 * Replays a season's `finals`, given in any order, and ranks `ratedTeamIds` at the end of each
 * week with finals. A game against any other team counts only in the record that breaks ties.
 */
export function calculatePowerRankings(
  finals: FinalGame[],
  ratedTeamIds: string[],
): PowerRanking[] {
  const teams = new Map<string, RatedTeam>();
  for (const id of ratedTeamIds) {
    teams.set(id, { id, rating: INITIAL_RATING, record: EMPTY_RECORD, rank: null });
  }

  const rankings: PowerRanking[] = [];
  for (const [date, games] of groupByWeekEnd(finals)) {
    const week = getWeekNumber(date, rankings[0]?.date ?? date);
    for (const game of games) applyFinal(teams, game);
    for (const [index, team] of [...teams.values()].sort(compareRatedTeams).entries()) {
      const { id: teamId, rating, rank: prevRank } = team;
      team.rank = index + 1;
      rankings.push({ week, date, teamId, rank: team.rank, prevRank, rating });
    }
  }
  return rankings;
}
