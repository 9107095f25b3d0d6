import { keyBy, range } from "es-toolkit";

import { addDays } from "@chalkline/core/format/dates";
import { isNationalStage, isTournamentStage } from "@chalkline/core/games/stages";
import { statedSiteSchema } from "@chalkline/core/schemas/tournament";
import { listTeamIds } from "@chalkline/core/seasons/gameGroups";
import { inferSeasonStructure } from "@chalkline/core/seasons/inferSeasonStructure";
import { placeGames } from "@chalkline/core/tournaments/placeGames";
import { presentTournament } from "@chalkline/core/tournaments/presentTournament";
import { resolveTournament } from "@chalkline/core/tournaments/resolveTournament";

import { buildReportedGame } from "./reportedGames";
import { readSharedCsv } from "./unlabelledSeasons";

/** A Friday. */
const OPENING_DATE = "2025-05-30";

/** Games marked only as postseason, `dayOffset` days into the tournament. In "a1>a4", a1 wins at home. */
export function buildResults(dayOffset, results, overrides) {
  return results.split(" ").map((result) => {
    const [homeId, awayId] = result.split(">");
    const fields = { reportedPostseason: true, homeRuns: 3 + dayOffset, ...overrides };
    return buildReportedGame(addDays(OPENING_DATE, dayOffset), awayId, homeId, fields);
  });
}

/** The six games in which team `${prefix}1` wins the regional of teams 1 to 4. */
export function buildRegional(prefix) {
  return ["1>4 2>3", "3>4 1>2", "2>3 1>2"].flatMap((results, dayOffset) =>
    buildResults(dayOffset, results.replace(/\d/g, `${prefix}$&`)),
  );
}

export function buildStatedRegional(prefix, overrides) {
  const teamIds = range(1, 5).map((seed) => `${prefix}${seed}`);
  return statedSiteSchema.parse({ stage: "regional", teamIds, seeds: [1, 2, 3, 4], ...overrides });
}

/** Runs reported `games` through the season's structure and the tournament, as a recalculation does. */
export function inferTournament(
  games,
  { sport = "baseball", conferenceIds, sites = [], openers = [] } = {},
) {
  const field = { sites, openers };
  const settledGames = inferSeasonStructure(games, {
    sport,
    field,
    conferenceIds: conferenceIds ?? new Map(listTeamIds(games).map((teamId) => [teamId, null])),
  });
  const reportedById = keyBy(games, (game) => game.id);
  const tournamentGames = settledGames
    .filter((game) => isTournamentStage(game.stage))
    .map((game) => ({ ...reportedById[game.id], ...game }));
  const resolved = resolveTournament({
    sport,
    season: 2025,
    field,
    games: tournamentGames,
    getLocationName: String,
  });
  const placements = placeGames(tournamentGames, resolved, (teamId) => conferenceIds?.get(teamId));
  const placedGames = tournamentGames.map((game) => ({ ...game, ...placements.get(game.id) }));
  return {
    ...presentTournament(resolved, placedGames),
    fieldTeamIds: resolved.fieldTeamIds,
    games: placedGames,
  };
}

const RESULT_COLUMNS = ["game_id", "date", "home", "away", "home_runs", "away_runs", "game_number"];

/** A games.csv of the 2025 baseball results, with no label but a postseason mark. */
export function buildPublishedGamesFile() {
  const lines = readSharedCsv("published/baseball-2025-results.csv.gz").map((row) => [
    ...RESULT_COLUMNS.map((name) => row[name]),
    "final",
    isNationalStage(row.stage) ? 1 : "",
  ]);
  return [[...RESULT_COLUMNS, "status", "postseason"], ...lines].join("\n");
}
