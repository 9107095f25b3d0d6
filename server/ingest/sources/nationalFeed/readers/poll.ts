import { z } from "zod";

import { dateSchema } from "@chalkline/core/schemas/common";

import { buildListSchema, textSchema } from "./values";

export interface Poll {
  name: string;
  date: string;
  ranks: { rank: number; teamName: string }[];
}

const replySchema = z.object({
  title: textSchema,
  updated: textSchema,
  data: buildListSchema(z.record(z.string(), textSchema)),
});

const MONTH_PREFIXES = "jan feb mar apr may jun jul aug sep oct nov dec".split(" ");

/** Reads "Through Games JUN. 5, 2026" and "Through Games Jun. 04 2026". */
function parsePollDate(updated: string): string {
  const [, monthName = "", day = "", year = ""] =
    /([a-z]{3,9})\.? (\d{1,2}),? (\d{4})/.exec(updated.toLowerCase()) ?? [];
  const month = String(MONTH_PREFIXES.indexOf(monthName.slice(0, 3)) + 1);
  const date = dateSchema.safeParse(`${year}-${month.padStart(2, "0")}-${day.padStart(2, "0")}`);
  if (!date.success) throw new Error(`The poll's "updated" holds no date: "${updated}".`);
  return date.data;
}

function findCell(row: Record<string, string>, headingPattern: RegExp): string {
  return Object.entries(row).find(([heading]) => headingPattern.test(heading.trim()))?.[1] ?? "";
}

/** Reads the reply of `/rankings`, whose rows are keyed by the headings of a web page's table. */
export function readPoll(reply: unknown): Poll {
  const { title, updated, data } = replySchema.parse(reply);
  const ranks = data
    .map((row) => ({
      // A tied rank is "T4".
      rank: Number(/\d{1,3}/.exec(findCell(row, /^rank/i))?.[0]),
      // Digits in parentheses are first-place votes, and letters are part of the name.
      teamName: findCell(row, /^(team|school|college)/i).replace(/ ?\(\d+\)$/, ""),
    }))
    .filter(({ rank, teamName }) => rank > 0 && teamName !== "");
  if (ranks.length === 0) throw new Error("The poll has no row with both a rank and a team.");
  return { name: title || "Top 25", date: parsePollDate(updated), ranks };
}
