import type { GameMerge } from "../../ingest/games/events";
import type { WriteTransaction } from "../../platform/database/transaction";

/** An unedited recap is written again anyway, but an edited one must survive. */
export async function keepEditedRecap(
  { database }: WriteTransaction,
  { keptId, removedId }: GameMerge,
): Promise<void> {
  const editedRecaps = await database
    .selectFrom("recaps")
    .select("gameId")
    .where("gameId", "in", [keptId, removedId])
    .where("editedAt", "is not", null)
    .execute();
  if (editedRecaps.length !== 1 || editedRecaps[0]?.gameId === keptId) return;
  await database.deleteFrom("recaps").where("gameId", "=", keptId).execute();
  await database
    .updateTable("recaps")
    .set({ gameId: keptId })
    .where("gameId", "=", removedId)
    .execute();
}
