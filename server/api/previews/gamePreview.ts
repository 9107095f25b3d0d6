import { comparePlayingOrder } from "@chalkline/core/games/playingOrder";
import { calculateHomeWinProbability, INITIAL_RATING } from "@chalkline/core/rankings/powerIndex";
import type { Game } from "@chalkline/core/schemas/games";
import type { GamePreview } from "@chalkline/core/schemas/teams";

import { GAME_COLUMNS } from "../../ingest/games/gameColumns";
import type { Database } from "../../platform/database/schema";
import { createNotFoundError } from "../../platform/http/errors";
import { findLatestRankings } from "../../derived/rankings/queries";
import { findTeamStanding } from "../../derived/standings/queries";
import { loadTeam } from "../teams/teamDirectory";

const MAX_MEETING_COUNT = 10;

async function findEarlierMeetings(database: Database, game: Game): Promise<Game[]> {
  const teamIds = [game.homeId, game.awayId];
  const meetings = await database
    .selectFrom("games")
    .select(GAME_COLUMNS)
    .where("homeId", "in", teamIds)
    .where("awayId", "in", teamIds)
    .where("status", "=", "final")
    .where("stage", "<>", "exhibition")
    .execute();
  return meetings
    .filter((meeting) => comparePlayingOrder(meeting, game) < 0)
    .sort(comparePlayingOrder)
    .slice(-MAX_MEETING_COUNT)
    .reverse();
}

export async function loadGamePreview(database: Database, gameId: string): Promise<GamePreview> {
  const game = await database
    .selectFrom("games")
    .select(GAME_COLUMNS)
    .where("id", "=", gameId)
    .executeTakeFirstOrThrow(() => createNotFoundError("game"));
  const scope = { sport: game.sport, season: game.season };
  const rankings = await findLatestRankings(database, scope, "power");

  async function loadSide(teamId: string): Promise<GamePreview["home"]> {
    const team = await loadTeam(database, scope, teamId);
    const rating = rankings.find((row) => row.teamId === teamId)?.rating ?? INITIAL_RATING;
    const standing = await findTeamStanding(database, scope, team);
    return { standing, rating: team.divisionOne ? rating : null };
  }
  const [home, away, meetings] = await Promise.all([
    loadSide(game.homeId),
    loadSide(game.awayId),
    findEarlierMeetings(database, game),
  ]);
  const homeWinProbability =
    home.rating === null || away.rating === null
      ? null
      : calculateHomeWinProbability(home.rating, away.rating, game.neutral);
  return { home, away, homeWinProbability, meetings };
}
