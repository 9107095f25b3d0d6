import { measureAccuracy } from "@chalkline/core/forecast/fit/accuracy";
import { listPregamePredictions } from "@chalkline/core/forecast/fit/fitStrength";
import { FORECAST_PARAMETERS } from "@chalkline/core/forecast/parameters";
import { calculateWinProbability } from "@chalkline/core/forecast/winProbability";
import { REGULATION_INNINGS } from "@chalkline/core/games/sports";
import { buildScorebook } from "@chalkline/core/plays/buildScorebook";
import { listTeamIds } from "@chalkline/core/seasons/gameGroups";
import { inferSeasonStructure } from "@chalkline/core/seasons/inferSeasonStructure";

import { buildReportedGame } from "./reportedGames";
import { isHoldoutGame, readRowsByGame } from "./scorebookGames";
import {
  readBaseball2025,
  readSharedCsv,
  readSoftball2025,
  readSoftball2026,
} from "./unlabelledSeasons";

const PLAY_FILES = {
  baseball: "season-2025/baseball/plays.csv.gz",
  softball: "softball-2023/plays.csv.gz",
};

function buildSeason(season, { games, league }) {
  const isMember = (teamId) => league.conferenceIds.has(teamId);
  const memberGames = games.filter(({ homeId, awayId }) => isMember(homeId) || isMember(awayId));
  return {
    season,
    teams: listTeamIds(memberGames).map((id) => ({ id, divisionOne: isMember(id) })),
    games: inferSeasonStructure(memberGames, league),
  };
}

function readImportedGames(path) {
  return readSharedCsv(path).map((row) =>
    buildReportedGame(row.date, row.away, row.home, {
      id: row.game_id,
      gameNumber: Number(row.game_number || 1),
      sourceOrder: Number(row.game_id),
      homeRuns: Number(row.home_runs),
      awayRuns: Number(row.away_runs),
      reportedNeutral: row.neutral ? row.neutral === "1" : null,
    }),
  );
}

const SEASON_READERS = {
  baseball: {
    2025: () => ({
      ...readBaseball2025(),
      games: readImportedGames("season-2025/baseball/games.csv"),
    }),
  },
  softball: {
    2023: () => ({ ...readSoftball2025(), games: readImportedGames("softball-2023/games.csv.gz") }),
    2025: readSoftball2025,
    2026: readSoftball2026,
  },
};

export function readSeasonResults(sport, season) {
  return buildSeason(season, SEASON_READERS[sport][season]());
}

/** The committed model's forecast before each game of `seasons`, which are years, oldest first. */
function predictSeasons(sport, seasons) {
  const results = seasons.map((season) => readSeasonResults(sport, season));
  return listPregamePredictions(sport, results, FORECAST_PARAMETERS[sport].strength);
}

function measureAccuracyFrom(date, predictions) {
  return measureAccuracy(predictions.filter(({ game }) => game.date >= date));
}

/** Baseball's holdout is the games whose plate appearances the scorers published. */
function createHoldoutFilter(sport) {
  if (sport === "softball") return isHoldoutGame;
  const gameIds = new Set();
  readRowsByGame("published/baseball-2025-plate-appearances.csv.gz", (gameId) => {
    gameIds.add(gameId);
    return false;
  });
  return (gameId) => gameIds.has(gameId);
}

/** Adds `events` to those of `predictions` whose games have plays and were left out of the fit. */
function readHoldoutGames(sport, predictions) {
  const rowsByGame = readRowsByGame(PLAY_FILES[sport], createHoldoutFilter(sport));
  return predictions.flatMap((prediction) => {
    const plays = rowsByGame[prediction.game.id]?.map(({ seq, inning, half, text }) => ({
      seq: Number(seq),
      inning: Number(inning),
      half,
      text,
    }));
    if (!plays) return [];
    return {
      ...prediction,
      events: buildScorebook({ ...prediction.game, sport, plays, box: [] }).events,
    };
  });
}

/** Scores the forecast before each plate appearance. */
function measureInGameAccuracy(sport, games) {
  const rules = { sport, scheduledInnings: REGULATION_INNINGS[sport] };
  const predictions = games.flatMap(({ events, probability, outcome }) =>
    events
      .filter((event) => event.result !== null && event.homeRuns !== null)
      .map(({ inning, half, homeRuns, awayRuns, runsScored, outsBefore, basesBefore }) => {
        const homeLead = homeRuns - awayRuns + (half === "top" ? runsScored : -runsScored);
        const state = { inning, half, homeLead, outs: outsBefore, bases: basesBefore };
        return { probability: calculateWinProbability(rules, probability, state), outcome };
      }),
  );
  return measureAccuracy(predictions);
}

export const MAX_CALIBRATION_ERROR = 0.03;

function measureHoldoutGames(sport, season) {
  return measureInGameAccuracy(sport, readHoldoutGames(sport, predictSeasons(sport, [season])));
}

/**
 * `maxBrierScore` is what a simple method with team strength reaches. None is known for softball's
 * plate appearances, so they have baseball's figure without team strength.
 */
export const ACCURACY_TARGETS = [
  {
    label: "Baseball before the game, 2025 from April",
    maxBrierScore: 0.217,
    measure: () => measureAccuracyFrom("2025-04-01", predictSeasons("baseball", [2025])),
  },
  {
    label: "Softball before the game, 2026",
    maxBrierScore: 0.181,
    measure: () => measureAccuracyFrom("2026-01-01", predictSeasons("softball", [2025, 2026])),
  },
  {
    label: "Baseball at each plate appearance",
    maxBrierScore: 0.135,
    measure: () => measureHoldoutGames("baseball", 2025),
  },
  {
    label: "Softball at each plate appearance",
    maxBrierScore: 0.147,
    measure: () => measureHoldoutGames("softball", 2023),
  },
];
