import dayjs from "dayjs";

import { CODE_RESEND_WAIT_SECONDS } from "@chalkline/core/accounts/accountRules";

import { acquireLocks } from "../../platform/database/locks";
import type { WriteTransaction } from "../../platform/database/transaction";
import { HttpError } from "../../platform/http/errors";
import type { CodePurpose } from "./tables";

const MAX_CODES_PER_HOUR = 5;

function formatWait(seconds: number): string {
  const [count, unit] = seconds > 60 ? [seconds / 60, "minute"] : [seconds, "second"];
  return Math.ceil(count).toLocaleString("en-US", { style: "unit", unit, unitDisplay: "long" });
}

/** Throws a 429 during the resend wait or at the hourly limit. Locks the address until commit. */
export async function enforceSendLimits(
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

/** The aliases of a mailbox share one hourly limit. Locks the mailbox until commit. */
export async function hasReachedAliasLimit(
  { database, now }: WriteTransaction,
  purpose: CodePurpose,
  mailboxHash: string,
): Promise<boolean> {
  await acquireLocks(database, [`aliases:${mailboxHash}`]);
  const recentCodes = await database
    .selectFrom("oneTimeCodes")
    .select("id")
    .where("mailboxHash", "=", mailboxHash)
    .where("purpose", "=", purpose)
    .where("createdAt", ">", dayjs(now).subtract(1, "hour").toISOString())
    .limit(MAX_CODES_PER_HOUR)
    .execute();
  return recentCodes.length === MAX_CODES_PER_HOUR;
}
