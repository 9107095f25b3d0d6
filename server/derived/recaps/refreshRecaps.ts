import { hash } from "node:crypto";

import { keyBy } from "es-toolkit";
import type { Insertable, Selectable } from "kysely";

import { acquireLocks } from "../../platform/database/locks";
import type { Database, Schema } from "../../platform/database/schema";
import type { WriteTransaction } from "../../platform/database/transaction";
import { loadRecapInputs, type StoredFinal } from "./loadRecapInputs";
import { LIVE_RECAP_QUEUE } from "./queues";
import { calculateWaitMs } from "./writer/readiness";
import { writeRecap } from "./writer/writeRecap";

type RecapRow = Selectable<Schema["recaps"]>;

/** Covers what a correction changes, and leaves out ranks and next games. */
function hashGameData({
  date,
  teams,
  score,
  inning,
  lineScore,
  lines,
  plays,
}: StoredFinal): string {
  const box = lines.map(({ name, side, type, decision, stats }) => [
    name,
    side,
    type,
    decision,
    stats,
  ]);
  const data = [date, teams.home.name, teams.away.name, score, inning, lineScore, box, plays];
  return hash("sha1", JSON.stringify(data), "base64url");
}

/** Serializes workers and editors per game. A row lock would miss a recap that does not exist yet. */
export async function lockRecaps(database: Database, gameIds: string[]): Promise<RecapRow[]> {
  await acquireLocks(
    database,
    gameIds.map((gameId) => `recap:${gameId}`),
  );
  return database.selectFrom("recaps").selectAll().where("gameId", "in", gameIds).execute();
}

async function storeRecaps(transaction: WriteTransaction, rows: Insertable<Schema["recaps"]>[]) {
  if (rows.length === 0) return;
  await transaction.database
    .insertInto("recaps")
    .values(rows)
    .onConflict((conflict) =>
      conflict.column("gameId").doUpdateSet((builder) => ({
        title: builder.ref("excluded.title"),
        body: builder.ref("excluded.body"),
        gameDataHash: builder.ref("excluded.gameDataHash"),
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
 * rewritten or withdrawn; an edited one keeps its text and is flagged if its game was corrected.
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
    const { gameId } = final;
    const stored = storedByGame[gameId];
    const gameDataHash = hashGameData(final);
    const isCorrected = stored?.gameDataHash !== gameDataHash;
    const waitMs = calculateWaitMs(final, final.finalizedAt, now);

    if (stored?.editedAt) {
      if (isCorrected) changedRows.push({ ...stored, gameDataHash, needsReview: true });
    } else if (waitMs === 0) {
      withdrawnIds.delete(gameId);
      const story = writeRecap(final);
      if (isCorrected || story.title !== stored.title || story.body !== stored.body) {
        changedRows.push({ ...story, gameId, gameDataHash, publishedAt: now.toISOString() });
      }
    } else if (waitMs !== Infinity) {
      delayedJobs.push({ data: { gameIds: [gameId] }, startAfter: `${waitMs} milliseconds` });
    }
  }

  await storeRecaps(transaction, changedRows);
  await deleteRecaps(transaction, [...withdrawnIds]);
  await transaction.enqueueJobs(LIVE_RECAP_QUEUE, delayedJobs);
}
