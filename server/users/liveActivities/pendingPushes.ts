import { keyBy } from "es-toolkit";

import type { Database } from "../../platform/database/schema";
import type { PinnedGame } from "./activityPush";
import type { LiveActivityRow } from "./tables";

export interface PendingPush {
  activity: LiveActivityRow;
  game: PinnedGame;
}

async function listVoidedGames(database: Database, gameIds: string[]): Promise<PinnedGame[]> {
  const rows = await database
    .selectFrom("voidedGames")
    .select(["game", "voidedAt"])
    .where("id", "in", gameIds)
    .execute();
  return rows.map(({ game, voidedAt }) => ({
    ...game,
    status: "cancelled",
    updatedAt: voidedAt,
    isVoided: true,
  }));
}

/** Lists the activities of `gameIds` that have not been sent their game's latest state. */
export async function listPendingPushes(
  database: Database,
  gameIds: string[],
): Promise<PendingPush[]> {
  const games = await database.selectFrom("games").selectAll().where("id", "in", gameIds).execute();
  const voidedGames = await listVoidedGames(database, gameIds);
  const gamesById = keyBy<PinnedGame, string>([...games, ...voidedGames], (game) => game.id);
  const activities = await database
    .selectFrom("liveActivities")
    .selectAll()
    .where("gameId", "in", gameIds)
    .execute();
  return activities.flatMap((activity) => {
    const game = gamesById[activity.gameId];
    return game && game.updatedAt !== activity.sentUpdatedAt ? { activity, game } : [];
  });
}
