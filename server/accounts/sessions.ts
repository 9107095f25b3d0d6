import dayjs from "dayjs";

import type { User } from "@chalkline/core/schemas/accounts";

import type { DataContext } from "../context";
import { runTransaction, type WriteTransaction } from "../database/transaction";
import { generateToken, hashToken } from "../http/bearerTokens";

const SESSION_IDLE_HOURS = 30 * 24;
/** `lastUsedAt` is written at most this often, so that a read costs no write. */
const RENEWAL_INTERVAL_MINUTES = 10;

/** Sessions last used at or before the returned time have expired. */
export function getSessionCutoff(now: Date): string {
  return dayjs(now).subtract(SESSION_IDLE_HOURS, "hour").toISOString();
}

/** Stores a session for one device and returns its token. */
export async function createSession(
  { database, now }: WriteTransaction,
  userId: string,
): Promise<string> {
  const token = generateToken();
  await database
    .insertInto("sessions")
    .values({ tokenHash: hashToken(token), userId, lastUsedAt: now.toISOString() })
    .execute();
  return token;
}

/** Returns the user of an unexpired session, and renews the session. */
export async function findSessionUser(
  { database, clock }: DataContext,
  token: string,
): Promise<User | null> {
  const now = clock.now();
  const tokenHash = hashToken(token);
  const row = await database
    .selectFrom("sessions")
    .innerJoin("users", "users.id", "sessions.userId")
    .leftJoin("pushDevices", "pushDevices.sessionTokenHash", "sessions.tokenHash")
    .selectAll("users")
    .select(["lastUsedAt", "pushDevices.token as pushToken"])
    .where("tokenHash", "=", tokenHash)
    .where("lastUsedAt", ">", getSessionCutoff(now))
    .executeTakeFirst();
  if (!row) return null;

  const { lastUsedAt, ...user } = row;
  if (dayjs(now).diff(lastUsedAt, "minute") >= RENEWAL_INTERVAL_MINUTES) {
    await database
      .updateTable("sessions")
      .set({ lastUsedAt: now.toISOString() })
      .where("tokenHash", "=", tokenHash)
      .execute();
  }
  return user;
}

export async function deleteSession(context: DataContext, token: string): Promise<void> {
  await runTransaction(context, async (transaction) => {
    const session = await transaction.database
      .deleteFrom("sessions")
      .where("tokenHash", "=", hashToken(token))
      .returning("userId")
      .executeTakeFirst();
    if (session) transaction.publish(`user:${session.userId}`);
  });
}
