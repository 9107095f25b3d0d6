import dayjs from "dayjs";

import type { GameMerge } from "../../ingest/games/events";
import type { WriteTransaction } from "../../platform/database/transaction";

/** Also the time after a final in which a change of its winner is announced. */
const RETENTION_DAYS = 7;

/** Returns false if the event had been recorded before. */
export async function recordEvent(
  { database, now }: WriteTransaction,
  gameId: string,
  eventKey: string,
): Promise<boolean> {
  const inserted = await database
    .insertInto("announcedEvents")
    .values({ gameId, eventKey, createdAt: now.toISOString() })
    .onConflict((conflict) => conflict.doNothing())
    .returning("eventKey")
    .executeTakeFirst();
  return inserted !== undefined;
}

export async function isEventRecorded(
  { database }: WriteTransaction,
  gameId: string,
  eventKey: string,
): Promise<boolean> {
  const row = await database
    .selectFrom("announcedEvents")
    .select("eventKey")
    .where((builder) => builder.and({ gameId, eventKey }))
    .executeTakeFirst();
  return row !== undefined;
}

export async function deleteEventsByPrefix(
  { database }: WriteTransaction,
  gameId: string,
  keyPrefix: string,
): Promise<void> {
  await database
    .deleteFrom("announcedEvents")
    .where("gameId", "=", gameId)
    .where("eventKey", "^@", keyPrefix)
    .execute();
}

export async function deleteExpiredEvents({ database, now }: WriteTransaction): Promise<void> {
  const cutoff = dayjs(now).subtract(RETENTION_DAYS, "day").toISOString();
  await database.deleteFrom("announcedEvents").where("createdAt", "<", cutoff).execute();
}

export async function copyMergedEvents(
  { database }: WriteTransaction,
  { keptId, removedId }: GameMerge,
): Promise<void> {
  const rows = database
    .selectFrom("announcedEvents")
    .select((builder) => [builder.val(keptId).as("gameId"), "eventKey", "createdAt"])
    .where("gameId", "=", removedId);
  await database
    .insertInto("announcedEvents")
    .columns(["gameId", "eventKey", "createdAt"])
    .expression(rows)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
