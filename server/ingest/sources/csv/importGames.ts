import { chunk, compact, countBy, identity, sortBy } from "es-toolkit";

import type { GameUpdate } from "@chalkline/core/schemas/feed";

import { awaitAll } from "../../../platform/awaitAll";
import type { Database } from "../../../platform/database/schema";
import { applyParsedUpdates } from "../../games/applyGameUpdates";
import { parseUpdate, type ParsedUpdate } from "../../games/parseUpdate";
import type { ImportPaths } from "./findImportFiles";
import { LIST_KINDS } from "./gameLists";
import { loadGameTargets, type GameTarget } from "./gameTargets";
import { catchFileError, IMPORT_SOURCE, type ImportRun } from "./importRun";
import { stageListFile, type StagedFile } from "./stageListFile";
import { readStagedItems, runWithStagingTable } from "./stagingTable";

/** Games per transaction. Live feeds of the same teams wait while one is written, so it stays short. */
const BATCH_SIZE = 100;
const PROGRESS_BATCH_COUNT = 10;

/** Adds a game's staged box lines and plays. An empty list is left out, so the stored one stays. */
async function attachLists(
  connection: Database,
  files: StagedFile[],
  update: GameUpdate,
): Promise<GameUpdate> {
  const { sourceId } = update;
  if (!sourceId || files.length === 0) return update;
  const kinds = files
    .filter((file) => !file.skippedSourceIds.has(sourceId))
    .map((file) => file.kind);
  const items = sortBy(await readStagedItems(connection, sourceId, kinds), ["order"]);
  const box = compact(items.map((item) => item.boxLine));
  const plays = compact(items.map((item) => item.play));
  return { ...update, ...(box.length > 0 && { box }), ...(plays.length > 0 && { plays }) };
}

async function loadUpdates(
  connection: Database,
  files: StagedFile[],
  batch: GameTarget[] = [],
): Promise<ParsedUpdate[]> {
  const updates: ParsedUpdate[] = [];
  for (const { update } of batch) {
    updates.push(parseUpdate(await attachLists(connection, files, update)));
  }
  return updates;
}

async function writeGames(
  run: ImportRun,
  connection: Database,
  files: StagedFile[],
  targets: GameTarget[],
): Promise<void> {
  const batches = chunk(targets, BATCH_SIZE);
  let acceptedCount = 0;
  const staleReasons: string[] = [];
  let updates = await loadUpdates(connection, files, batches[0]);
  for (const [batchIndex, batch] of batches.entries()) {
    // The next batch is loaded and validated while PostgreSQL writes this one.
    const writing = applyParsedUpdates(
      run.context,
      updates.map((parsed) => ({ source: IMPORT_SOURCE, parsed })),
    );
    const loading = loadUpdates(connection, files, batches[batchIndex + 1]);
    const [results, nextUpdates] = await awaitAll([writing, loading]);
    updates = nextUpdates;
    for (const [index, { outcome, reason }] of results.entries()) {
      const origin = batch[index]?.origin;
      if (outcome === "applied") acceptedCount++;
      else if (outcome === "stale") staleReasons.push(reason ?? outcome);
      else if (origin) run.reportProblem({ ...origin, cause: reason ?? outcome });
    }
    if ((batchIndex + 1) % PROGRESS_BATCH_COUNT === 0 || batchIndex === batches.length - 1) {
      run.reportProgress(`Games: ${acceptedCount} of ${targets.length}`);
    }
  }
  // A file may lag behind the feeds, as a schedule does once its games are played. That is no error.
  for (const [reason, count] of Object.entries(countBy(staleReasons, identity))) {
    run.reportProgress(`Games left as they are: ${count}. ${reason}`);
  }
}

/** Imports games, box lines and plays. Each game is written whole, by one update. */
export async function importGames(run: ImportRun, paths: ImportPaths): Promise<void> {
  if (!paths.games && !LIST_KINDS.some((kind) => paths[kind])) return;
  const targets = await loadGameTargets(run, paths.games);

  await runWithStagingTable(run.context.database, async (connection) => {
    const files: StagedFile[] = [];
    for (const kind of LIST_KINDS) {
      const path = paths[kind];
      if (!path) continue;
      const file = await catchFileError(run, path, () =>
        stageListFile(run, connection, { kind, path }, targets),
      );
      if (file) files.push(file);
    }
    const mentionedTargets = targets.filter((target) => target.origin);
    await writeGames(run, connection, files, mentionedTargets);
  });
}
