import { isEqual } from "es-toolkit";

import { upsertRows } from "../../platform/database/bulkWrites";
import type { Database } from "../../platform/database/schema";
import type { WriteTransaction } from "../../platform/database/transaction";
import { recordDetailDigests } from "./detailDigests";
import type { GameBatch } from "./gameBatch";
import type { GameChange, SourceKind } from "./gameChange";
import { assignIds } from "../../platform/database/ids";
import { buildGameColumns } from "./gameRows";
import type { GameDraft } from "./loadGameDrafts";
import { storeBoxScores } from "./storeBoxScores";
import { storeGameBaselines } from "./storeGameBaselines";
import { storePlays } from "./storePlays";
import type { GameRow } from "./tables";

/** The row of a changed game. Its `updatedAt` is the source's, raised to exceed the previous one. */
export function buildChangedRow(
  { id, fields, stored, sourceUpdatedAt }: GameDraft,
  now: Date,
): GameRow {
  const updatedAtMs = Math.max(
    sourceUpdatedAt ? Date.parse(sourceUpdatedAt) : 0,
    stored ? Date.parse(stored.row.updatedAt) + 1 : 0,
  );
  return {
    id,
    ...buildGameColumns(fields, stored?.row),
    bracketNodeId: stored?.row.bracketNodeId ?? null,
    updatedAt: new Date(updatedAtMs).toISOString(),
    finalizedAt: fields.status === "final" ? (stored?.row.finalizedAt ?? now.toISOString()) : null,
  };
}

async function storeFeedStates(database: Database, games: GameDraft[]): Promise<void> {
  const stateRows = games
    .filter((game) => !isEqual(game.state, game.stored?.state))
    .map((game) => ({ gameId: game.id, state: game.state }));
  await upsertRows(database, "gameFeedStates", ["gameId"], stateRows);

  const linkRows = games.flatMap((game) =>
    game.sourceLinks
      .filter((link) => !game.stored?.sourceLinks.includes(link))
      .map(({ sourceKey, ...link }) => ({
        ...link,
        source: sourceKey,
        sport: game.fields.sport,
        gameId: game.id,
      })),
  );
  await upsertRows(database, "gameSourceIds", ["sourceId", "source", "sport", "season"], linkRows);
}

async function storeOverrides({ database, now }: WriteTransaction, games: GameDraft[]) {
  const changedGames = games.filter((game) => game.overrides !== (game.stored?.overrides ?? null));
  const rows = changedGames.flatMap(({ id, overrides }) =>
    overrides ? { gameId: id, fields: overrides, correctedAt: now.toISOString() } : [],
  );
  await upsertRows(database, "gameCorrections", ["gameId"], rows);

  const releasedIds = changedGames.filter((game) => !game.overrides).map((game) => game.id);
  if (releasedIds.length === 0) return;
  await database.deleteFrom("gameCorrections").where("gameId", "in", releasedIds).execute();
}

/** Writes what `batch` changed, in a number of statements that does not depend on its size. */
export async function storeGameBatch(
  transaction: WriteTransaction,
  { games, acceptedUpdates }: GameBatch,
  sourceKind: SourceKind,
): Promise<GameChange[]> {
  const { database, now } = transaction;

  const newGames = games.filter((game) => !game.stored);
  await assignIds(database, "game_ids", newGames);
  await upsertRows(
    database,
    "games",
    ["id"],
    newGames.map((game) => buildChangedRow(game, now)),
  );
  await storeGameBaselines(database, games);
  const detailUpdates = acceptedUpdates.map(recordDetailDigests);
  await storeFeedStates(database, games);
  await storeOverrides(transaction, games);
  const boxChangedIds = await storeBoxScores(transaction, detailUpdates);
  const playsChangedIds = await storePlays(database, detailUpdates);

  const changes = games.flatMap((game): GameChange[] => {
    const boxChanged = boxChangedIds.has(game.id);
    const playsChanged = playsChangedIds.has(game.id);
    if (!boxChanged && !playsChanged && isEqual(game.fields, game.stored?.fields)) return [];
    const previous = game.stored?.row ?? null;
    const current = buildChangedRow(game, now);
    return [{ previous, current, sourceKind, boxChanged, playsChanged }];
  });
  const updatedRows = changes.filter((change) => change.previous).map((change) => change.current);
  await upsertRows(database, "games", ["id"], updatedRows);
  return changes;
}
