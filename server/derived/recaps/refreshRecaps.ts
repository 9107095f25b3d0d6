import { setImmediate as yieldToEventLoop } from "node:timers/promises";

import { isEqual, keyBy } from "es-toolkit";
import type { Insertable } from "kysely";

import { blockGameDeletion } from "../../ingest/games/gameDeletionLock";
import { acquireLocks } from "../../platform/database/locks";
import type { Database, Schema } from "../../platform/database/schema";
import type { WriteTransaction } from "../../platform/database/transaction";
import { loadRecapInputs } from "./loadRecapInputs";
import { LIVE_RECAP_QUEUE } from "./queues";
import { buildRecapBasis, reviseEditedRecap } from "./recapBasis";
import type { RecapRow } from "./tables";
import { calculateWaitMs, hasWholeBox } from "./writer/readiness";
import { writeRecap } from "./writer/writeRecap";

/** Serializes workers and editors per game. A row lock would miss a recap that does not exist yet. */
export async function lockRecaps(database: Database, gameIds: string[]): Promise<RecapRow[]> {
  await blockGameDeletion(database);
  await acquireLocks(
    database,
    gameIds.map((gameId) => `recap:${gameId}`),
  );
  return database.selectFrom("recaps").selectAll().where("gameId", "in", gameIds).execute();
}

/** Inserts `rows`, or replaces the stored ones and raises their versions. */
export async function storeRecaps(
  transaction: WriteTransaction,
  rows: Insertable<Schema["recaps"]>[],
) {
  if (rows.length === 0) return;
  await transaction.database
    .insertInto("recaps")
    .values(rows)
    .onConflict((conflict) =>
      conflict.column("gameId").doUpdateSet((builder) => ({
        title: builder.ref("excluded.title"),
        body: builder.ref("excluded.body"),
        gameDataHash: builder.ref("excluded.gameDataHash"),
        upNext: builder.ref("excluded.upNext"),
        editedAt: builder.ref("excluded.editedAt"),
        editedBy: builder.ref("excluded.editedBy"),
        needsReview: builder.ref("excluded.needsReview"),
        version: builder("recaps.version", "+", 1),
      })),
    )
    .execute();
  for (const { gameId } of rows) transaction.publish(`game:${gameId}`);
}

async function deleteRecaps(transaction: WriteTransaction, gameIds: string[]) {
  if (gameIds.length === 0) return;
  await transaction.database.deleteFrom("recaps").where("gameId", "in", gameIds).execute();
  for (const gameId of gameIds) transaction.publish(`game:${gameId}`);
}

/**
 * Brings the recaps of `gameIds` in line with the stored games. An unedited recap is written,
 * rewritten or withdrawn; an edited one keeps its story.
 */
export async function refreshRecaps(
  transaction: WriteTransaction,
  gameIds: string[],
): Promise<void> {
  const { database, now } = transaction;
  const storedRecaps = await lockRecaps(database, gameIds);
  const storedByGame = keyBy(storedRecaps, ({ gameId }) => gameId);
  const withdrawnIds = new Set(
    storedRecaps.filter((row) => !row.editedAt).map((row) => row.gameId),
  );
  const changedRows = [];
  const delayedJobs = [];

  for (const final of await loadRecapInputs(database, gameIds)) {
    // A batch can hold hundreds of games, which must not delay requests.
    await yieldToEventLoop();
    const { gameId } = final;
    const stored = storedByGame[gameId];
    const basis = buildRecapBasis(final);
    if (stored?.editedAt) {
      const revised = reviseEditedRecap(stored, basis);
      if (!isEqual(revised, stored)) changedRows.push(revised);
      continue;
    }
    if (!hasWholeBox(final)) continue;

    const waitMs = stored ? 0 : calculateWaitMs(final, final.finalizedAt, now);
    if (waitMs > 0) {
      delayedJobs.push({ data: { gameIds: [gameId] }, startAfter: `${waitMs} milliseconds` });
      continue;
    }
    withdrawnIds.delete(gameId);
    const row = {
      gameId,
      publishedAt: now.toISOString(),
      ...stored,
      ...writeRecap(final),
      ...basis,
    };
    if (!isEqual(row, stored)) changedRows.push(row);
  }

  await storeRecaps(transaction, changedRows);
  await deleteRecaps(transaction, [...withdrawnIds]);
  await transaction.enqueueJobs(LIVE_RECAP_QUEUE, delayedJobs);
}
