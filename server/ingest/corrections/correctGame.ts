import { sql } from "kysely";

import type { ResolvedUpdate } from "@chalkline/core/games/updates/trackedGame";
import type { GameCorrection } from "@chalkline/core/schemas/feed";

import type { WriteTransaction } from "../../platform/database/transaction";
import { createNotFoundError, HttpError } from "../../platform/http/errors";
import { flushGameBatch, openGameBatch } from "../games/applyGameUpdates";
import type { GameSource } from "../games/gameChange";
import { lockAllTeams } from "../../catalog/teams/teamLocks";

const CORRECTION_SOURCE: GameSource = { name: "admin", kind: "correction" };

/** Takes every lock, because a game's teams can change until one of them is locked. */
async function lockGame(transaction: WriteTransaction, gameId: string) {
  await lockAllTeams(transaction);
  return transaction.database
    .selectFrom("games")
    .select(["sport", "date", "homeId", "awayId", "status"])
    .where("id", "=", gameId)
    .executeTakeFirstOrThrow(() => createNotFoundError("game"));
}

/** Sets the fields of `correction` and holds them, with those held before, against every source. */
export async function correctGame(
  transaction: WriteTransaction,
  gameId: string,
  correction: GameCorrection,
  userId: string,
): Promise<void> {
  const game = await lockGame(transaction, gameId);
  const status = correction.status ?? game.status;
  if (status === "scheduled" && (correction.homeRuns ?? correction.awayRuns) !== undefined) {
    throw new HttpError(409, "correction_refused", "A scheduled game has no score to correct.");
  }

  const correctedAt = transaction.now.toISOString();
  await transaction.database
    .insertInto("gameCorrections")
    .values({ gameId, fields: JSON.stringify(correction), correctedBy: userId, correctedAt })
    .onConflict((conflict) =>
      conflict.column("gameId").doUpdateSet({
        fields: sql`game_corrections.fields || excluded.fields`,
        correctedBy: userId,
        correctedAt,
      }),
    )
    .execute();

  // The held fields override every update, so this one needs only the required fields.
  const update: ResolvedUpdate = {
    ...game,
    source: CORRECTION_SOURCE,
    gameId,
    status,
    updatedAt: correctedAt,
  };
  const batch = await openGameBatch(transaction, [update]);
  const { refusal } = batch.applyUpdate(update);
  if (refusal) throw new HttpError(409, "correction_refused", refusal.reason);
  await flushGameBatch(transaction, batch, CORRECTION_SOURCE.kind);
}

/**
 * Lets sources change the corrected fields again, whose values stay until a source does. Returns
 * whether the game had a correction.
 */
export async function releaseCorrection(
  transaction: WriteTransaction,
  gameId: string,
): Promise<boolean> {
  await lockGame(transaction, gameId);
  const { numDeletedRows } = await transaction.database
    .deleteFrom("gameCorrections")
    .where("gameId", "=", gameId)
    .executeTakeFirst();
  return numDeletedRows > 0;
}
