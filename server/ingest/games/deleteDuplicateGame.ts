import type { EventHandler } from "../../platform/database/events";
import { replaceId } from "../../platform/database/replaceId";
import type { Schema } from "../../platform/database/schema";
import type { WriteTransaction } from "../../platform/database/transaction";
import type { GameMerge } from "./events";

export type GameTable = {
  [Table in keyof Schema]: "gameId" extends keyof Schema[Table] ? Table : never;
}[keyof Schema];

/** Creates a `gameMerged` handler that gives the removed game's rows of `table` to the kept game. */
export function createGameRowMover(table: GameTable): EventHandler<"gameMerged"> {
  return ({ database }, { removedId, keptId }) =>
    replaceId(database, table, "gameId", { fromId: removedId, toId: keptId });
}

/** Deletes game `removedId`, once every feature has given its rows to `keptId`, and redirects its id. */
export async function deleteDuplicateGame(
  transaction: WriteTransaction,
  merge: GameMerge,
): Promise<void> {
  const { database } = transaction;
  const { keptId, removedId } = merge;
  await transaction.emit("gameMerged", merge);
  await replaceId(database, "mergedGames", "keptId", { fromId: removedId, toId: keptId });
  await database.insertInto("mergedGames").values({ keptId, removedId }).execute();
  await database.deleteFrom("games").where("id", "=", removedId).execute();
}
