import type { AdminRecap, RecapEdit, RecapForm } from "@chalkline/core/schemas/recaps";

import type { WriteTransaction } from "../../platform/database/transaction";
import { assertVersion } from "../../platform/http/editConflicts";
import { createNotFoundError, HttpError } from "../../platform/http/errors";
import { getAdminRecap } from "./adminQueries";
import { loadRecapInputs } from "./loadRecapInputs";
import { buildRecapBasis } from "./recapBasis";
import { lockRecaps, storeRecaps } from "./refreshRecaps";

async function replaceRecap(
  transaction: WriteTransaction,
  gameId: string,
  expectedVersion: number,
  columns: RecapForm & { editedAt: string | null; editedBy: string | null },
): Promise<AdminRecap> {
  const { database, now } = transaction;
  const [stored] = await lockRecaps(database, [gameId]);
  if (stored) assertVersion("recap", stored, expectedVersion);
  const [final] = await loadRecapInputs(database, [gameId]);
  const previous =
    stored ?? (final && { ...buildRecapBasis(final), publishedAt: now.toISOString() });
  if (!previous) throw createNotFoundError("recap");
  await storeRecaps(transaction, [{ ...previous, ...columns, gameId, needsReview: false }]);
  return getAdminRecap(database, gameId);
}

/** Publishes an admin's text, also for a final without a recap. Corrections then only flag it. */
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
  const { generated } = await getAdminRecap(transaction.database, gameId);
  if (!generated) {
    throw new HttpError(409, "missing_data", "This game lacks the data for an automatic recap.");
  }
  return replaceRecap(transaction, gameId, version, {
    ...generated,
    editedAt: null,
    editedBy: null,
  });
}
