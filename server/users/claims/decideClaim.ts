import type { Claim } from "@chalkline/core/schemas/claims";

import type { WriteTransaction } from "../../platform/database/transaction";
import { createNotFoundError, HttpError } from "../../platform/http/errors";
import { queueDecisionNotices, type ClaimDecision } from "./decisionNotices";
import { lockPlayerClaims } from "../../catalog/players/playerLock";
import { selectClaims } from "./queries";

const TRANSITIONS = {
  approve: { from: "pending", to: "approved" },
  reject: { from: "pending", to: "rejected" },
  revoke: { from: "approved", to: "rejected" },
} as const;

const COMPETING_CLAIM_REASON = "Another claim to this profile was approved.";

async function storeDecision(
  transaction: WriteTransaction,
  claim: Claim & { userId: string },
  decision: ClaimDecision,
  reason: string | null,
): Promise<Claim> {
  const changes = {
    status: TRANSITIONS[decision].to,
    reason,
    updatedAt: transaction.now.toISOString(),
  };
  await transaction.database
    .updateTable("claims")
    .set(changes)
    .where("id", "=", claim.id)
    .execute();
  const decidedClaim = { ...claim, ...changes };
  await queueDecisionNotices(transaction, decidedClaim, decision);
  transaction.publish(`user:${claim.userId}`);
  if (decision !== "reject") transaction.publish("verifications");
  return decidedClaim;
}

/** Applies an admin's decision. Approving a claim rejects the other open claims to its player. */
export async function decideClaim(
  transaction: WriteTransaction,
  claimId: string,
  decision: ClaimDecision,
  reason: string | null,
): Promise<Claim> {
  const { database } = transaction;
  const { playerId } = await database
    .selectFrom("claims")
    .select("playerId")
    .where("id", "=", claimId)
    .executeTakeFirstOrThrow(() => createNotFoundError("claim"));
  await lockPlayerClaims(database, playerId);

  const openClaims = await selectClaims(database)
    .select("userId")
    .where("playerId", "=", playerId)
    .where("status", "<>", "rejected")
    .execute();
  const claim = openClaims.find(({ id }) => id === claimId);
  if (claim?.status !== TRANSITIONS[decision].from) {
    throw new HttpError(
      409,
      "claim_changed",
      `This claim isn't ${TRANSITIONS[decision].from} now, so nothing was changed.`,
    );
  }

  if (decision === "approve") {
    for (const competingClaim of openClaims.filter(({ id }) => id !== claimId)) {
      await storeDecision(transaction, competingClaim, "reject", COMPETING_CLAIM_REASON);
    }
  }
  return storeDecision(transaction, claim, decision, reason);
}
