import dayjs from "dayjs";

import type { Database } from "../../platform/database/schema";
import type { WriteTransaction } from "../../platform/database/transaction";
import { hashToken } from "../../platform/http/bearerTokens";

/** Tombstones created at or before the returned time can be deleted. */
export function getTombstoneCutoff(now: Date): string {
  return dayjs(now).subtract(1, "year").toISOString();
}

/** Lets each device of `userId` learn that the account was deleted, and erase its own copy. */
export async function replaceSessionsWithTombstones(
  { database, now }: WriteTransaction,
  userId: string,
): Promise<void> {
  const sessions = await database
    .deleteFrom("sessions")
    .where("userId", "=", userId)
    .returning("tokenHash")
    .execute();
  if (sessions.length === 0) return;
  const createdAt = now.toISOString();
  await database
    .insertInto("sessionTombstones")
    .values(sessions.map(({ tokenHash }) => ({ digest: hashToken(tokenHash), createdAt })))
    .execute();
}

export async function hasTombstone(database: Database, tokenHash: string): Promise<boolean> {
  const tombstone = await database
    .selectFrom("sessionTombstones")
    .select("digest")
    .where("digest", "=", hashToken(tokenHash))
    .executeTakeFirst();
  return tombstone !== undefined;
}
