import type { Sport } from "@chalkline/core/games/sports";
import type { AdminGame } from "@chalkline/core/schemas/adminGames";
import type { Game } from "@chalkline/core/schemas/games";

import type { Database } from "../../platform/database/schema";
import { createNotFoundError } from "../../platform/http/errors";
import { GAME_COLUMNS } from "../games/gameColumns";
import { listGameHistory } from "./gameHistory";

export function listOverriddenGames(database: Database, sport: Sport): Promise<Game[]> {
  return database
    .selectFrom("games")
    .innerJoin("gameCorrections", "gameId", "games.id")
    .select(GAME_COLUMNS)
    .where("sport", "=", sport)
    .orderBy("correctedAt", "desc")
    .execute();
}

export async function listVoidedGames(database: Database, sport: Sport): Promise<Game[]> {
  const rows = await database
    .selectFrom("voidedGames")
    .select(["game", "homeId", "awayId"])
    .where("sport", "=", sport)
    .orderBy("voidedAt", "desc")
    .orderBy("date", "desc")
    .execute();
  return rows.map(({ game, ...teamIds }) => ({ ...game, ...teamIds }));
}

async function findStoredGame(database: Database, gameId: string) {
  const row = await database
    .selectFrom("games")
    .leftJoin("gameCorrections", "gameId", "games.id")
    .select([...GAME_COLUMNS, "fields"])
    .where("id", "=", gameId)
    .executeTakeFirst();
  if (!row) return undefined;
  const { fields, ...game } = row;
  return { game, heldFields: fields, voidedAt: null };
}

async function loadVoidedGame(database: Database, gameId: string) {
  const { game, voidedAt, ...teamIds } = await database
    .selectFrom("voidedGames")
    .select(["game", "voidedAt", "homeId", "awayId"])
    .where("id", "=", gameId)
    .executeTakeFirstOrThrow(() => createNotFoundError("game"));
  return { game: { ...game, ...teamIds }, heldFields: null, voidedAt };
}

export async function loadAdminGame(database: Database, gameId: string): Promise<AdminGame> {
  const game = (await findStoredGame(database, gameId)) ?? (await loadVoidedGame(database, gameId));
  return { ...game, history: await listGameHistory(database, gameId) };
}
