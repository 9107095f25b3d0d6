import { timingSafeEqual } from "node:crypto";

import { BACKUP_CODE_LENGTH } from "@chalkline/core/accounts/accountRules";

import type { ServerContext } from "../../platform/context";
import { runTransaction, type WriteTransaction } from "../../platform/database/transaction";
import { HttpError } from "../../platform/http/errors";
import type { Settings } from "../../platform/settings/settings";
import { consumeBackupCode } from "./backupCodes";
import { hashAddress, hashCode, type CodeRecipient } from "./codeHashes";
import { hasReachedGuessLimit, recordWrongGuess, type Guesser } from "./guessLimits";

const MAX_WRONG_ATTEMPTS = 5;

interface CodeAttempt {
  recipient: CodeRecipient;
  code: string;
  /** If set, the weekly guess limits apply. */
  guesser?: Guesser;
}

function createWrongCodeError(wrongAttempts: number): HttpError {
  const remainingCount = MAX_WRONG_ATTEMPTS - wrongAttempts;
  if (remainingCount <= 0) {
    const message = "This code is locked after too many wrong tries. Request a new code.";
    return new HttpError(400, "code_locked", message);
  }
  const tries = remainingCount === 1 ? "1 try" : `${remainingCount} tries`;
  return new HttpError(400, "wrong_code", `That code isn't right. You have ${tries} left.`);
}

/** Marks the recipient's latest code as used, or returns why `code` is rejected. */
async function consumeCode(
  transaction: WriteTransaction,
  settings: Settings,
  { recipient, code, guesser }: CodeAttempt,
): Promise<HttpError | null> {
  if (guesser && (await hasReachedGuessLimit(transaction, guesser))) {
    const message = "Too many wrong codes were tried. Enter the backup code from the same email.";
    return new HttpError(400, "code_locked", message);
  }

  const { database, now } = transaction;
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
  if (guesser) await recordWrongGuess(transaction, guesser);
  return createWrongCodeError(wrongAttempts);
}

/**
 * Uses up `attempt.code` and runs `write` in the same transaction. Otherwise throws a 400 whose code is
 * `wrong_code`, `code_locked` or `code_expired`.
 */
export async function redeemCode<Result>(
  context: ServerContext,
  attempt: CodeAttempt,
  write: (transaction: WriteTransaction) => Promise<Result>,
): Promise<Result> {
  const { settings } = context;
  const { recipient, code } = attempt;
  // A rejection is thrown after the commit: a rollback would forget the wrong attempt.
  const outcome = await runTransaction(context, async (transaction) => {
    const rejection =
      code.length === BACKUP_CODE_LENGTH
        ? await consumeBackupCode(transaction, settings, recipient, code)
        : await consumeCode(transaction, settings, attempt);
    return rejection ?? (await write(transaction));
  });
  if (outcome instanceof HttpError) throw outcome;
  return outcome;
}
