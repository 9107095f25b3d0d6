import { comparePlayingOrder, PLAYING_ORDER_FIELDS } from "@chalkline/core/games/playingOrder";
import { isCountedFinal } from "@chalkline/core/games/results";
import { getTeamSport } from "@chalkline/core/games/sports";
import { getSite } from "@chalkline/core/rankings/sites";
import type { PlayerStats, Splits } from "@chalkline/core/schemas/playerStats";
import { findDefaultSeason, findMainLine } from "@chalkline/core/stats/playerRole";
import { calculateSplits } from "@chalkline/core/stats/splits";

import type { SportSeason } from "../../catalog/seasons/seasons";
import { selectSeasonTeams } from "../../catalog/teams/seasonTeams";
import { listPlayerRanks, loadTeamTotals } from "../../derived/stats/queries";
import { loadTeamGames } from "../../derived/stats/teamGames";
import type { Database } from "../../platform/database/schema";
import { createNotFoundError } from "../../platform/http/errors";
import { findSeasons } from "./queries";

interface TeamPlayer {
  playerId: string;
  teamId: string;
}

async function loadSplits(
  database: Database,
  { sport, season }: SportSeason,
  player: TeamPlayer,
): Promise<Splits> {
  const { teamId } = player;
  const schedule = await database
    .selectFrom("games")
    .select(PLAYING_ORDER_FIELDS)
    .select(["id", "status", "stage", "homeRuns", "awayRuns"])
    .select(["neutral", "hostBatsFirst", "conferenceGame"])
    .where("season", "=", season)
    .where((builder) => builder.or({ homeId: teamId, awayId: teamId }))
    .execute();
  const finals = schedule.filter(isCountedFinal).sort(comparePlayingOrder);
  const lines = (await loadTeamGames(database, finals, player)).flatMap((game) => {
    const site = getSite(game, teamId);
    return game.lines.map((line) => ({ site, conferenceGame: game.conferenceGame, ...line }));
  });
  return calculateSplits(lines, sport);
}

async function loadRanks(database: Database, scope: SportSeason, player: TeamPlayer) {
  const teams = (await selectSeasonTeams(database, scope).clearOrderBy().execute()).filter(
    (team) => team.divisionOne,
  );
  const conferenceId = teams.find((team) => team.id === player.teamId)?.conferenceId ?? null;
  const members = teams.filter((team) => conferenceId && team.conferenceId === conferenceId);
  const ranks = await listPlayerRanks(database, scope, {
    ...player,
    nationalTeamIds: teams.map((team) => team.id),
    conferenceTeamIds: members.map((team) => team.id),
  });
  return { conferenceId, ranks };
}

export async function loadPlayerStats(
  database: Database,
  playerId: string,
  requestedSeason: number | undefined,
): Promise<PlayerStats> {
  const seasons = await findSeasons(database, playerId);
  const line = findMainLine(seasons, requestedSeason ?? findDefaultSeason(seasons));
  if (!line) throw createNotFoundError(seasons.length > 0 ? "season" : "player");

  const { season, teamId } = line;
  const scope = { sport: getTeamSport(teamId), season };
  const [{ coverage }, ranks, splits] = await Promise.all([
    loadTeamTotals(database, scope, teamId),
    loadRanks(database, scope, { playerId, teamId }),
    loadSplits(database, scope, { playerId, teamId }),
  ]);
  return { season, teamId, coverage, ...ranks, splits };
}
