import { CLAIM_CODE_LIFETIME_MINUTES, type ClaimRequest } from "@chalkline/core/schemas/claims";

import { redeemCode } from "../accounts/redeemCode";
import { sendCode } from "../accounts/sendCode";
import type { ServerContext } from "../../platform/context";
import type { Database } from "../../platform/database/schema";
import { runTransaction, type WriteTransaction } from "../../platform/database/transaction";
import { createNotFoundError, HttpError } from "../../platform/http/errors";
import { lockPlayerClaims } from "../../catalog/players/playerLock";
import { findUserClaim } from "./queries";
import { selectVerified } from "../../catalog/players/verification";

function createOpenClaimError(): HttpError {
  return new HttpError(
    409,
    "claim_exists",
    "You already have a claim that is pending or approved.",
  );
}

async function requireUnverifiedPlayer(database: Database, playerId: string) {
  const player = await database
    .selectFrom("players")
    .select(["name", selectVerified("players.id")])
    .where("id", "=", playerId)
    .executeTakeFirst();
  if (!player) throw createNotFoundError("player");
  if (player.verified)
    throw new HttpError(409, "player_verified", "This player is already verified.");
  return player;
}

/** Mails a code to the school address, and replaces the user's unconfirmed claim, if any. */
export async function startClaim(
  context: ServerContext,
  userId: string,
  { playerId, schoolEmail }: ClaimRequest,
): Promise<void> {
  const player = await requireUnverifiedPlayer(context.database, playerId);
  const currentClaim = await findUserClaim(context.database, userId);
  if (currentClaim?.status === "pending" || currentClaim?.status === "approved")
    throw createOpenClaimError();

  await sendCode(
    context,
    { purpose: "claim", address: schoolEmail, userId },
    {
      subject: "Confirm your school email for Chalkline",
      heading: "Claim your player profile",
      instruction: `Enter this code in Chalkline to claim the profile of ${player.name}.`,
      lifetimeMinutes: CLAIM_CODE_LIFETIME_MINUTES,
    },
  );

  await runTransaction(context, async (transaction) => {
    const values = { playerId, schoolEmail, updatedAt: transaction.now.toISOString() };
    await transaction.database
      .insertInto("claims")
      .values({ ...values, userId, status: "code_sent" })
      .onConflict((conflict) =>
        conflict
          .column("userId")
          .where("status", "<>", "rejected")
          .doUpdateSet(values)
          .where("claims.status", "=", "code_sent"),
      )
      .returning("id")
      .executeTakeFirstOrThrow(() => createOpenClaimError());
    transaction.publish(`user:${userId}`);
  });
}

/** Checks the mailed code and hands the claim to the admins. */
export async function confirmClaim(
  context: ServerContext,
  userId: string,
  claimId: string,
  code: string,
): Promise<void> {
  const claim = await findUserClaim(context.database, userId);
  if (claim?.id !== claimId) throw createNotFoundError("claim");

  const { playerId, schoolEmail } = claim;
  await redeemCode(
    context,
    { recipient: { purpose: "claim", address: schoolEmail, userId }, code },
    async (transaction) => {
      await lockPlayerClaims(transaction.database, playerId);
      await requireUnverifiedPlayer(transaction.database, playerId);
      await transaction.database
        .updateTable("claims")
        .set({ status: "pending", updatedAt: transaction.now.toISOString() })
        // The code proves this address only, so a claim edited meanwhile must not match.
        .where((builder) =>
          builder.and({ id: claimId, playerId, schoolEmail, status: "code_sent" }),
        )
        .returning("id")
        .executeTakeFirstOrThrow(
          () => new HttpError(409, "claim_changed", "This claim has changed. Please start again."),
        );
      transaction.publish(`user:${userId}`);
    },
  );
}

export async function withdrawClaim(
  transaction: WriteTransaction,
  userId: string,
  claimId: string,
): Promise<void> {
  await transaction.database
    .deleteFrom("claims")
    .where("id", "=", claimId)
    .where("userId", "=", userId)
    .where("status", "in", ["code_sent", "pending"])
    .returning("id")
    .executeTakeFirstOrThrow(() => createNotFoundError("undecided claim"));
  transaction.publish(`user:${userId}`);
}
