import { sql } from "kysely";

import type { IndexedGame } from "@chalkline/core/games/updates/gameIndex";
import type { ResolvedUpdate } from "@chalkline/core/games/updates/trackedGame";

import type { Database } from "../../platform/database/schema";
import { readGameFields } from "./gameRows";

/** Loads every voided game that `updates` may describe. */
export async function loadVoidedGames(
  database: Database,
  updates: ResolvedUpdate[],
): Promise<IndexedGame[]> {
  const dates = updates.map((update) => update.date);
  const sourceIds = updates.flatMap((update) => update.sourceId ?? []);
  const rows = await database
    .selectFrom("voidedGames")
    .select(["id", "homeId", "awayId", "game", "state", "sourceLinks"])
    .where(sql<boolean>`date = any(${dates}::date[]) or source_ids && ${sourceIds}::text[]`)
    .execute();
  return rows.map(({ game, homeId, awayId, ...row }) => ({
    ...row,
    fields: readGameFields({ ...game, homeId, awayId }),
    overrides: null,
  }));
}
