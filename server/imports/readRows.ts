import { basename } from "node:path";

import { memoize, minBy } from "es-toolkit";
import type { z } from "zod";

import type { Cell } from "./cells";
import { ImportFileError } from "./importRun";
import { readRecords } from "./readRecords";

const DELIMITERS = [",", ";", "\t", "|"];
/** Titles and export details may come before the header. */
const MAX_HEADER_LINE = 30;
const MAX_MEMOIZED_LENGTH = 20;
const BLANK_CELL = /^(-*|n\/a|N\/A|NA)$/;
/** Some programs save the id, flag or count 1 as 1.0. */
const WHOLE_DECIMAL = /^(\d+)\.0+$/;
/** Nearly every cell is printable ASCII with single spaces between words, and needs no cleaning. */
const CLEAN_TEXT = /^[!-~]+( [!-~]+)*$/;

/** A schema whose keys are a file's column names. */
export type RowSchema = z.ZodObject<Record<string, z.ZodType>>;

export type RowResult<Values> = { line: number; cells: Record<string, Cell> } & (
  { values: Values } | { cause: string }
);

interface Header {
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

function findColumnIndex({ columnKeys }: Header, column: string): number {
  const key = getColumnKey(column);
  const index = columnKeys.indexOf(key);
  if (index !== columnKeys.lastIndexOf(key)) {
    throw new ImportFileError(`the header names the column ${column} twice`);
  }
  return index;
}

function cleanCell(rawText: string): Cell {
  const text = CLEAN_TEXT.test(rawText)
    ? rawText
    : rawText
        .normalize("NFC")
        .replace(/[\s\p{Cc}]+/gu, " ")
        .trim();
  return BLANK_CELL.test(text) ? undefined : text.replace(WHOLE_DECIMAL, "$1");
}

/** Why a record's cells cannot be trusted to line up with `header`. */
function findCellCountFault(
  cells: string[],
  { columnKeys, delimiter }: Header,
): string | undefined {
  const hasMissingCells = columnKeys.slice(cells.length).some(Boolean);
  const hasExtraCells = cells.slice(columnKeys.length).some(cleanCell);
  if (hasMissingCells || hasExtraCells) {
    return `expected ${columnKeys.length} cells, found ${cells.length}; check for a missing or unquoted ${JSON.stringify(delimiter)}`;
  }
}

interface CellResult {
  text: Cell;
  value: unknown;
  cause: string | undefined;
}

function describeIssue(column: string, text: Cell, issue: z.core.$ZodIssue): string {
  if (text === undefined) return `${column} is blank`;
  // Every cell is text, so only a failed conversion to a number has the wrong type.
  const message = issue.code === "invalid_type" ? "expected a whole number" : issue.message;
  return `${column} is ${JSON.stringify(text.slice(0, 60))}: ${message}`;
}

/** A season has millions of short cells but few distinct ones, so their results are reused. */
function createCellParser(column: string, schema: z.ZodType): (rawText: string) => CellResult {
  function parseCell(rawText: string): CellResult {
    const text = cleanCell(rawText);
    if (text?.includes("\uFFFD")) {
      return {
        text,
        value: undefined,
        cause: `${column} is not UTF-8; save the file as "CSV UTF-8"`,
      };
    }
    const { data, error } = schema.safeParse(text);
    const issue = error?.issues[0];
    return { text, value: data, cause: issue && describeIssue(column, text, issue) };
  }
  const parseShortCell = memoize(parseCell);
  return (rawText) =>
    rawText.length <= MAX_MEMOIZED_LENGTH ? parseShortCell(rawText) : parseCell(rawText);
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
    let cause = findCellCountFault(record.cells, header);
    for (const { name, index, parseCell } of columns) {
      const result = parseCell(record.cells[index] ?? "");
      cells[name] = result.text;
      values[name] = result.value;
      cause ??= result.cause;
    }
    yield cause ? { line, cells, cause } : { line, cells, values: values as z.output<Schema> };
  }
}
