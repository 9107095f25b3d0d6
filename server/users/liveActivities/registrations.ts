import dayjs from "dayjs";

import type { ActivityRegistration } from "@chalkline/core/schemas/liveActivities";

import type { WriteTransaction } from "../../platform/database/transaction";
import { createNotFoundError } from "../../platform/http/errors";
import { countRuns } from "./activityPush";
import { activityPushQueue, buildImmediateJob } from "./pushQueue";

/** iOS ends a live activity after this time. */
const MAX_ACTIVITY_AGE_HOURS = 8;

export async function storeActivity(
  transaction: WriteTransaction,
  { token, gameId, appearance }: ActivityRegistration,
): Promise<void> {
  const { database, now } = transaction;
  // The lock orders this after a concurrent game update, which would not yet see the new row.
  const game = await database
    .selectFrom("games")
    .selectAll()
    .where("id", "=", gameId)
    .forShare()
    .executeTakeFirst();
  if (!game) throw createNotFoundError("game");

  const columns = { gameId, appearance: JSON.stringify(appearance) };
  await database
    .insertInto("liveActivities")
    .values({ ...columns, token, sentRunCount: countRuns(game), createdAt: now.toISOString() })
    .onConflict((conflict) => conflict.column("token").doUpdateSet(columns))
    .execute();
  // The game may have changed, or ended, since the device started the activity.
  await transaction.enqueueJobs(activityPushQueue, [buildImmediateJob(game)]);
}

export async function deleteActivities(
  { database }: WriteTransaction,
  tokens: string[],
): Promise<void> {
  await database.deleteFrom("liveActivities").where("token", "in", tokens).execute();
}

export async function deleteExpiredActivities({ database, now }: WriteTransaction): Promise<void> {
  const createdBefore = dayjs(now).subtract(MAX_ACTIVITY_AGE_HOURS, "hour").toISOString();
  await database.deleteFrom("liveActivities").where("createdAt", "<", createdBefore).execute();
}
