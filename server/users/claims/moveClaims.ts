import { sql } from "kysely";

import type { PlayerMerge } from "@chalkline/core/schemas/playerAdmin";

import type { WriteTransaction } from "../../platform/database/transaction";
import { decideClaim } from "./decideClaim";

const MERGED_CLAIM_REASON = "This profile was merged with one that is already verified.";

export async function moveClaims(
  transaction: WriteTransaction,
  { keptId, duplicateId }: PlayerMerge,
): Promise<void> {
  await sql`
    insert into moved_claims (from_player_id, claim_id)
    select player_id, id from claims where player_id = ${duplicateId}
  `.execute(transaction.database);
  const claims = await transaction.database
    .updateTable("claims")
    .set({ playerId: keptId })
    .where("playerId", "in", [keptId, duplicateId])
    .returning(["id", "status"])
    .execute();
  if (!claims.some((claim) => claim.status === "approved")) return;
  for (const claim of claims.filter(({ status }) => status === "pending")) {
    await decideClaim(transaction, claim.id, "reject", MERGED_CLAIM_REASON);
  }
}

/** Undoes `moveClaims`. A claim that it rejected stays rejected, and its athlete may claim again. */
export async function restoreClaims(
  { database }: WriteTransaction,
  { keptId, duplicateId }: PlayerMerge,
): Promise<void> {
  await sql`
    with moved as (delete from moved_claims where from_player_id = ${duplicateId} returning claim_id)
    update claims set player_id = ${duplicateId}
    where player_id = ${keptId} and id in (select claim_id from moved)
  `.execute(database);
}
