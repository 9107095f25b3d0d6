import { chunk, sortBy } from "es-toolkit";

import type { GameUpdate } from "@chalkline/core/schemas/feed";

import type { Database } from "../database/schema";
import { applyGameUpdates } from "../games/applyGameUpdates";
import type { ImportPaths } from "./findImportFiles";
import { LIST_KINDS, type ListItem } from "./gameLists";
import { loadGameTargets, type GameTarget } from "./gameTargets";
import { catchFileError, IMPORT_SOURCE, type ImportRun } from "./importRun";
import { stageListFile, type StagedFile } from "./stageListFile";
import { readStagedItems, runWithStagingTable } from "./stagingTable";

/** Games per transaction. Live feeds wait while one is written, so it stays short. */
const BATCH_SIZE = 50;
const PROGRESS_BATCH_COUNT = 20;

type ItemsBySourceId = Map<string | undefined, ListItem[]>;

async function loadBatchItems(
  connection: Database,
  files: StagedFile[],
  batchIndex: number,
): Promise<ItemsBySourceId> {
  const itemsBySourceId: ItemsBySourceId = new Map();
  for (const { kind, skippedSourceIds } of files) {
    for (const { sourceId, item } of await readStagedItems(connection, kind, batchIndex)) {
      if (skippedSourceIds.has(sourceId)) continue;
      const items = itemsBySourceId.get(sourceId) ?? [];
      items.push(item);
      itemsBySourceId.set(sourceId, items);
    }
  }
  return itemsBySourceId;
}

/** An empty list is left out, so that the stored one stays. */
function attachLists(update: GameUpdate, items: ListItem[] = []): GameUpdate {
  const sortedItems = sortBy(items, ["order"]);
  const box = sortedItems.flatMap((item) => item.boxLine ?? []);
  const plays = sortedItems.flatMap((item) => item.play ?? []);
  return { ...update, ...(box.length > 0 && { box }), ...(plays.length > 0 && { plays }) };
}

/** Writes the games of `batch` that a file mentions, and resolves to how many were accepted. */
async function writeBatch(
  run: ImportRun,
  batch: GameTarget[],
  items: ItemsBySourceId,
): Promise<number> {
  const targets = batch.filter((target) => target.origin);
  if (targets.length === 0) return 0;

  const updates = targets.map(({ update }) => attachLists(update, items.get(update.sourceId)));
  const results = await applyGameUpdates(run.context, updates, IMPORT_SOURCE);
  for (const [index, { outcome, reason }] of results.entries()) {
    const origin = targets[index]?.origin;
    if (origin && outcome !== "applied") run.reportProblem({ ...origin, cause: reason ?? outcome });
  }
  return results.filter(({ outcome }) => outcome === "applied").length;
}

/** Imports games, box lines and plays. Each game is written whole, by one update. */
export async function importGames(run: ImportRun, paths: ImportPaths): Promise<void> {
  if (!paths.games && !LIST_KINDS.some((kind) => paths[kind])) return;
  const targets = await loadGameTargets(run, paths.games);
  const batches = chunk(targets, BATCH_SIZE);

  await runWithStagingTable(run.context.database, async (connection) => {
    const files: StagedFile[] = [];
    for (const kind of LIST_KINDS) {
      const path = paths[kind];
      if (!path) continue;
      const file = await catchFileError(run, path, () =>
        stageListFile(run, connection, { kind, path }, batches),
      );
      if (file) files.push(file);
    }

    const totalCount = targets.filter((target) => target.origin).length;
    let acceptedCount = 0;
    for (const [index, batch] of batches.entries()) {
      acceptedCount += await writeBatch(run, batch, await loadBatchItems(connection, files, index));
      if ((index + 1) % PROGRESS_BATCH_COUNT === 0 || index === batches.length - 1) {
        run.reportProgress(`Games: ${acceptedCount} of ${totalCount}`);
      }
    }
  });
}
