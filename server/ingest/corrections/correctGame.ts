import type { Rejection } from "@chalkline/core/games/updates/checkUpdate";
import { mergeOverrides } from "@chalkline/core/games/updates/overrides";
import type { GameCorrection } from "@chalkline/core/schemas/feed";

import { lockAllTeams } from "../../catalog/teams/teamLocks";
import type { WriteTransaction } from "../../platform/database/transaction";
import { createNotFoundError, HttpError } from "../../platform/http/errors";
import { buildAdminUpdate } from "../games/adminUpdates";
import { flushGameBatch, openGameBatch } from "../games/applyGameUpdates";

export function createCorrectionError({ reason }: Pick<Rejection, "reason">): HttpError {
  return new HttpError(409, "correction_refused", reason);
}

/** Takes every lock, because a game's teams can change until one of them is locked. */
async function openGame(transaction: WriteTransaction, gameId: string) {
  await lockAllTeams(transaction);
  const row = await transaction.database
    .selectFrom("games")
    .select(["id", "sport", "date", "homeId", "awayId", "status"])
    .where("id", "=", gameId)
    .executeTakeFirstOrThrow(() => createNotFoundError("game"));
  const update = buildAdminUpdate(row, transaction.now);
  const batch = await openGameBatch(transaction, [update]);
  const game = batch.index.findById(gameId);
  if (!game) throw createNotFoundError("game");
  return { batch, game, update };
}

/** Sets the fields of `correction`, which with those set before override every source. */
export async function correctGame(
  transaction: WriteTransaction,
  gameId: string,
  correction: GameCorrection,
): Promise<void> {
  const { batch, game, update } = await openGame(transaction, gameId);
  const { status = update.status, homeRuns, awayRuns, inning } = correction;
  if (status === "scheduled" && (homeRuns ?? awayRuns) !== undefined) {
    throw createCorrectionError({ reason: "A scheduled game has no score to correct." });
  }
  if (status !== "final" && inning !== undefined) {
    throw createCorrectionError({ reason: "Only a final's innings can be corrected." });
  }
  game.overrides = mergeOverrides(game.overrides, correction);
  const { rejection } = batch.applyUpdate({ ...update, status });
  if (rejection) throw createCorrectionError(rejection);
  await flushGameBatch(transaction, batch, "correction");
}

/**
 * Lets sources change the overridden fields again. The labels return to automatic, and the other
 * values stay until a source reports the game. Returns whether the game had overrides.
 */
export async function releaseCorrection(
  transaction: WriteTransaction,
  gameId: string,
): Promise<boolean> {
  const { batch, game, update } = await openGame(transaction, gameId);
  if (!game.overrides) return false;
  game.overrides = null;
  batch.applyUpdate(update);
  await flushGameBatch(transaction, batch, "correction");
  return true;
}
