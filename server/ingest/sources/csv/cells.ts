import { z } from "zod";

import { parseStageName } from "@chalkline/core/games/stageNames";
import { idSchema, timestampSchema } from "@chalkline/core/schemas/common";
import { stageSchema } from "@chalkline/core/schemas/games";

import { parseDateReadings } from "./dates";

/** A cell's trimmed text, or `undefined` if it is blank or its column is absent. */
export type Cell = string | undefined;

/** Converts a cell's text with `convert`, then validates the result with `schema`. */
function createCell<Schema extends z.ZodType>(convert: (text: string) => unknown, schema: Schema) {
  return z.preprocess((cell: Cell) => (cell === undefined ? undefined : convert(cell)), schema);
}

export function createNumberCell<Schema extends z.ZodType>(schema: Schema) {
  return createCell(Number, schema);
}

/** "Final." is "final", and "1E+00" is "1". */
function normalizeKeyword(text: string): string {
  const number = Number(text);
  return Number.isNaN(number) ? text.toLowerCase().replace(/\.$/, "") : String(number);
}

export function createKeywordCell<const Value>(valuesByKeyword: Record<string, Value>) {
  const values = new Map(Object.entries(valuesByKeyword));
  const message = `expected one of ${[...values.keys()].join(", ")}`;
  return z.string().transform((text, context) => {
    const value = values.get(normalizeKeyword(text));
    if (value !== undefined) return value;
    context.addIssue(message);
    return z.NEVER;
  });
}

const FALSE_KEYWORDS = { "0": false, false: false, no: false, n: false };
const TRUE_KEYWORDS = { "1": true, true: true, yes: true, y: true };

export const flagCell = createKeywordCell({ ...FALSE_KEYWORDS, ...TRUE_KEYWORDS }).optional();

export const stageCell = createCell(
  (text) => parseStageName(text) ?? text,
  z.enum(stageSchema.options, `expected one of ${stageSchema.options.join(", ")}`).optional(),
);

/** A flag, or the name of a round. A name such as "regional" also states the stage. */
export const postseasonCell = z
  .string()
  .transform((text) => {
    const stage = parseStageName(text);
    const isFalse = Object.hasOwn(FALSE_KEYWORDS, normalizeKeyword(text));
    return { stage, isPostseason: !isFalse && stage !== "regular" && stage !== "exhibition" };
  })
  .optional();

export const idCell = idSchema.refine(
  (id) => !/^\d(\.\d+)?e\+\d+$/i.test(id),
  "a spreadsheet has rounded this id; format the column as text",
);

export const dateCell = z
  .string()
  .transform(parseDateReadings)
  .refine((readings) => Object.values(readings).some(Boolean), "expected a date, as in 2025-03-01");

/** Adds the "T", the seconds and the offset's colon where they are left out. */
function normalizeTimestamp(text: string): string | undefined {
  if (/^tb[ad]$/i.test(text)) return undefined;
  return text
    .toUpperCase()
    .replace(/^(\S{10}) /, "$1T")
    .replace(/ ?([+-]\d\d):?(\d\d)$/, "$1:$2")
    .replace(/(T\d\d:\d\d)(?!:)/, "$1:00");
}

export const startTimeCell = createCell(
  normalizeTimestamp,
  z
    .string()
    .refine(
      (text) => timestampSchema.safeParse(text).success,
      "expected TBA, or a date and time with its UTC offset, as in 2025-03-01 18:30-05:00",
    )
    .transform((text) => new Date(text).toISOString())
    .optional(),
);

/** Writes abbreviations in capitals: "ph/2b" is "PH/2B", and "Catcher" stays as it is. */
export function createPositionCell<Schema extends z.ZodType>(schema: Schema) {
  return createCell((text) => text.replace(/\b\w{1,3}\b/g, (word) => word.toUpperCase()), schema);
}

export const colorCell = createCell(
  (text) => `#${text.replace(/^#/, "").toUpperCase()}`,
  z
    .string()
    .regex(/^#[\dA-F]{6}$/, "expected a colour, as in #461D7C")
    .optional(),
);
