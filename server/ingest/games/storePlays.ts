import { isEqual } from "es-toolkit";
import { sql } from "kysely";

import { mergePlays } from "@chalkline/core/games/updates/mergeDetails";
import { swapRuns } from "@chalkline/core/games/updates/swapSides";

import { upsertRows } from "../../platform/database/bulkWrites";
import type { Database } from "../../platform/database/schema";
import type { DetailUpdate } from "./detailDigests";

/** Stores the plays of `detailUpdates`. Returns the ids of the games whose plays changed. */
export async function storePlays(
  database: Database,
  detailUpdates: DetailUpdate[],
): Promise<Set<string>> {
  const updates = detailUpdates.filter(({ repeatsPlays }) => !repeatsPlays);
  if (updates.length === 0) return new Set();

  const storedRows = await database
    .selectFrom("gamePlays")
    .selectAll()
    .where("gameId", "=", sql<string>`any(${updates.map(({ game }) => game.id)})`)
    .execute();
  const storedPlaysByGameId = new Map(storedRows.map((row) => [row.gameId, row.plays]));

  const playsByGameId = new Map(storedPlaysByGameId);
  for (const { game, update, precedence, swapsSides } of updates) {
    const storedPlays = playsByGameId.get(game.id) ?? [];
    const plays = swapsSides ? storedPlays.map(swapRuns) : storedPlays;
    playsByGameId.set(game.id, update.plays ? mergePlays(plays, update.plays, precedence) : plays);
  }

  const changedRows = [...playsByGameId]
    .filter(([gameId, plays]) => !isEqual(plays, storedPlaysByGameId.get(gameId) ?? []))
    .map(([gameId, plays]) => ({ gameId, plays }));
  await upsertRows(database, "gamePlays", ["gameId"], changedRows);
  return new Set(changedRows.map((row) => row.gameId));
}
