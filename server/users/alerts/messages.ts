import dayjs from "dayjs";
import type { SelectQueryBuilder } from "kysely";

import type { AlertKind } from "@chalkline/core/accounts/alertKinds";

import type { Schema } from "../../platform/database/schema";
import type { WriteTransaction } from "../../platform/database/transaction";

/** A device that first connects after this time does not receive the message. */
const MESSAGE_TTL_MINUTES: Record<AlertKind, number> = {
  gameStart: 30,
  scoring: 30,
  final: 12 * 60,
  playerLine: 12 * 60,
  claimDecision: 7 * 24 * 60,
};

export interface MessageContent {
  kind: AlertKind;
  title: string;
  body: string;
  gameId?: string;
  playerId?: string;
}

type UserIds = string[] | SelectQueryBuilder<Schema, "follows", { userId: string }>;

/** Builds one statement that writes `content` for those of `userIds` whose toggle for it is on. */
export function buildMessageInsert(
  { database, now }: WriteTransaction,
  userIds: UserIds,
  content: MessageContent,
) {
  const expiresAt = dayjs(now).add(MESSAGE_TTL_MINUTES[content.kind], "minute");
  const rows = database
    .selectFrom("alertSubscriptions")
    .select((builder) => [
      "userId",
      "kind",
      builder.val(content.title).as("title"),
      builder.val(content.body).as("body"),
      builder.val(content.gameId ?? null).as("gameId"),
      builder.val(content.playerId ?? null).as("playerId"),
      builder.val(now.toISOString()).as("createdAt"),
      builder.val(expiresAt.toISOString()).as("expiresAt"),
    ])
    .where("kind", "=", content.kind)
    .where("userId", "in", userIds);
  return database
    .insertInto("alertMessages")
    .columns(["userId", "kind", "title", "body", "gameId", "playerId", "createdAt", "expiresAt"])
    .expression(rows);
}

/** Queues `content` for one user's devices, unless the user's toggle for its kind is off. */
export async function queueUserMessage(
  transaction: WriteTransaction,
  userId: string,
  content: MessageContent,
): Promise<void> {
  await buildMessageInsert(transaction, [userId], content).execute();
  transaction.publish(`user:${userId}`);
}

export async function deleteExpiredMessages({ database, now }: WriteTransaction): Promise<void> {
  await database.deleteFrom("alertMessages").where("expiresAt", "<", now.toISOString()).execute();
}
