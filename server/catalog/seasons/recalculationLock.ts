import { SPORTS, type Sport } from "@chalkline/core/games/sports";

import { acquireLocks } from "../../platform/database/locks";
import type { WriteTransaction } from "../../platform/database/transaction";

/**
 * Excludes recalculations of `sports` until the transaction ends. A writer that deletes players or
 * teams takes it too, because its cascade would deadlock with the rewrite of their derived rows.
 */
export function lockRecalculation(
  { database }: WriteTransaction,
  sports: readonly Sport[] = SPORTS,
): Promise<void> {
  return acquireLocks(
    database,
    sports.map((sport) => `recalculation:${sport}`),
  );
}
