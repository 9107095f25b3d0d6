import { comparePlayingOrder } from "@chalkline/core/games/playingOrder";
import type { Game } from "@chalkline/core/schemas/games";
import type { GamePreview } from "@chalkline/core/schemas/preview";
import { hasTeam } from "@chalkline/core/seasons/gameGroups";

import { loadPregameProbability } from "../../derived/forecast/pregameProbability";
import { GAME_COLUMNS } from "../../ingest/games/gameColumns";
import type { Database } from "../../platform/database/schema";
import { createNotFoundError } from "../../platform/http/errors";
import { loadPreviewSide } from "./previewSide";

const MAX_MEETING_COUNT = 10;

/** Either team's finals of the season and their meetings of any, before `game` in playing order. */
async function listEarlierFinals(database: Database, game: Game): Promise<Game[]> {
  const teamIds = [game.homeId, game.awayId];
  const finals = await database
    .selectFrom("games")
    .select(GAME_COLUMNS)
    .where((where) => {
      const sides = [where("homeId", "in", teamIds), where("awayId", "in", teamIds)];
      return where.or([where.or(sides).and("season", "=", game.season), where.and(sides)]);
    })
    .where("status", "=", "final")
    .where("stage", "<>", "exhibition")
    .execute();
  return finals.filter((final) => comparePlayingOrder(final, game) < 0).sort(comparePlayingOrder);
}

export async function loadGamePreview(database: Database, gameId: string): Promise<GamePreview> {
  const game = await database
    .selectFrom("games")
    .select(GAME_COLUMNS)
    .where("id", "=", gameId)
    .executeTakeFirstOrThrow(() => createNotFoundError("game"));
  const finals = await listEarlierFinals(database, game);
  const [home, away, homeWinProbability] = await Promise.all([
    loadPreviewSide(database, game, "home", finals),
    loadPreviewSide(database, game, "away", finals),
    loadPregameProbability(database, game),
  ]);
  const meetings = finals
    .filter((final) => hasTeam(final, game.homeId) && hasTeam(final, game.awayId))
    .slice(-MAX_MEETING_COUNT)
    .reverse();
  return { home, away, homeWinProbability, series: game.series, meetings };
}
