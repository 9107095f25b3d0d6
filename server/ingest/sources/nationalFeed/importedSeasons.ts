import type { SportSeason } from "../../../catalog/seasons/seasons";
import type { Database } from "../../../platform/database/schema";

/** About half of a sport's season. */
export const IMPORTED_SEASON_FINAL_COUNT = 4000;

async function countUnpulledFinals(database: Database, { sport, season }: SportSeason) {
  const { count } = await database
    .selectFrom("games")
    .leftJoin("pulledGames", "gameId", "games.id")
    .select(({ fn }) => fn.countAll<number>().as("count"))
    .where((builder) => builder.and({ sport, season, status: "final" }))
    .where("gameId", "is", null)
    .executeTakeFirstOrThrow();
  return count;
}

/** Returns a check of whether most of a season came from another source. It counts each season once. */
export function createImportedSeasonCheck(database: Database) {
  const finalCounts = new Map<string, number>();
  return async function isImportedSeason(scope: SportSeason): Promise<boolean> {
    const key = `${scope.sport} ${scope.season}`;
    const finalCount = finalCounts.get(key) ?? (await countUnpulledFinals(database, scope));
    finalCounts.set(key, finalCount);
    return finalCount >= IMPORTED_SEASON_FINAL_COUNT;
  };
}
