import { pick } from "es-toolkit";
import type { z } from "zod";

import type { BoxLineUpdate } from "@chalkline/core/schemas/feed";
import type { PlayUpdate } from "@chalkline/core/schemas/plays";
import { BATTING_KEYS, FIELDING_KEYS, PITCHING_KEYS } from "@chalkline/core/stats/seasonStats";

import type { ImportRun } from "./importRun";
import { readRows, type RowResult } from "./readRows";
import {
  battingRowSchema,
  fieldingRowSchema,
  pitchingRowSchema,
  playRowSchema,
  type boxRowSchema,
  type RowSchema,
} from "./rowSchemas";

/** The files that hold a list of rows for each game. */
export const LIST_KINDS = ["batting", "pitching", "fielding", "plays"] as const;
export type ListKind = (typeof LIST_KINDS)[number];

export const BOX_LINE_TYPES = { batting: "bat", pitching: "pitch", fielding: "field" } as const;

/** One row of such a file. A game's items sort by `order`, then stay in the order of the file. */
export interface ListItem {
  order: number;
  boxLine?: BoxLineUpdate;
  play?: PlayUpdate;
}

type ListRows = AsyncGenerator<RowResult<ListItem>>;

async function* readItems<Schema extends RowSchema>(
  run: ImportRun,
  path: string,
  schema: Schema,
  buildItem: (values: z.output<Schema>) => ListItem,
): ListRows {
  for await (const row of readRows(path, schema, run.reportProgress)) {
    yield "cause" in row
      ? row
      : { line: row.line, cells: row.cells, values: buildItem(row.values) };
  }
}

function buildPlayerFields({
  side,
  name,
  number,
  position,
  player_id,
  gs,
}: z.output<typeof boxRowSchema>) {
  return { side, name, number, position, playerSourceId: player_id, starter: gs };
}

function buildBattingItem(row: z.output<typeof battingRowSchema>): ListItem {
  const stats = pick(row, BATTING_KEYS);
  return { order: 0, boxLine: { type: "bat", stats, ...buildPlayerFields(row) } };
}

function buildPitchingItem(row: z.output<typeof pitchingRowSchema>): ListItem {
  const stats = pick(row, [...PITCHING_KEYS, "IP"]);
  return {
    order: row.order_appeared ?? 0,
    boxLine: { type: "pitch", stats, decision: row.decision, ...buildPlayerFields(row) },
  };
}

function buildFieldingItem(row: z.output<typeof fieldingRowSchema>): ListItem {
  const stats = pick(row, FIELDING_KEYS);
  stats.DP ??= row.idp;
  return { order: 0, boxLine: { type: "field", stats, ...buildPlayerFields(row) } };
}

function buildPlayItem(row: z.output<typeof playRowSchema>): ListItem {
  const { seq, inning, half, text, home_runs: homeRuns, away_runs: awayRuns } = row;
  return { order: seq, play: { seq, inning, half, text, homeRuns, awayRuns } };
}

export function readListRows(run: ImportRun, kind: ListKind, path: string): ListRows {
  switch (kind) {
    case "batting":
      return readItems(run, path, battingRowSchema, buildBattingItem);
    case "pitching":
      return readItems(run, path, pitchingRowSchema, buildPitchingItem);
    case "fielding":
      return readItems(run, path, fieldingRowSchema, buildFieldingItem);
    case "plays":
      return readItems(run, path, playRowSchema, buildPlayItem);
  }
}
