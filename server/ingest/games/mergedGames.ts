import type { Database } from "../../platform/database/schema";
import { redirectMergedIds } from "../../platform/http/redirects";
import type { Routes } from "../../platform/http/routes";

/** Makes this scope's routes redirect the `:id` of a merged game to the game that was kept. */
export function redirectMergedGames(routes: Routes, database: Database): void {
  redirectMergedIds(routes, async (gameId) => {
    const merge = await database
      .selectFrom("mergedGames")
      .select("keptId")
      .where("removedId", "=", gameId)
      .executeTakeFirst();
    return merge?.keptId;
  });
}
