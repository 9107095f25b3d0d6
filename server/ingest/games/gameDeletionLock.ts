import { acquireLocks, acquireSharedLock } from "../../platform/database/locks";
import type { Database } from "../../platform/database/schema";

const LOCK_NAME = "game-deletion";

/**
 * Keeps every game from being voided or merged until the transaction ends. A job that writes rows
 * with a foreign key to `games`, and holds no team lock, calls it before it takes any other lock.
 */
export function blockGameDeletion(database: Database): Promise<void> {
  return acquireSharedLock(database, LOCK_NAME);
}

/**
 * Excludes the callers of `blockGameDeletion` until the transaction ends. A writer that deletes games
 * calls it after it has locked their teams, and before it writes any game.
 */
export function lockForGameDeletion(database: Database): Promise<void> {
  return acquireLocks(database, [LOCK_NAME]);
}
