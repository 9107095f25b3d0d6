import { sql, type AliasedRawBuilder } from "kysely";

/** Selects `verified`: whether the player whose id is in `playerIdColumn` has an approved claim. */
export function selectVerified(playerIdColumn: string): AliasedRawBuilder<boolean, "verified"> {
  return sql<boolean>`exists (
    select from claims approved
    where approved.player_id = ${sql.ref(playerIdColumn)} and approved.status = 'approved'
  )`.as("verified");
}
