import { basename } from "node:path";

import { isEqual } from "es-toolkit";

import type { Database } from "../../../platform/database/schema";
import { loadTeamMatcher, type TeamMatcher } from "../../../catalog/teams/teamMatcher";
import { BOX_LINE_TYPES, readListRows, type ListItem, type ListKind } from "./gameLists";
import type { GameTarget } from "./gameTargets";
import type { ImportRun } from "./importRun";
import type { RowResult } from "./readRows";
import { writeStagedItems, type StagedItem } from "./stagingTable";

const BUFFER_ROW_COUNT = 5000;
const PROGRESS_ROW_COUNT = 200_000;

export interface StagedFile {
  kind: ListKind;
  /** Games that keep their stored list, because replacing it would lose the data of a bad row. */
  skippedSourceIds: Set<string>;
}

/** Rejects a box row whose `team` is not the team on its `side` of the game. */
function checkTeam(row: RowResult<ListItem>, { update }: GameTarget, matchTeam: TeamMatcher) {
  const { line, cells } = row;
  const side = "values" in row ? row.values.boxLine?.side : undefined;
  if (!side || !cells.team || isSameTeam(cells.team, update[side], matchTeam)) return row;
  return { line, cells, cause: `team is ${cells.team}, but the ${side} side is ${update[side]}` };
}

/** Names that match no team count as the same: the game is about to create that opponent. */
function isSameTeam(firstName: string, secondName: string, matchTeam: TeamMatcher): boolean {
  const [first, second] = [matchTeam(firstName), matchTeam(secondName)];
  return ("reason" in first && "reason" in second) || isEqual(first, second);
}

async function hasStoredList(database: Database, gameId: string, kind: ListKind): Promise<boolean> {
  const query =
    kind === "plays"
      ? database.selectFrom("gamePlays").select("gameId").where("gameId", "=", gameId)
      : database
          .selectFrom("boxLines")
          .select("gameId")
          .where("gameId", "=", gameId)
          .where("type", "=", BOX_LINE_TYPES[kind]);
  return (await query.executeTakeFirst()) !== undefined;
}

/** Streams the good rows of one file into the staging table on `connection`, and reports the rest. */
export async function stageListFile(
  run: ImportRun,
  connection: Database,
  { kind, path }: { kind: ListKind; path: string },
  targets: GameTarget[],
): Promise<StagedFile> {
  const matchTeam = await loadTeamMatcher(connection, run.sport);
  const gamesBySourceId = new Map(targets.map((target) => [target.update.sourceId, target]));
  const sourceIdsWithInvalidRows = new Set<string>();
  const buffer: StagedItem[] = [];
  let rowCount = 0;
  const reportRowCount = () => run.reportProgress(`Rows read from ${basename(path)}: ${rowCount}`);

  for await (const uncheckedRow of readListRows(run, kind, path)) {
    if (++rowCount % PROGRESS_ROW_COUNT === 0) reportRowCount();
    const { line, cells } = uncheckedRow;
    const sourceId = cells.game_id ?? "";
    const game = gamesBySourceId.get(sourceId);
    // Scoring programs number empty plays, which have nothing to import.
    if (game && kind === "plays" && !cells.half && !cells.text) continue;

    const row = game ? checkTeam(uncheckedRow, game, matchTeam) : uncheckedRow;
    if ("cause" in row) {
      run.reportProblem({ path, line, cause: row.cause });
      sourceIdsWithInvalidRows.add(sourceId);
    } else if (!game) {
      run.reportProblem({
        path,
        line,
        cause: `no game of season ${run.season} has game_id ${sourceId}`,
      });
    } else {
      game.origin ??= { path, line };
      buffer.push({ sourceId, item: row.values });
    }
    if (buffer.length === BUFFER_ROW_COUNT)
      await writeStagedItems(connection, kind, buffer.splice(0));
  }
  await writeStagedItems(connection, kind, buffer);
  reportRowCount();

  const skippedSourceIds = new Set<string>();
  for (const sourceId of sourceIdsWithInvalidRows) {
    const storedId = gamesBySourceId.get(sourceId)?.storedId;
    if (storedId && (await hasStoredList(connection, storedId, kind)))
      skippedSourceIds.add(sourceId);
  }
  return { kind, skippedSourceIds };
}
