import { minBy } from "es-toolkit";

import { cleanCell } from "./cellParser";
import type { Cell } from "./cells";
import { ImportFileError } from "./importRun";
import { readRecords } from "./readRecords";
import type { RowSchema } from "./rowSchemas";

const DELIMITERS = [",", ";", "\t", "|"];
/** Titles and export details may come before the header. */
const MAX_HEADER_LINE = 30;

export interface Header {
  delimiter: string;
  line: number;
  names: Cell[];
  columnKeys: string[];
}

/** "Home Runs", "HOME_RUNS" and "homeRuns" are one column. */
function getColumnKey(name: string): string {
  return name.toLowerCase().replace(/[^a-z\d]/g, "");
}

/** Finds the first record, under any delimiter, that names every required column of `schema`. */
export async function findHeader(path: string, schema: RowSchema): Promise<Header> {
  const requiredColumns = Object.entries(schema.shape)
    .filter(([, cellSchema]) => !cellSchema.safeParse(undefined).success)
    .map(([column]) => column);
  const missingColumnLists = [requiredColumns];
  for (const delimiter of DELIMITERS) {
    for await (const { line, cells } of readRecords(path, delimiter)) {
      if (line > MAX_HEADER_LINE) break;
      const columnKeys = cells.map(getColumnKey);
      const missingColumns = requiredColumns.filter(
        (name) => !columnKeys.includes(getColumnKey(name)),
      );
      if (missingColumns.length === 0)
        return { delimiter, line, names: cells.map(cleanCell), columnKeys };
      missingColumnLists.push(missingColumns);
    }
  }
  const missingColumns = minBy(missingColumnLists, (columns) => columns.length) ?? [];
  throw new ImportFileError(
    `no header row has the required columns; missing ${missingColumns.join(", ")}`,
  );
}

export function findColumnIndex({ columnKeys }: Header, column: string): number {
  const key = getColumnKey(column);
  const index = columnKeys.indexOf(key);
  if (index !== columnKeys.lastIndexOf(key)) {
    throw new ImportFileError(`the header names the column ${column} twice`);
  }
  return index;
}
