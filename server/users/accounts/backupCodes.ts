import { randomInt } from "node:crypto";

import dayjs from "dayjs";

import {
  BACKUP_CODE_LENGTH,
  BACKUP_CODE_LIFETIME_MINUTES,
} from "@chalkline/core/accounts/accountRules";

import type { WriteTransaction } from "../../platform/database/transaction";
import { HttpError } from "../../platform/http/errors";
import type { Settings } from "../../platform/settings/settings";
import { hashAddress, hashCode, type CodeRecipient } from "./codeHashes";

/** No vowels, so that a code spells no word, and no digits, which autofill would offer. */
const ALPHABET = "BCDFGHJKLMNPQRSTVWXZ";

export function generateBackupCode(): string {
  const pickLetter = () => ALPHABET.charAt(randomInt(ALPHABET.length));
  return Array.from({ length: BACKUP_CODE_LENGTH }, pickLetter).join("");
}

/** Backup codes created at or before the returned time have expired. */
export function getBackupCodeCutoff(now: Date): string {
  return dayjs(now).subtract(BACKUP_CODE_LIFETIME_MINUTES, "minute").toISOString();
}

/**
 * Marks the mail that holds `backupCode` as used, or returns the rejection. A backup code is too
 * long to guess, so wrong attempts do not lock it and a later mail does not replace it.
 */
export async function consumeBackupCode(
  { database, now }: WriteTransaction,
  settings: Settings,
  recipient: CodeRecipient,
  backupCode: string,
): Promise<HttpError | null> {
  const { numUpdatedRows } = await database
    .updateTable("oneTimeCodes")
    .set({ status: "used" })
    .where("addressHash", "=", hashAddress(settings, recipient.address))
    .where("backupCodeHash", "=", hashCode(settings, recipient, backupCode))
    .where("status", "=", "sent")
    .where("createdAt", ">", getBackupCodeCutoff(now))
    .executeTakeFirst();
  if (numUpdatedRows > 0n) return null;
  const message = "That backup code isn't right, or has expired. Check your latest email from us.";
  return new HttpError(400, "wrong_code", message);
}
