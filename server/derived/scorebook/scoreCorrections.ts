import { alignSides, type GameChange } from "../../ingest/games/gameChange";
import { upsertRows } from "../../platform/database/bulkWrites";
import type { Database } from "../../platform/database/schema";
import type { WriteTransaction } from "../../platform/database/transaction";

function correctsFinalScore(change: GameChange): boolean {
  const { previous, current } = alignSides(change);
  if (previous?.status !== "final" || current.status !== "final") return false;
  return previous.homeRuns !== current.homeRuns || previous.awayRuns !== current.awayRuns;
}

export function recordScoreCorrections(
  { database, now }: WriteTransaction,
  changes: GameChange[],
): Promise<void> {
  const rows = changes
    .filter(correctsFinalScore)
    .map(({ current }) => ({ gameId: current.id, correctedAt: now.toISOString() }));
  return upsertRows(database, "scoreCorrections", ["gameId"], rows);
}

export async function findScoreCorrectionTime(
  database: Database,
  gameId: string,
): Promise<string | null> {
  const row = await database
    .selectFrom("scoreCorrections")
    .select("correctedAt")
    .where("gameId", "=", gameId)
    .executeTakeFirst();
  return row?.correctedAt ?? null;
}
