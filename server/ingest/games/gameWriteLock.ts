import { lockRecalculation } from "../../catalog/seasons/recalculationLock";
import { lockAllTeams } from "../../catalog/teams/teamLocks";
import type { WriteTransaction } from "../../platform/database/transaction";

/** Blocks recalculations, game updates and merges until the transaction ends. */
export async function lockGameWrites(transaction: WriteTransaction): Promise<void> {
  await lockRecalculation(transaction);
  await lockAllTeams(transaction);
}
