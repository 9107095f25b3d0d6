import { minBy } from "es-toolkit";
import type { z } from "zod";

import type { Cell } from "./cells";
import { ImportFileError } from "./importRun";
import { readRecords } from "./readRecords";

const DELIMITERS = [",", ";", "\t", "|"];
/** Titles and export details may come before the header. */
const MAX_HEADER_LINE = 30;
const BLANK_CELL = /^(-*|n\/a|N\/A|NA)$/;
/** Some programs save the id, flag or count 1 as 1.0. */
const WHOLE_DECIMAL = /^(\d+)\.0+$/;
const PRINTABLE_ASCII = /^[ -~]*$/;

/** A schema whose keys are a file's column names. */
export type RowSchema = z.ZodObject<Record<string, z.ZodType>>;

export type RowResult<Values> = { line: number; cells: Record<string, Cell> } & (
  { values: Values } | { cause: string }
);

interface Header {
  delimiter: string;
  line: number;
  columnKeys: string[];
}

/** "Home Runs", "HOME_RUNS" and "homeRuns" are one column. */
function getColumnKey(name: string): string {
  return name.toLowerCase().replace(/[^a-z\d]/g, "");
}

/** Finds the first record, under any delimiter, that names every required column of `schema`. */
async function findHeader(path: string, schema: RowSchema): Promise<Header> {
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
      if (missingColumns.length === 0) return { delimiter, line, columnKeys };
      missingColumnLists.push(missingColumns);
    }
  }
  const missingColumns = minBy(missingColumnLists, (columns) => columns.length) ?? [];
  throw new ImportFileError(
    `no header row has the required columns; missing ${missingColumns.join(", ")}`,
  );
}

function findColumnIndex({ columnKeys }: Header, column: string): number {
  const key = getColumnKey(column);
  const index = columnKeys.indexOf(key);
  if (index !== columnKeys.lastIndexOf(key)) {
    throw new ImportFileError(`the header names the column ${column} twice`);
  }
  return index;
}

function cleanCell(rawText = ""): Cell {
  const text = PRINTABLE_ASCII.test(rawText)
    ? rawText.trim()
    : rawText
        .normalize("NFC")
        .replace(/[\s\p{Cc}]+/gu, " ")
        .trim();
  return BLANK_CELL.test(text) ? undefined : text.replace(WHOLE_DECIMAL, "$1");
}

/** Why a record's cells cannot be trusted to line up with `header` or to hold the saved text. */
function findRecordFault(cells: string[], { columnKeys, delimiter }: Header): string | undefined {
  const hasMissingCells = columnKeys.slice(cells.length).some(Boolean);
  const hasExtraCells = cells.slice(columnKeys.length).some(cleanCell);
  if (hasMissingCells || hasExtraCells) {
    return `expected ${columnKeys.length} cells, found ${cells.length}; check for a missing or unquoted ${JSON.stringify(delimiter)}`;
  }
  if (cells.some((cell) => cell.includes("\uFFFD"))) {
    return 'the text is not UTF-8; save the file as "CSV UTF-8"';
  }
}

function describeIssue(issue: z.core.$ZodIssue, cells: Record<string, Cell>): string {
  const column = String(issue.path[0]);
  if (cells[column] === undefined) return `${column} is blank`;
  // Every cell is text, so only a failed conversion to a number has the wrong type.
  const message = issue.code === "invalid_type" ? "expected a whole number" : issue.message;
  return `${column} is ${JSON.stringify(cells[column].slice(0, 60))}: ${message}`;
}

/** Streams a file's non-empty rows, each with its values or the cause of its rejection. */
export async function* readRows<Schema extends RowSchema>(
  path: string,
  schema: Schema,
): AsyncGenerator<RowResult<z.output<Schema>>> {
  const header = await findHeader(path, schema);
  const columns = Object.keys(schema.shape).map((name) => ({
    name,
    index: findColumnIndex(header, name),
  }));

  for await (const record of readRecords(path, header.delimiter)) {
    const { line } = record;
    if (line <= header.line || !record.cells.some(cleanCell)) continue;

    const cells: Record<string, Cell> = {};
    for (const { name, index } of columns) cells[name] = cleanCell(record.cells[index]);
    const fault = findRecordFault(record.cells, header);
    if (fault) {
      yield { line, cells, cause: fault };
      continue;
    }
    const { data, error } = schema.safeParse(cells);
    yield error
      ? { line, cells, cause: error.issues.map((issue) => describeIssue(issue, cells)).join("; ") }
      : { line, cells, values: data };
  }
}
