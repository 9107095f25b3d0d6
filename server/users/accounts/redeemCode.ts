import { timingSafeEqual } from "node:crypto";

import type { ServerContext } from "../../platform/context";
import { runTransaction, type WriteTransaction } from "../../platform/database/transaction";
import { HttpError } from "../../platform/http/errors";
import type { Settings } from "../../platform/settings/settings";
import { hashAddress, hashCode, type CodeRecipient } from "./codeHashes";

const MAX_WRONG_ATTEMPTS = 5;

function createWrongCodeError(wrongAttempts: number): HttpError {
  const remainingCount = MAX_WRONG_ATTEMPTS - wrongAttempts;
  if (remainingCount <= 0) {
    const message = "This code is locked after too many wrong tries. Request a new code.";
    return new HttpError(400, "code_locked", message);
  }
  const tries = remainingCount === 1 ? "1 try" : `${remainingCount} tries`;
  return new HttpError(400, "wrong_code", `That code isn't right. You have ${tries} left.`);
}

/** Marks the recipient's latest code as used, or returns why `code` is refused. */
async function consumeCode(
  { database, now }: WriteTransaction,
  settings: Settings,
  recipient: CodeRecipient,
  code: string,
): Promise<HttpError | null> {
  // The row lock makes parallel guesses take turns, so each one sees the count of the last.
  const stored = await database
    .selectFrom("oneTimeCodes")
    .selectAll()
    .where("addressHash", "=", hashAddress(settings, recipient.address))
    .where("purpose", "=", recipient.purpose)
    .where("userId", "is not distinct from", recipient.userId)
    .where("status", "<>", "sending")
    .orderBy("id", "desc")
    .limit(1)
    .forUpdate()
    .executeTakeFirst();
  if (!stored || stored.status === "used" || new Date(stored.expiresAt) <= now) {
    const message = "That code has expired or was already used. Request a new code.";
    return new HttpError(400, "code_expired", message);
  }
  if (stored.wrongAttempts >= MAX_WRONG_ATTEMPTS) return createWrongCodeError(stored.wrongAttempts);

  const update = database.updateTable("oneTimeCodes").where("id", "=", stored.id);
  const guessHash = hashCode(settings, recipient, code);
  if (timingSafeEqual(Buffer.from(guessHash), Buffer.from(stored.codeHash))) {
    await update.set({ status: "used" }).execute();
    return null;
  }
  const wrongAttempts = stored.wrongAttempts + 1;
  await update.set({ wrongAttempts }).execute();
  return createWrongCodeError(wrongAttempts);
}

/**
 * Uses up `code` and runs `write` in the same transaction. Otherwise throws a 400 whose code is
 * `wrong_code`, `code_locked` or `code_expired`.
 */
export async function redeemCode<Result>(
  context: ServerContext,
  recipient: CodeRecipient,
  code: string,
  write: (transaction: WriteTransaction) => Promise<Result>,
): Promise<Result> {
  // A refusal is thrown after the commit: a rollback would forget the wrong attempt.
  const outcome = await runTransaction(context, async (transaction) => {
    const refusal = await consumeCode(transaction, context.settings, recipient, code);
    return refusal ?? (await write(transaction));
  });
  if (outcome instanceof HttpError) throw outcome;
  return outcome;
}
