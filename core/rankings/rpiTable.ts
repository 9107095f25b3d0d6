import { addDays } from "../format/dates";
import type { Sport } from "../games/sports";
import type { RpiTeam } from "../schemas/rpi";
import { getQuadrant, QUADRANTS } from "./quadrants";
import { calculateRpi, rankTeams, visitResults, type RpiRating } from "./rpi";
import { truncateSeason, type RpiSeason } from "./rpiSeason";
import { getWeekEnd } from "./weeks";

export type RpiRow = Omit<RpiTeam, "officialRank">;

const RECORD_FIELDS = { W: "wins", L: "losses", T: "ties" } as const;
const RECORD_INDEXES = { W: 0, L: 1, T: 2 } as const;

function calculateScheduleRanks(ratings: RpiRating[]): Map<string, number> {
  const rankedTeams = rankTeams(ratings, (rating) => rating.scheduleStrength);
  return new Map(rankedTeams.map(({ team, rank }) => [team.teamId, rank]));
}

/** The ranks on the Sunday before the week of the latest result, of the teams that had played. */
function calculatePreviousRanks(sport: Sport, season: RpiSeason): Map<string, number> {
  const lastDay = season.days.at(-1);
  if (!lastDay) return new Map();
  const previousSeason = truncateSeason(season, addDays(getWeekEnd(lastDay.date), -7));
  const ratings = calculateRpi(sport, previousSeason).filter(({ gameCount }) => gameCount > 0);
  return new Map(ratings.map(({ teamId, rank }) => [teamId, rank]));
}

/** One row for each team of `season`, best first. */
export function buildRpiTable(sport: Sport, season: RpiSeason): RpiRow[] {
  const ratings = calculateRpi(sport, season);
  const previousRanks = calculatePreviousRanks(sport, season);
  const scheduleRanks = calculateScheduleRanks(ratings);
  const table = ratings.map(({ teamId, rank, rpi }): RpiRow => ({
    teamId,
    rank,
    rpi,
    prevRank: previousRanks.get(teamId) ?? null,
    record: { wins: 0, losses: 0, ties: 0 },
    scheduleRank: scheduleRanks.get(teamId) ?? ratings.length,
    quadrantRecords: QUADRANTS.map(() => [0, 0, 0]),
  }));

  const rowsByTeamId = new Map(table.map((row) => [row.teamId, row]));
  const rows = season.teamIds.map((teamId) => rowsByTeamId.get(teamId));
  visitResults(season, rows, (row, opponent, site, outcome) => {
    row.record[RECORD_FIELDS[outcome]] += 1;
    const quadrantRecord = row.quadrantRecords[getQuadrant(sport, site, opponent.rank) - 1];
    if (quadrantRecord) quadrantRecord[RECORD_INDEXES[outcome]] += 1;
  });
  return table;
}
