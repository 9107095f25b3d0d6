import { lockForGameDeletion } from "../../server/ingest/games/gameDeletionLock";
import { lockGameWrites } from "../../server/ingest/games/gameWriteLock";
import { runTransaction } from "../../server/platform/database/transaction";

/** Takes the locks that voiding does, so that it cannot deadlock with the server's running jobs. */
export function deleteAllGames({ context }) {
  return runTransaction(context, async (transaction) => {
    await lockGameWrites(transaction);
    await lockForGameDeletion(transaction.database);
    await transaction.database.deleteFrom("games").execute();
  });
}
