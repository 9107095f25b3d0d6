import { randomUUID } from "node:crypto";

import { sql } from "kysely";

import type { FollowRequest, UnfollowRequest } from "@chalkline/core/schemas/follows";

import type { WriteTransaction } from "../../platform/database/transaction";
import { createNotFoundError, HttpError } from "../../platform/http/errors";

/** Enough for every team of both sports. It bounds the size of a sync response. */
const MAX_FOLLOW_COUNT = 1000;

/** Follows `target`. Following it again changes only its `revision`. */
export async function addFollow(
  transaction: WriteTransaction,
  userId: string,
  { revision = randomUUID(), ...target }: FollowRequest,
): Promise<void> {
  const { database, now } = transaction;
  // No foreign key covers targetId, so the lock keeps a merge from deleting the target meanwhile.
  const storedTarget = await database
    .selectFrom(target.targetType === "team" ? "teams" : "players")
    .select("id")
    .where("id", "=", target.targetId)
    .forKeyShare()
    .executeTakeFirst();
  if (!storedTarget) throw createNotFoundError(target.targetType);

  await database
    .insertInto("follows")
    .values({ userId, ...target, revision, createdAt: now.toISOString() })
    .onConflict((conflict) =>
      conflict.columns(["userId", "targetType", "targetId"]).doUpdateSet({ revision }),
    )
    .execute();

  const { followCount } = await database
    .selectFrom("follows")
    .select((builder) => builder.fn.countAll<number>().as("followCount"))
    .where("userId", "=", userId)
    .executeTakeFirstOrThrow();
  if (followCount > MAX_FOLLOW_COUNT) {
    const message = `You can follow up to ${MAX_FOLLOW_COUNT} teams and players.`;
    throw new HttpError(409, "too_many_follows", message);
  }
  transaction.publish(`user:${userId}`);
}

/** Unfollows `target`. A follow outside `revisions` is newer than the request, and stays. */
export async function removeFollow(
  transaction: WriteTransaction,
  userId: string,
  { revisions, ...target }: UnfollowRequest,
): Promise<void> {
  let deletion = transaction.database
    .deleteFrom("follows")
    .where((builder) => builder.and({ userId, ...target }));
  if (revisions) deletion = deletion.where("revision", "=", sql<string>`any(${revisions})`);
  const { numDeletedRows } = await deletion.executeTakeFirst();
  if (numDeletedRows > 0) transaction.publish(`user:${userId}`);
}
