import { basename } from "node:path";

import type { z } from "zod";

import { cleanCell, createCellParser } from "./cellParser";
import type { Cell } from "./cells";
import { findColumnIndex, findHeader, type Header } from "./header";
import { readRecords } from "./readRecords";
import type { RowSchema } from "./rowSchemas";

export type RowResult<Values> = { line: number; cells: Record<string, Cell> } & (
  { values: Values } | { cause: string }
);

/** Why a record's cells cannot be trusted to line up with `header`. */
function findCellCountError(
  cells: string[],
  { columnKeys, delimiter }: Header,
): string | undefined {
  const hasMissingCells = columnKeys.slice(cells.length).some(Boolean);
  const hasExtraCells = cells.slice(columnKeys.length).some(cleanCell);
  if (hasMissingCells || hasExtraCells) {
    return `expected ${columnKeys.length} cells, found ${cells.length}; check for a missing or unquoted ${JSON.stringify(delimiter)}`;
  }
}

/** Streams a file's non-empty rows, each with its values or the cause of its rejection. */
export async function* readRows<Schema extends RowSchema>(
  path: string,
  schema: Schema,
  reportNote: (message: string) => void,
): AsyncGenerator<RowResult<z.output<Schema>>> {
  const header = await findHeader(path, schema);
  const columns = Object.entries(schema.shape)
    .map(([name, cellSchema]) => ({
      name,
      index: findColumnIndex(header, name),
      parseCell: createCellParser(name, cellSchema),
    }))
    .filter(({ index }) => index >= 0);
  const ignoredNames = header.names.filter(
    (name, index) => name && !columns.some((column) => column.index === index),
  );
  if (ignoredNames.length > 0) {
    reportNote(`Columns ignored in ${basename(path)}: ${ignoredNames.join(", ")}`);
  }

  for await (const record of readRecords(path, header.delimiter)) {
    const { line } = record;
    if (line <= header.line || !record.cells.some(cleanCell)) continue;

    const cells: Record<string, Cell> = {};
    const values: Record<string, unknown> = {};
    let cause = findCellCountError(record.cells, header);
    for (const { name, index, parseCell } of columns) {
      const result = parseCell(record.cells[index] ?? "");
      cells[name] = result.text;
      values[name] = result.value;
      cause ??= result.cause;
    }
    yield cause ? { line, cells, cause } : { line, cells, values: values as z.output<Schema> };
  }
}
