import { randomInt } from "node:crypto";

import dayjs from "dayjs";

import { CODE_LENGTH, CODE_RESEND_WAIT_SECONDS } from "@chalkline/core/accounts/accountRules";

import type { ServerContext } from "../../platform/context";
import { acquireLocks } from "../../platform/database/locks";
import { runTransaction, type WriteTransaction } from "../../platform/database/transaction";
import { HttpError } from "../../platform/http/errors";
import { buildCodeMail, type CodeMailContent } from "./codeMail";
import { hashAddress, hashCode, type CodeRecipient } from "./codeHashes";
import type { CodePurpose } from "./tables";

const MAX_CODES_PER_HOUR = 5;

function formatWait(seconds: number): string {
  const [count, unit] = seconds > 60 ? [seconds / 60, "minute"] : [seconds, "second"];
  return Math.ceil(count).toLocaleString("en-US", { style: "unit", unit, unitDisplay: "long" });
}

/** Throws a 429 during the resend wait or at the hourly limit. Locks the address until commit. */
async function enforceSendLimits(
  { database, now }: WriteTransaction,
  purpose: CodePurpose,
  addressHash: string,
): Promise<void> {
  await acquireLocks(database, [`codes:${addressHash}`]);
  const windowStart = dayjs(now).subtract(1, "hour");
  const recentCodes = await database
    .selectFrom("oneTimeCodes")
    .select(["status", "createdAt"])
    .where("addressHash", "=", addressHash)
    .where("purpose", "=", purpose)
    .where("createdAt", ">", windowStart.toISOString())
    .orderBy("id", "desc")
    .execute();

  const oldestCountedCode = recentCodes[MAX_CODES_PER_HOUR - 1];
  if (oldestCountedCode) {
    const wait = formatWait(dayjs(oldestCountedCode.createdAt).diff(windowStart, "second", true));
    const message = `We've sent too many codes to that address. Try again in ${wait}.`;
    throw new HttpError(429, "too_many_codes", message);
  }

  const [latestCode] = recentCodes;
  if (!latestCode || latestCode.status === "used") return;
  const waitSeconds =
    CODE_RESEND_WAIT_SECONDS - dayjs(now).diff(latestCode.createdAt, "second", true);
  if (waitSeconds > 0) {
    const message = `We just sent a code. You can ask for another in ${formatWait(waitSeconds)}.`;
    throw new HttpError(429, "resend_too_soon", message);
  }
}

/**
 * Mails a new code, which replaces the recipient's earlier one. Throws a 429 over the limits, and
 * a 503 if the mail server refuses; then the earlier code stays valid and no limit is used up.
 */
export async function sendCode(
  context: ServerContext,
  recipient: CodeRecipient,
  content: CodeMailContent,
): Promise<void> {
  const { purpose, address, userId } = recipient;
  const addressHash = hashAddress(context.settings, address);
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");

  // The mail is sent after the commit, so that a slow mail server holds no database connection.
  const { id } = await runTransaction(context, async (transaction) => {
    await enforceSendLimits(transaction, purpose, addressHash);
    return transaction.database
      .insertInto("oneTimeCodes")
      .values({
        addressHash,
        purpose,
        userId,
        codeHash: hashCode(context.settings, recipient, code),
        status: "sending",
        createdAt: transaction.now.toISOString(),
        expiresAt: dayjs(transaction.now).add(content.lifetimeMinutes, "minute").toISOString(),
      })
      .returning("id")
      .executeTakeFirstOrThrow();
  });

  const { database, mailer, logger } = context;
  try {
    await mailer.sendMail(buildCodeMail(address, code, content));
  } catch (error) {
    logger.warn({ err: error }, "The mail server did not accept a one-time code");
    await database.deleteFrom("oneTimeCodes").where("id", "=", id).execute();
    const message = "We couldn't send the email. Check the address and try again.";
    throw new HttpError(503, "mail_unavailable", message);
  }
  await database.updateTable("oneTimeCodes").set({ status: "sent" }).where("id", "=", id).execute();
}
