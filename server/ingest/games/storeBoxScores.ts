import { setImmediate as yieldToEventLoop } from "node:timers/promises";

import { groupBy, isEqual } from "es-toolkit";
import { sql } from "kysely";

import { upsertRows } from "../../platform/database/bulkWrites";
import type { Database } from "../../platform/database/schema";
import type { WriteTransaction } from "../../platform/database/transaction";
import {
  buildLineKey,
  buildRows,
  createRegistryLookup,
  createStoredLineLookup,
  getRoster,
  mergeLines,
  type LineDraft,
} from "./boxLineDrafts";
import type { DetailUpdate } from "./detailDigests";
import { PlayerRegistry } from "../../catalog/players/playerRegistry";
import { throwIfLimitExceeded } from "./keyLimits/keyLimitError";
import { PlayerLimiter } from "./keyLimits/playerLimiter";
import type { BoxLineRow } from "./tables";

async function deleteLines(database: Database, rows: BoxLineRow[]): Promise<void> {
  if (rows.length === 0) return;
  await sql`
    delete from box_lines
    where (game_id, player_id, type) in (
      select * from unnest(
        ${rows.map((row) => row.gameId)}::text[],
        ${rows.map((row) => row.playerId)}::text[],
        ${rows.map((row) => row.type)}::text[]
      )
    )
  `.execute(database);
}

/** Stores the rosters and box scores of `detailUpdates`. Returns the ids of games whose box changed. */
export async function storeBoxScores(
  transaction: WriteTransaction,
  detailUpdates: DetailUpdate[],
): Promise<Set<string>> {
  const { database } = transaction;
  const updates = detailUpdates.filter(
    ({ update, swapsSides, repeatsBox }) =>
      !repeatsBox && (update.box ?? update.roster ?? swapsSides),
  );
  if (updates.length === 0) return new Set();

  const storedGameIds = updates.flatMap(({ game }) => game.stored?.row.id ?? []);
  const storedRows = await database
    .selectFrom("boxLines")
    .selectAll()
    .where("gameId", "=", sql<string>`any(${storedGameIds})`)
    .execute();

  const storedLines = storedRows.map(({ playerId, ...line }): LineDraft => ({
    player: { id: playerId },
    ...line,
  }));
  const linesByGameId = groupBy(storedLines, (line) => line.gameId);
  // A pushed box score is stored line for line, unless two of its lines were one player's.
  const unidentifiedUpdates = updates.filter(
    ({ game, update, precedence, repeatsLineup }) =>
      !repeatsLineup ||
      precedence.kind !== "pushed" ||
      update.box?.length !== (linesByGameId[game.id]?.length ?? 0),
  );
  const registry = new PlayerRegistry();
  await registry.loadPlayers(
    database,
    unidentifiedUpdates.flatMap((accepted) => [
      getRoster(accepted, "home"),
      getRoster(accepted, "away"),
    ]),
    unidentifiedUpdates
      .flatMap(({ update }) => [...(update.box ?? []), ...(update.roster ?? [])])
      .flatMap((reference) => reference.playerSourceId ?? []),
  );
  const limiter = new PlayerLimiter(registry);
  for (const accepted of updates) {
    const lines = linesByGameId[accepted.game.id] ?? [];
    if (!unidentifiedUpdates.includes(accepted)) {
      linesByGameId[accepted.game.id] = mergeLines(lines, accepted, createStoredLineLookup(lines));
      continue;
    }
    // Matching names to long rosters is slow, and must not delay requests.
    await yieldToEventLoop();
    linesByGameId[accepted.game.id] = limiter.trackUpdate(accepted, () =>
      mergeLines(lines, accepted, createRegistryLookup(accepted, registry)),
    );
  }
  throwIfLimitExceeded(limiter.reasons);
  await registry.storePlayers(transaction);

  const rowsByKey = buildRows(Object.values(linesByGameId).flat());
  const storedRowsByKey = new Map(storedRows.map((row) => [buildLineKey(row), row]));
  const removedRows = storedRows.filter((row) => !rowsByKey.has(buildLineKey(row)));
  const changedRows = [...rowsByKey]
    .filter(([key, row]) => !isEqual(row, storedRowsByKey.get(key)))
    .map(([, row]) => row);
  await deleteLines(database, removedRows);
  await upsertRows(database, "boxLines", ["gameId", "playerId", "type"], changedRows);

  const affectedRows = [...removedRows, ...changedRows];
  for (const row of affectedRows) transaction.publish(`player:${row.playerId}`);
  return new Set(affectedRows.map((row) => row.gameId));
}
