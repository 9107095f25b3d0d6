import type { FollowTarget } from "@chalkline/core/schemas/follows";

import type { WriteTransaction } from "../../platform/database/transaction";
import { createNotFoundError, HttpError } from "../../platform/http/errors";

/** Enough for every team of both sports. It bounds the size of a sync answer. */
const MAX_FOLLOW_COUNT = 1000;

/** Follows `target`. Following it again changes nothing. */
export async function addFollow(
  transaction: WriteTransaction,
  userId: string,
  target: FollowTarget,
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

  const insertedFollow = await database
    .insertInto("follows")
    .values({ userId, ...target, createdAt: now.toISOString() })
    .onConflict((conflict) => conflict.doNothing())
    .returning("targetId")
    .executeTakeFirst();
  if (!insertedFollow) return;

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

/** Unfollows `target`. Unfollowing what is not followed changes nothing. */
export async function removeFollow(
  transaction: WriteTransaction,
  userId: string,
  target: FollowTarget,
): Promise<void> {
  const { numDeletedRows } = await transaction.database
    .deleteFrom("follows")
    .where((builder) => builder.and({ userId, ...target }))
    .executeTakeFirst();
  if (numDeletedRows > 0) transaction.publish(`user:${userId}`);
}
