import type { CorrectionRecord } from "@chalkline/core/schemas/adminGames";

import { insertMissingRows } from "../../platform/database/bulkWrites";
import type { Database } from "../../platform/database/schema";
import type { WriteTransaction } from "../../platform/database/transaction";

interface HistoryEntry extends Partial<Pick<CorrectionRecord, "fields">> {
  action: CorrectionRecord["action"];
  userId: string;
}

/** Adds `entry` to the history of each of `gameIds`. */
export function recordGameHistory(
  { database, now }: WriteTransaction,
  gameIds: string[],
  entry: HistoryEntry,
): Promise<void> {
  const rows = gameIds.map((gameId) => ({ gameId, ...entry, createdAt: now.toISOString() }));
  return insertMissingRows(database, "correctionHistory", rows);
}

export function listGameHistory(database: Database, gameId: string): Promise<CorrectionRecord[]> {
  return database
    .selectFrom("correctionHistory as history")
    .leftJoin("users", "users.id", "userId")
    .select(["history.id", "action", "fields", "email as adminEmail", "history.createdAt"])
    .where("gameId", "=", gameId)
    .orderBy("history.id", "desc")
    .execute();
}
