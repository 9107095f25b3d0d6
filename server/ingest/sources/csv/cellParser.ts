import { memoize } from "es-toolkit";
import type { z } from "zod";

import type { Cell } from "./cells";

const MAX_MEMOIZED_LENGTH = 20;
const BLANK_CELL = /^(-*|n\/a|N\/A|NA)$/;
/** Some programs save the id, flag or count 1 as 1.0. */
const WHOLE_DECIMAL = /^(\d+)\.0+$/;
/** Nearly every cell is printable ASCII with single spaces between words, and needs no cleaning. */
const CLEAN_TEXT = /^[!-~]+( [!-~]+)*$/;

export function cleanCell(rawText: string): Cell {
  const text = CLEAN_TEXT.test(rawText)
    ? rawText
    : rawText
        .normalize("NFC")
        .replace(/[\s\p{Cc}]+/gu, " ")
        .trim();
  return BLANK_CELL.test(text) ? undefined : text.replace(WHOLE_DECIMAL, "$1");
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
export function createCellParser(
  column: string,
  schema: z.ZodType,
): (rawText: string) => CellResult {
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
