import type { Database } from "../../platform/database/schema";
import { redirectMergedIds } from "../../platform/http/redirects";
import type { Routes } from "../../platform/http/routes";

/** The id of the game that `gameId` was merged into, if it was. */
export async function findKeptGameId(
  database: Database,
  gameId: string,
): Promise<string | undefined> {
  const merge = await database
    .selectFrom("mergedGames")
    .select("keptId")
    .where("removedId", "=", gameId)
    .executeTakeFirst();
  return merge?.keptId;
}

/** Makes this scope's routes redirect the `:id` of a merged game to the game that was kept. */
export function redirectMergedGames(routes: Routes, database: Database): void {
  redirectMergedIds(routes, (gameId) => findKeptGameId(database, gameId));
}
