import { sql } from "kysely";

import type { PlayerMerge } from "@chalkline/core/schemas/playerAdmin";

import { insertMissingRows } from "../../platform/database/bulkWrites";
import type { Database } from "../../platform/database/schema";

/** The rows of `distinct_players`, under the ids that their players have after later merges. */
export const DISTINCT_PAIRS = sql`
  select
    coalesce(first_merge.kept_id, first_id) as first_id,
    coalesce(second_merge.kept_id, second_id) as second_id
  from distinct_players
  left join merged_players first_merge on first_merge.duplicate_id = first_id
  left join merged_players second_merge on second_merge.duplicate_id = second_id
`;

/** Stops the pair from being suggested or merged automatically. It is stored in both orders. */
export function markPlayersDistinct(
  database: Database,
  { keptId, duplicateId }: PlayerMerge,
): Promise<void> {
  return insertMissingRows(database, "distinctPlayers", [
    { firstId: keptId, secondId: duplicateId },
    { firstId: duplicateId, secondId: keptId },
  ]);
}
