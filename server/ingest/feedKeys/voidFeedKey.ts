import { partition } from "es-toolkit";
import { sql } from "kysely";

import { isOnlyReporter } from "@chalkline/core/games/updates/reporters";
import type { FeedKeyVoidResult } from "@chalkline/core/schemas/feedKeys";

import { lockAllTeams } from "../../catalog/teams/teamLocks";
import type { DataContext } from "../../platform/context";
import { runTransaction, type WriteTransaction } from "../../platform/database/transaction";
import { recordGameHistory } from "../corrections/gameHistory";
import { lockForGameDeletion } from "../games/gameDeletionLock";
import { lockGameWrites } from "../games/gameWriteLock";
import { loadStoredGames } from "../games/loadGameDrafts";
import { voidGames } from "../games/voidGames";
import { withdrawReports } from "./withdrawReports";

/** Bounds the time for which feeds wait for the locks. */
const GAMES_PER_TRANSACTION = 100;

async function voidNextGames(
  transaction: WriteTransaction,
  keyId: number,
  userId: string,
): Promise<FeedKeyVoidResult> {
  await lockGameWrites(transaction);
  await lockForGameDeletion(transaction.database);
  const games = await loadStoredGames(
    transaction.database,
    sql`id in (
      select game_id from game_feed_states where state -> 'keyIds' @> to_jsonb(${keyId}::integer)
      limit ${GAMES_PER_TRANSACTION}
    )`,
  );
  const [exclusiveGames, sharedGames] = partition(games, ({ state }) =>
    isOnlyReporter(state, keyId),
  );
  await withdrawReports(transaction, sharedGames, keyId);
  const voidedIds = await voidGames(
    transaction,
    exclusiveGames.map((game) => game.id),
  );
  await recordGameHistory(transaction, voidedIds, { action: "voided", userId });
  return { voidedGameCount: voidedIds.length, keptGameCount: sharedGames.length };
}

/** Deletes the roster entries that only the key has listed, unless a box score needs them. */
async function deleteRosterEntries(transaction: WriteTransaction, keyId: number): Promise<void> {
  await lockAllTeams(transaction);
  await sql`
    delete from roster_entries entry
    where only_key_id = ${keyId} and not exists (
      select from box_lines join games on games.id = game_id
      where player_id = entry.player_id and season = entry.season
    )
  `.execute(transaction.database);
  transaction.publish("all");
}

/**
 * Voids the games that only feed key `keyId` has reported, and withdraws its reports of the others.
 * After an interruption, another call continues with the games that are left.
 */
export async function voidFeedKey(
  context: DataContext,
  keyId: number,
  userId: string,
): Promise<FeedKeyVoidResult> {
  const totals = { voidedGameCount: 0, keptGameCount: 0 };
  for (;;) {
    const { voidedGameCount, keptGameCount } = await runTransaction(context, (transaction) =>
      voidNextGames(transaction, keyId, userId),
    );
    totals.voidedGameCount += voidedGameCount;
    totals.keptGameCount += keptGameCount;
    if (voidedGameCount + keptGameCount < GAMES_PER_TRANSACTION) break;
  }
  await runTransaction(context, (transaction) => deleteRosterEntries(transaction, keyId));
  return totals;
}
