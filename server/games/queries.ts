import { sql } from "kysely";

import { gameSchema, type Game, type ScoreboardQuery } from "@chalkline/core/schemas/games";
import type { Sport } from "@chalkline/core/sports";

import type { Database } from "../database/schema";

/** The columns of `games` that make up a `Game`. */
export const GAME_COLUMNS = gameSchema.keyof().options;

/** Lists a date's games by `updatedAt`, optionally with the previous date's games that are still live. */
export function listScoreboardGames(
  database: Database,
  { sport, date }: ScoreboardQuery,
  includesOvernightGames: boolean,
): Promise<Game[]> {
  return database
    .selectFrom("games")
    .select(GAME_COLUMNS)
    .where("sport", "=", sport)
    .where("date", ">=", sql<string>`${date}::date - ${includesOvernightGames ? 1 : 0}::integer`)
    .where("date", "<=", date)
    .where((where) => where("date", "=", date).or("status", "=", "live"))
    .orderBy("updatedAt")
    .orderBy("id")
    .execute();
}

export async function listGameDates(database: Database, sport: Sport): Promise<string[]> {
  const rows = await database
    .selectFrom("games")
    .select("date")
    .distinct()
    .where("sport", "=", sport)
    .orderBy("date")
    .execute();
  return rows.map((row) => row.date);
}
