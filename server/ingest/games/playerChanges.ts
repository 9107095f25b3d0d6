import { uniq } from "es-toolkit";
import { sql } from "kysely";

import type { EventHandler } from "../../platform/database/events";
import type { WriteTransaction } from "../../platform/database/transaction";

function publishBoxLines(transaction: WriteTransaction, lines: { gameId: string }[]) {
  const gameIds = uniq(lines.map((line) => line.gameId));
  for (const gameId of gameIds) transaction.publish(`game:${gameId}`);
  return transaction.emit("participantsChanged", { gameIds });
}

export const moveBoxLines: EventHandler<"playerMerged"> = async (transaction, merge) => {
  const lines = await transaction.database
    .updateTable("boxLines")
    .set({ playerId: merge.keptId })
    .where("playerId", "=", merge.duplicateId)
    .returning("gameId")
    .execute();
  await publishBoxLines(transaction, lines);
};

export const publishRenamedBoxLines: EventHandler<"playersRenamed"> = async (
  transaction,
  { playerIds },
) => {
  const lines = await transaction.database
    .selectFrom("boxLines")
    .select("gameId")
    .where("playerId", "=", sql<string>`any(${playerIds})`)
    .execute();
  await publishBoxLines(transaction, lines);
};
