import { uniq, xor } from "es-toolkit";
import { sql } from "kysely";

import { replaceRows } from "../../platform/database/replaceRows";
import type { Database, Schema } from "../../platform/database/schema";

/** Above this, one statement for the whole scope is faster than one for each group. */
const MAX_SEPARATE_GROUP_COUNT = 12;

/** Reads `columns` as one tab-separated line a row, which is several times faster than as rows. */
async function listStoredLines(
  database: Database,
  table: string,
  scope: object,
  columns: string[],
): Promise<string[]> {
  const conditions = Object.entries(scope).map(([key, value]) => sql`${sql.ref(key)} = ${value}`);
  const fields = columns.map((column) => sql.ref(column));
  const { rows } = await sql<{ text: string | null }>`
    select string_agg(concat(${sql.join(fields, sql`, chr(9), `)}), chr(10)) as text
    from ${sql.table(table)} where ${sql.join(conditions, sql` and `)}
  `.execute(database);
  return rows[0]?.text?.split("\n") ?? [];
}

/**
 * `replaceRows` for thousands of `rows` of which few change. It sends only the groups, by
 * `groupColumn`, that differ from the stored ones. `rows` omit the columns of `scope`, and all have
 * the same properties, each a string, a number or `null`. Any other column is `null`.
 */
export async function replaceRowGroups<Table extends "rankings" | "headToHead">(
  database: Database,
  table: Table,
  scope: Partial<Schema[Table]>,
  groupColumn: keyof Schema[Table] & string,
  rows: Partial<Schema[Table]>[],
): Promise<void> {
  async function replaceScope(rowScope: typeof scope, scopeRows: typeof rows): Promise<void> {
    const fullRows = scopeRows.map((row) => ({ ...scope, ...row }) as Schema[Table]);
    await replaceRows(database, table, rowScope, fullRows);
  }

  const columns = uniq([groupColumn, ...Object.keys(rows[0] ?? {})]) as (typeof groupColumn)[];
  const storedLines = await listStoredLines(database, table, scope, columns);
  const expectedLines = rows.map((row) => columns.map((column) => row[column]).join("\t"));
  const changedGroups = uniq(xor(storedLines, expectedLines).map((line) => line.split("\t")[0]));
  if (changedGroups.length > MAX_SEPARATE_GROUP_COUNT) return replaceScope(scope, rows);

  for (const group of changedGroups) {
    const groupRows = rows.filter((row) => row[groupColumn] === group);
    await replaceScope({ ...scope, [groupColumn]: group }, groupRows);
  }
}
