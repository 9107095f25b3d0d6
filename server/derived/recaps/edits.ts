import type { AdminRecap, RecapEdit, RecapForm } from "@chalkline/core/schemas/recaps";

import type { WriteTransaction } from "../../platform/database/transaction";
import { assertVersion } from "../../platform/http/editConflicts";
import { HttpError } from "../../platform/http/errors";
import { getAdminRecap } from "./adminQueries";
import { lockRecaps } from "./refreshRecaps";

async function replaceRecap(
  transaction: WriteTransaction,
  gameId: string,
  expectedVersion: number,
  columns: RecapForm & { editedAt: string | null; editedBy: string | null },
): Promise<AdminRecap> {
  const { database, now } = transaction;
  const [stored] = await lockRecaps(database, [gameId]);
  assertVersion("recap", stored, expectedVersion);
  await database
    .updateTable("recaps")
    .set({ ...columns, needsReview: false, version: stored.version + 1 })
    .where("gameId", "=", gameId)
    .execute();
  transaction.publish(`game:${gameId}`);
  return getAdminRecap(database, gameId, now);
}

/** Publishes an admin's text, which corrections then flag and never rewrite. */
export function editRecap(
  transaction: WriteTransaction,
  gameId: string,
  { version, ...text }: RecapEdit,
  editedBy: string,
): Promise<AdminRecap> {
  const editedAt = transaction.now.toISOString();
  return replaceRecap(transaction, gameId, version, { ...text, editedAt, editedBy });
}

/** Replaces an admin's text with the generated recap, which corrections rewrite again. */
export async function restoreRecap(
  transaction: WriteTransaction,
  gameId: string,
  version: number,
): Promise<AdminRecap> {
  const { generated } = await getAdminRecap(transaction.database, gameId, transaction.now);
  if (!generated) {
    throw new HttpError(409, "missing_data", "This game lacks the data for an automatic recap.");
  }
  return replaceRecap(transaction, gameId, version, {
    ...generated,
    editedAt: null,
    editedBy: null,
  });
}
