import type { EventHandler } from "../../platform/database/events";
import { replaceId } from "../../platform/database/replaceId";
import type { Schema } from "../../platform/database/schema";
import type { WriteTransaction } from "../../platform/database/transaction";
import type { GameMerge } from "./events";

type GameTable = {
  [Table in keyof Schema]: "gameId" extends keyof Schema[Table] ? Table : never;
}[keyof Schema];

/** Creates a `gameMerged` handler that gives the removed game's rows of `table` to the kept game. */
export function createGameRowMover(table: GameTable): EventHandler<"gameMerged"> {
  return ({ database }, { removedId, keptId }) =>
    replaceId(database, table, "gameId", { fromId: removedId, toId: keptId });
}

/** Deletes game `removedId`, once every feature has given its rows to `keptId`. */
export async function deleteDuplicateGame(
  transaction: WriteTransaction,
  merge: GameMerge,
): Promise<void> {
  await transaction.emit("gameMerged", merge);
  await transaction.database.deleteFrom("games").where("id", "=", merge.removedId).execute();
}
