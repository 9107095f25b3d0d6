import { sql } from "kysely";

import type { Database } from "./schema";

/** The `id` of a new game or player until `assignIds` replaces it. */
export const UNASSIGNED_ID = "";

/** Gives each of `records` the next id of `sequence`. */
export async function assignIds(
  database: Database,
  sequence: "game_ids" | "player_ids",
  records: { id: string }[],
): Promise<void> {
  if (records.length === 0) return;
  const { rows } = await sql<{ id: string }>`
    select nextval(${sequence})::text as id from generate_series(1, ${records.length})
  `.execute(database);
  records.forEach((record, index) => Object.assign(record, rows[index]));
}
