import type { AlertToggle, PushDevice } from "@chalkline/core/schemas/alerts";

import type { WriteTransaction } from "../../platform/database/transaction";

export async function storeAlertToggle(
  transaction: WriteTransaction,
  userId: string,
  { kind, enabled }: AlertToggle,
): Promise<void> {
  if (enabled) {
    await transaction.database
      .insertInto("alertSubscriptions")
      .values({ userId, kind })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  } else {
    await transaction.database
      .deleteFrom("alertSubscriptions")
      .where("userId", "=", userId)
      .where("kind", "=", kind)
      .execute();
  }
  transaction.publish(`user:${userId}`);
}

/** A repeated registration keeps `createdAt`, so that messages queued since then still arrive. */
export async function storePushDevice(
  { database, now }: WriteTransaction,
  sessionTokenHash: string,
  device: PushDevice,
): Promise<void> {
  await database
    .insertInto("pushDevices")
    .values({ ...device, sessionTokenHash, createdAt: now.toISOString() })
    .onConflict((conflict) => conflict.column("sessionTokenHash").doUpdateSet(device))
    .execute();
}

export async function deletePushDevice(
  { database }: WriteTransaction,
  sessionTokenHash: string,
): Promise<void> {
  await database
    .deleteFrom("pushDevices")
    .where("sessionTokenHash", "=", sessionTokenHash)
    .execute();
}
