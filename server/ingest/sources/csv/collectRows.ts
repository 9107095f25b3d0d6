import type { z } from "zod";

import { getSeasonOfDate } from "@chalkline/core/games/sports";

import { loadTeamMatcher } from "../../../catalog/teams/teamMatcher";
import { detectDateOrder, type DateReadings } from "./dates";
import { ImportFileError, type ImportRun } from "./importRun";
import { readRows } from "./readRows";
import type { RowSchema } from "./rowSchemas";

export type Row<Schema extends RowSchema> = z.output<Schema> & { line: number };

/** Reads a whole file, which must be of a kind that fits in memory, and reports its bad rows. */
export async function collectRows<Schema extends RowSchema>(
  run: ImportRun,
  path: string,
  schema: Schema,
): Promise<Row<Schema>[]> {
  const rows: Row<Schema>[] = [];
  for await (const row of readRows(path, schema, run.reportProgress)) {
    if ("cause" in row) run.reportProblem({ path, line: row.line, cause: row.cause });
    else rows.push({ ...row.values, line: row.line });
  }
  return rows;
}

/** A season also takes in the fall before it. */
function isInSeason(date: string, season: number): boolean {
  return date >= `${season - 1}-07-01` && getSeasonOfDate(date) <= season;
}

/** Gives each row of a file its date as YYYY-MM-DD. The order of day and month is never guessed. */
export function resolveDates<DatedRow extends { date: DateReadings; line: number }>(
  run: ImportRun,
  path: string,
  rows: DatedRow[],
): (Omit<DatedRow, "date"> & { date: string })[] {
  const order = run.dateOrder ?? detectDateOrder(rows.map((row) => row.date));
  const ambiguousRow = rows.find(({ date }) => date["month-first"] !== date["day-first"]);
  if (ambiguousRow && !order) {
    throw new ImportFileError(
      `the dates, such as that of line ${ambiguousRow.line}, do not show whether the month or the day comes first; pass --date-order or write YYYY-MM-DD`,
    );
  }

  return rows.flatMap((row) => {
    const date = row.date[order ?? "month-first"];
    if (date && isInSeason(date, run.season)) return { ...row, date };
    const cause = date ? `date ${date} is not in season ${run.season}` : `date is not ${order}`;
    run.reportProblem({ path, line: row.line, cause });
    return [];
  });
}

/** Reports and drops each row whose key repeats an earlier row's. */
export function rejectDuplicates<KeyedRow extends { line: number }>(
  run: ImportRun,
  path: string,
  rows: KeyedRow[],
  describeKey: (row: KeyedRow) => string,
): KeyedRow[] {
  const linesByKey = new Map<string, number>();
  return rows.filter((row) => {
    const key = describeKey(row);
    const earlierLine = linesByKey.get(key);
    if (earlierLine === undefined) linesByKey.set(key, row.line);
    else
      run.reportProblem({
        path,
        line: row.line,
        cause: `${key} is already on line ${earlierLine}`,
      });
    return earlierLine === undefined;
  });
}

/** Adds the id of each row's `team`, and reports the rows whose team is unknown or ambiguous. */
export async function resolveTeams<NamedRow extends { team: string; line: number }>(
  run: ImportRun,
  path: string,
  rows: NamedRow[],
): Promise<(NamedRow & { teamId: string })[]> {
  const matchTeam = await loadTeamMatcher(run.context.database, run.sport);
  return rows.flatMap((row) => {
    const match = matchTeam(row.team);
    if ("teamId" in match) return { ...row, ...match };
    run.reportProblem({ path, line: row.line, cause: match.reason });
    return [];
  });
}
