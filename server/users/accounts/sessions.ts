import dayjs from "dayjs";
import { sql } from "kysely";

import type { User } from "@chalkline/core/schemas/accounts";

import type { DataContext } from "../../platform/context";
import { runTransaction, type WriteTransaction } from "../../platform/database/transaction";
import { generateToken, hashToken } from "../../platform/http/bearerTokens";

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

async function renewSessions(
  { database, clock }: DataContext,
  tokenHashes: string[],
): Promise<void> {
  // A locked session is being renewed or deleted, and waiting for it could deadlock.
  const unlockedTokenHashes = database
    .selectFrom("sessions")
    .select("tokenHash")
    .where("tokenHash", "=", sql<string>`any(${tokenHashes})`)
    .forNoKeyUpdate()
    .skipLocked();
  await database
    .updateTable("sessions")
    .set({ lastUsedAt: clock.now().toISOString() })
    .where("tokenHash", "in", unlockedTokenHashes)
    .execute();
}

/** Maps each of `tokenHashes` whose session is unexpired to its user, and renews those sessions. */
export async function findSessionUsers(
  context: DataContext,
  tokenHashes: string[],
): Promise<Map<string, User>> {
  const now = context.clock.now();
  const renewalCutoff = dayjs(now).subtract(RENEWAL_INTERVAL_MINUTES, "minute").toISOString();
  const requested = sql<{ hash: string }>`unnest(${tokenHashes}::text[])`;
  // The lateral limit forces index lookups. With `= any`, the planner scans all three tables.
  const rows = await context.database
    .selectFrom(requested.as<"requested">(sql`requested (hash)`))
    .crossJoinLateral((lateral) =>
      lateral
        .selectFrom("sessions")
        .innerJoin("users", "users.id", "sessions.userId")
        .leftJoin("pushDevices", "pushDevices.sessionTokenHash", "sessions.tokenHash")
        .selectAll("users")
        .select(["tokenHash", "pushDevices.token as pushToken"])
        .select((builder) => builder("lastUsedAt", "<=", renewalCutoff).as("needsRenewal"))
        .whereRef("tokenHash", "=", "requested.hash")
        .where("lastUsedAt", ">", getSessionCutoff(now))
        .limit(1)
        .as("sessionUsers"),
    )
    .selectAll("sessionUsers")
    .execute();

  const usersByTokenHash = new Map<string, User>();
  const tokenHashesToRenew: string[] = [];
  for (const { tokenHash, needsRenewal, ...user } of rows) {
    usersByTokenHash.set(tokenHash, user);
    if (needsRenewal) tokenHashesToRenew.push(tokenHash);
  }
  if (tokenHashesToRenew.length > 0) await renewSessions(context, tokenHashesToRenew);
  return usersByTokenHash;
}

/** Returns the user of an unexpired session, and renews the session. */
export async function findSessionUser(context: DataContext, token: string): Promise<User | null> {
  const tokenHash = hashToken(token);
  return (await findSessionUsers(context, [tokenHash])).get(tokenHash) ?? null;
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
