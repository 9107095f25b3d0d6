import type { PlayerMerge } from "@chalkline/core/schemas/corrections";

import type { WriteTransaction } from "../../platform/database/transaction";
import { decideClaim } from "./decideClaim";

const MERGED_CLAIM_REASON = "This profile was merged with one that is already verified.";

export async function moveClaims(
  transaction: WriteTransaction,
  { keptId, duplicateId }: PlayerMerge,
): Promise<void> {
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
