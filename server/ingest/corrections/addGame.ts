import { getTeamSport } from "@chalkline/core/games/sports";
import { mergeOverrides } from "@chalkline/core/games/updates/overrides";
import type { NewGame } from "@chalkline/core/schemas/adminGames";

import type { WriteTransaction } from "../../platform/database/transaction";
import { createNotFoundError, HttpError } from "../../platform/http/errors";
import { buildAdminUpdate } from "../games/adminUpdates";
import { flushGameBatch, openGameBatch } from "../games/applyGameUpdates";
import { createCorrectionError } from "./correctGame";

/**
 * Stores a game that no source has reported, and returns its id. Its result and labels override
 * the sources' as a correction's do.
 */
export async function addGame(transaction: WriteTransaction, newGame: NewGame): Promise<string> {
  const { date, homeId, awayId, status, startTime, gameNumber, ...correction } = newGame;
  const summary = { sport: getTeamSport(homeId), date, homeId, awayId, status };
  const update = { ...buildAdminUpdate(summary, transaction.now), startTime, gameNumber };
  const batch = await openGameBatch(transaction, [update]);

  const teams = await transaction.database
    .selectFrom("teams")
    .select("id")
    .where("id", "in", [homeId, awayId])
    .execute();
  if (teams.length < 2) throw createNotFoundError("team");
  if (batch.listGamesOnDate(update).some(({ fields }) => fields.gameNumber === (gameNumber ?? 1))) {
    const message = `These teams already have a game ${gameNumber ?? 1} on that date. Correct it, or choose another game number.`;
    throw new HttpError(409, "game_exists", message);
  }

  const result = batch.addGame(update, mergeOverrides(null, correction));
  if (result.rejection) throw createCorrectionError(result.rejection);
  await flushGameBatch(transaction, batch, "correction");
  return result.game.id;
}
