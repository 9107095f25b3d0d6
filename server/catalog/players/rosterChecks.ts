import { insertMissingRows } from "../../platform/database/bulkWrites";
import type { WriteTransaction } from "../../platform/database/transaction";

export const ROSTER_CHECK_TOPIC = "queue:roster-checks";

/** Queues a search of these teams for players who are stored more than once. */
export async function scheduleRosterChecks(
  transaction: WriteTransaction,
  teamIds: string[],
): Promise<void> {
  if (teamIds.length === 0) return;
  const rows = teamIds.map((teamId) => ({ teamId }));
  await insertMissingRows(transaction.database, "rosterChecks", rows);
  transaction.publish(ROSTER_CHECK_TOPIC);
}
