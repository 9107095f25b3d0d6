import { chunk } from "es-toolkit";
import { sql } from "kysely";

import { insertMissingRows } from "../../platform/database/bulkWrites";
import type { WriteTransaction } from "../../platform/database/transaction";
import { HttpError } from "../../platform/http/errors";
import { buildAdminUpdate } from "./adminUpdates";
import { flushGameBatch, openGameBatch } from "./applyGameUpdates";
import { archiveGames, insertArchivedGame, type GameArchive } from "./gameArchives";
import type { GameChange } from "./gameChange";
import { lockForGameDeletion } from "./gameDeletionLock";
import { addMissingRosterEntries, archiveRosterEntries } from "./gameRosterEntries";
import { lockGameWrites } from "./gameWriteLock";
import { loadStoredGames } from "./loadGameDrafts";
import { announceGameChanges } from "./publishGameChanges";
import type { GameRow } from "./tables";

/** Bounds the box scores and plays that are in memory at once. */
const GAMES_PER_CHUNK = 100;

/** Numbers the games again that share a date and teams with one of `games`. */
export async function renumberGames(
  transaction: WriteTransaction,
  games: GameRow[],
): Promise<void> {
  const updates = games.map((game) => buildAdminUpdate(game, transaction.now));
  const batch = await openGameBatch(transaction, updates);
  for (const game of games) batch.renumberGames(game);
  await flushGameBatch(transaction, batch, "correction");
}

async function storeArchives({ database, now }: WriteTransaction, archives: GameArchive[]) {
  const archivesById = new Map(archives.map((archive) => [archive.game.id, archive]));
  const games = await loadStoredGames(database, sql`id = any(${[...archivesById.keys()]})`);
  const rows = games.map(({ id, fields: { sport, date, homeId, awayId }, state, sourceLinks }) => ({
    id,
    sport,
    date,
    homeId,
    awayId,
    state,
    sourceLinks,
    sourceIds: sourceLinks.map((link) => link.sourceId),
    ...archivesById.get(id),
    voidedAt: now.toISOString(),
  }));
  await insertMissingRows(database, "voidedGames", rows);
}

async function voidChunk(transaction: WriteTransaction, gameIds: string[]): Promise<string[]> {
  const { database } = transaction;
  const archives = await archiveGames(transaction, gameIds);
  await archiveRosterEntries(database, archives);
  await storeArchives(transaction, archives);

  // Other features learn that a game no longer counts as they do for any cancellation.
  const games = archives.map(({ game }) => game);
  const changes = games.map((game): GameChange => ({
    previous: game,
    current: { ...game, status: "cancelled" },
    sourceKind: "correction",
    boxChanged: true,
    playsChanged: true,
  }));
  await announceGameChanges(transaction, changes);
  await database.deleteFrom("games").where("id", "in", gameIds).execute();
  await renumberGames(transaction, games);
  return games.map((game) => game.id);
}

/**
 * Moves games from `games` to `voided_games`, so that they show and count nowhere and no reader
 * needs a filter. Returns the ids among `gameIds` that it voided.
 */
export async function voidGames(
  transaction: WriteTransaction,
  gameIds: string[],
): Promise<string[]> {
  await lockGameWrites(transaction);
  await lockForGameDeletion(transaction.database);
  const voidedIds: string[] = [];
  for (const chunkIds of chunk(gameIds, GAMES_PER_CHUNK)) {
    voidedIds.push(...(await voidChunk(transaction, chunkIds)));
  }
  transaction.publish("all");
  return voidedIds;
}

/** Gives `archive` the teams that its own have been mapped to since it was voided. */
function replaceTeams({ game, rows }: GameArchive, homeId: string, awayId: string): GameArchive {
  const currentIds = { [game.homeId]: homeId, [game.awayId]: awayId };
  return {
    game: { ...game, homeId, awayId },
    rows: rows.map(({ table, values }) => ({
      table,
      values: values.map((row) =>
        row.teamId ? { ...row, teamId: currentIds[row.teamId] ?? row.teamId } : row,
      ),
    })),
  };
}

/** Reverses `voidGames` for one game. Returns whether the game was voided. */
export async function restoreGame(transaction: WriteTransaction, gameId: string): Promise<boolean> {
  await lockGameWrites(transaction);
  const voided = await transaction.database
    .deleteFrom("voidedGames")
    .where("id", "=", gameId)
    .returningAll()
    .executeTakeFirst();
  if (!voided) return false;
  if (voided.homeId === voided.awayId) {
    const message =
      "One of this game's teams has been mapped to the other. Undo that mapping first.";
    throw new HttpError(409, "restore_rejected", message);
  }
  const archive = replaceTeams(voided, voided.homeId, voided.awayId);
  await insertArchivedGame(transaction, archive);
  await addMissingRosterEntries(transaction.database, gameId);
  await renumberGames(transaction, [archive.game]);
  transaction.publish("all");
  return true;
}
