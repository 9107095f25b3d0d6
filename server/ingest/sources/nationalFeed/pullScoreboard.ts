import { isUndefined, omitBy } from "es-toolkit";

import { getGameSeason } from "@chalkline/core/games/gameSeason";
import type { PolledGame } from "@chalkline/core/games/polling";
import type { Sport } from "@chalkline/core/games/sports";

import type { SportSeason } from "../../../catalog/seasons/seasons";
import { selectSeasonTeams } from "../../../catalog/teams/seasonTeams";
import { loadCachedTeamIndex } from "../../../catalog/teams/teamIndex";
import type { Database } from "../../../platform/database/schema";
import { runTransaction } from "../../../platform/database/transaction";
import { replaceIncompleteRows } from "../../publishedRecords/incompleteRows";
import { applyScoreboardRows } from "./applyScoreboardRows";
import { hasConferencePlayEnded } from "./calendar";
import { listPulledGames } from "./pulledGames";
import { readScoreboard, type ScoreboardGame, type SourceTeam } from "./readers/scoreboard";
import type { PullContext } from "./source";
import {
  findDivisionOneTeamId,
  storeConferenceChanges,
  storeLogoSlugs,
  type IdentifiedTeam,
} from "./sourceTeams";
import type { ScoreboardUpdate } from "./tables";

type IdentifiedGame = ScoreboardGame & { home: IdentifiedTeam; away: IdentifiedTeam };

async function identifyTeams(
  { database, changes }: PullContext,
  sport: Sport,
  games: ScoreboardGame[],
): Promise<IdentifiedGame[]> {
  const teamIndex = await loadCachedTeamIndex(database, changes);
  const addId = (team: SourceTeam) => ({
    ...team,
    id: findDivisionOneTeamId(teamIndex, sport, team),
  });
  return games.map((game) => ({ ...game, home: addId(game.home), away: addId(game.away) }));
}

async function filterDivisionOneGames(
  database: Database,
  scope: SportSeason,
  games: IdentifiedGame[],
): Promise<IdentifiedGame[]> {
  const teams = await selectSeasonTeams(database, scope).execute();
  const memberIds = new Set(teams.filter((team) => team.divisionOne).map((team) => team.id));
  return games.filter(({ home, away }) => [home.id, away.id].some((id) => id && memberIds.has(id)));
}

function buildUpdate(sport: Sport, game: IdentifiedGame): ScoreboardUpdate {
  const { sourceId, sourceOrder, date, startTime, home, away, state, labels } = game;
  const teams = { home: home.id ?? home.name, away: away.id ?? away.name };
  const update = { sourceId, sourceOrder, sport, date, startTime, ...teams, ...state, ...labels };
  // It is compared with its stored JSON, which has no undefined values.
  return omitBy(update, isUndefined) as ScoreboardUpdate;
}

async function storeIncompleteRows(
  context: PullContext,
  { sport, season, date }: SportSeason & { date: string },
  games: IdentifiedGame[],
): Promise<void> {
  const incompleteGames = games.flatMap(({ missing, ...game }) =>
    missing ? { missing, ...game } : [],
  );
  const pulledGames = await listPulledGames(context.database, incompleteGames);
  const rows = incompleteGames.map(({ sourceId, missing, home, away }) => ({
    sourceId,
    sport,
    season,
    date,
    missing,
    homeId: home.id ?? null,
    awayId: away.id ?? null,
    gameId: pulledGames.get(sourceId)?.gameId ?? null,
  }));
  // A row explains no record if it names no Division I team, or if its game was voided.
  const relevantRows = rows.filter(({ missing, gameId, homeId, awayId }) =>
    missing === "score" ? gameId : (homeId ?? awayId),
  );
  await runTransaction(context, (transaction) =>
    replaceIncompleteRows(transaction, { sport, date }, relevantRows),
  );
}

/** Stores the games, conferences and logo slugs on one scoreboard. Resolves to its games. */
export async function pullScoreboard(
  context: PullContext,
  sport: Sport,
  date: string,
): Promise<PolledGame[]> {
  const path = `/scoreboard/${sport}/d1/${date.replaceAll("-", "/")}/all-conf`;
  const listedGames = readScoreboard(await context.client.getJson(path), { sport, date });
  const readAt = context.clock.now();
  if (listedGames.length === 0) return [];

  const scope = { sport, season: getGameSeason({ date }) };
  // The source relabels a finished season's games with today's conferences and divisions.
  const isFinished = hasConferencePlayEnded(scope.season, readAt);
  let games = await identifyTeams(context, sport, listedGames);
  if (isFinished) games = await filterDivisionOneGames(context.database, scope, games);

  const matchups = games.filter((game) => game.missing !== "opponent");
  const updates = matchups.map((game) => buildUpdate(sport, game));
  await applyScoreboardRows(context, updates, readAt);
  await storeIncompleteRows(context, { ...scope, date }, games);

  const teams = matchups.flatMap((game) => [game.home, game.away]);
  await storeLogoSlugs(context.database, teams);
  if (!isFinished) await storeConferenceChanges(context, scope, teams);
  return updates.map(({ status, startTime = null }) => ({ status, date, startTime }));
}
