import { randomInt } from "node:crypto";

import dayjs from "dayjs";

import { CODE_LENGTH } from "@chalkline/core/accounts/accountRules";

import type { ServerContext } from "../../platform/context";
import type { Database } from "../../platform/database/schema";
import { runTransaction } from "../../platform/database/transaction";
import { HttpError } from "../../platform/http/errors";
import type { Mail } from "../../platform/mail/mailer";
import { generateBackupCode } from "./backupCodes";
import { buildCodeMail, type CodeMailContent } from "./codeMail";
import { hashAddress, hashAliasMailbox, hashCode, type CodeRecipient } from "./codeHashes";
import { enforceSendLimits, hasReachedAliasLimit } from "./sendLimits";
import type { CodePurpose } from "./tables";

const ALIAS_LIMIT_MESSAGES: Record<CodePurpose, string> = {
  sign_in:
    "That mailbox has had too many codes, so we sent one only if this address already has an account. Otherwise, try again in an hour.",
  claim: "That mailbox has had too many codes. Try again in an hour.",
};

async function hasAccount(database: Database, email: string): Promise<boolean> {
  const query = database.selectFrom("users").select("id").where("email", "=", email);
  return (await query.executeTakeFirst()) !== undefined;
}

/** If the mail server rejects `mail`, deletes the code `codeId` and throws a 503. */
async function sendCodeMail(context: ServerContext, codeId: number, mail: Mail): Promise<void> {
  try {
    await context.mailer.sendMail(mail);
  } catch (error) {
    context.logger.warn({ err: error }, "The mail server did not accept a one-time code");
    await context.database.deleteFrom("oneTimeCodes").where("id", "=", codeId).execute();
    const message = "We couldn't send the email. Check the address and try again.";
    throw new HttpError(503, "mail_unavailable", message);
  }
}

/**
 * Mails a new code, which replaces the recipient's earlier one. Throws a 429 over the limits, and
 * a 503 if the mail is rejected; then the earlier code stays valid and no limit is used up.
 */
export async function sendCode(
  context: ServerContext,
  recipient: CodeRecipient,
  content: CodeMailContent,
): Promise<void> {
  const { database, settings } = context;
  const { purpose, address, userId } = recipient;
  const isSignIn = purpose === "sign_in";
  const addressHash = hashAddress(settings, address);
  const mailboxHash = hashAliasMailbox(settings, address);
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");
  const backupCode = isSignIn ? generateBackupCode() : undefined;

  // The mail is sent after the commit, so that a slow mail server holds no database connection.
  const { id, isOverAliasLimit } = await runTransaction(context, async (transaction) => {
    await enforceSendLimits(transaction, purpose, addressHash);
    const isOverAliasLimit =
      mailboxHash !== null && (await hasReachedAliasLimit(transaction, purpose, mailboxHash));
    const { id } = await transaction.database
      .insertInto("oneTimeCodes")
      .values({
        addressHash,
        mailboxHash,
        purpose,
        userId,
        codeHash: hashCode(settings, recipient, code),
        backupCodeHash: backupCode && hashCode(settings, recipient, backupCode),
        status: "sending",
        createdAt: transaction.now.toISOString(),
        expiresAt: dayjs(transaction.now).add(content.lifetimeMinutes, "minute").toISOString(),
      })
      .returning("id")
      .executeTakeFirstOrThrow();
    return { id, isOverAliasLimit };
  });

  // Requests for other aliases must not lock an account out. The stored code and the response are
  // the same with and without an account, so that neither reveals one.
  if (!isOverAliasLimit || (isSignIn && (await hasAccount(database, address)))) {
    await sendCodeMail(context, id, buildCodeMail(address, code, content, backupCode));
  }
  await database.updateTable("oneTimeCodes").set({ status: "sent" }).where("id", "=", id).execute();
  if (isOverAliasLimit) throw new HttpError(429, "too_many_codes", ALIAS_LIMIT_MESSAGES[purpose]);
}
