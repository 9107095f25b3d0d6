import type { AdminGame } from "@chalkline/core/schemas/corrections";
import type { GameCorrection } from "@chalkline/core/schemas/feed";
import type { Game } from "@chalkline/core/schemas/games";
import type { Sport } from "@chalkline/core/games/sports";

import type { Database } from "../../platform/database/schema";
import type { WriteTransaction } from "../../platform/database/transaction";
import { createNotFoundError } from "../../platform/http/errors";
import { GAME_COLUMNS } from "../games/gameColumns";

export function listHeldGames(database: Database, sport: Sport): Promise<Game[]> {
  return database
    .selectFrom("games")
    .innerJoin("gameCorrections", "gameId", "games.id")
    .select(GAME_COLUMNS)
    .where("sport", "=", sport)
    .orderBy("correctedAt", "desc")
    .execute();
}

export async function loadAdminGame(database: Database, gameId: string): Promise<AdminGame> {
  const { heldFields, ...game } = await database
    .selectFrom("games")
    .leftJoin("gameCorrections", "gameId", "games.id")
    .select(GAME_COLUMNS)
    .select("fields as heldFields")
    .where("id", "=", gameId)
    .executeTakeFirstOrThrow(() => createNotFoundError("game"));
  const history = await database
    .selectFrom("correctionHistory as history")
    .leftJoin("users", "users.id", "userId")
    .select(["history.id", "fields", "email as adminEmail", "history.createdAt"])
    .where("gameId", "=", gameId)
    .orderBy("history.id", "desc")
    .execute();
  return { game, heldFields, history };
}

/** Adds a correction to the game's history, or a release if `fields` is null. */
export async function recordCorrection(
  { database, now }: WriteTransaction,
  gameId: string,
  fields: GameCorrection | null,
  userId: string,
): Promise<void> {
  const createdAt = now.toISOString();
  await database
    .insertInto("correctionHistory")
    .values({ gameId, fields: fields && JSON.stringify(fields), userId, createdAt })
    .execute();
}
