import { z } from "zod";

import { dateSchema } from "@chalkline/core/schemas/common";

import { buildListSchema, textSchema } from "./values";

/** A row's cells, keyed by the headings of a web page's table. */
export type Cells = Record<string, string>;

interface RankingsTable {
  title: string;
  /** The date of the last games that the table counts. */
  date: string;
  rows: { rank: number; teamName: string; cells: Cells }[];
}

const responseSchema = z.object({
  title: textSchema,
  updated: textSchema,
  data: buildListSchema(z.record(z.string(), textSchema)),
});

const MONTH_PREFIXES = "jan feb mar apr may jun jul aug sep oct nov dec".split(" ");

/** Reads "Through Games JUN. 5, 2026" and "Through Games Jun. 04 2026". */
function parseTableDate(updated: string): string {
  const [, monthName = "", day = "", year = ""] =
    /([a-z]{3,9})\.? (\d{1,2}),? (\d{4})/.exec(updated.toLowerCase()) ?? [];
  const month = String(MONTH_PREFIXES.indexOf(monthName.slice(0, 3)) + 1);
  const date = dateSchema.safeParse(`${year}-${month.padStart(2, "0")}-${day.padStart(2, "0")}`);
  if (!date.success) throw new Error(`The table's "updated" holds no date: "${updated}".`);
  return date.data;
}

export function findCell(cells: Cells, headingPattern: RegExp): string {
  return Object.entries(cells).find(([heading]) => headingPattern.test(heading.trim()))?.[1] ?? "";
}

/** Reads a response of `/rankings`: a poll or the RPI. */
export function readRankingsTable(response: unknown): RankingsTable {
  const { title, updated, data } = responseSchema.parse(response);
  const rows = data
    .map((cells) => ({
      // A tied rank is "T4".
      rank: Number(/\d{1,3}/.exec(findCell(cells, /^rank/i))?.[0]),
      // Digits in parentheses are first-place votes, and letters are part of the name.
      teamName: findCell(cells, /^(team|school|college)/i).replace(/ ?\(\d+\)$/, ""),
      cells,
    }))
    .filter(({ rank, teamName }) => rank > 0 && teamName !== "");
  if (rows.length === 0) throw new Error("The table has no row with both a rank and a team.");
  return { title, date: parseTableDate(updated), rows };
}
