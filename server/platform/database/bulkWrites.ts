import { mapKeys, memoize, snakeCase } from "es-toolkit";
import { CompiledQuery, type Selectable } from "kysely";

import type { Database, Schema } from "./schema";

type Row<Table extends keyof Schema> = Partial<Selectable<Schema[Table]>>;

/** Table and column names come from `Schema`, never from input, so they are safe as raw SQL. */
const getSqlName = memoize(snakeCase);

function joinColumns(names: string[]): string {
  return names.map((name) => `"${getSqlName(name)}"`).join(", ");
}

/** The JSON that `json_populate_recordset` reads. */
export function serializeRows(rows: object[]): string {
  return JSON.stringify(rows.map((row) => mapKeys(row, (_value, name) => getSqlName(name))));
}

/** Sends all rows as one JSON parameter, so that the statement's size does not grow with them. */
async function insertRows(
  database: Database,
  table: string,
  rows: Record<string, unknown>[],
  buildConflictClause: (names: string[]) => string,
): Promise<void> {
  if (!rows[0]) return;
  const names = Object.keys(rows[0]);
  const statement = `
    insert into "${getSqlName(table)}" (${joinColumns(names)})
    select ${joinColumns(names)} from json_populate_recordset(null::"${getSqlName(table)}", $1)
    on conflict ${buildConflictClause(names)}
  `;
  await database.executeQuery(CompiledQuery.raw(statement, [serializeRows(rows)]));
}

/** Inserts the rows whose keys are not stored yet. All rows must have the same properties. */
export function insertMissingRows<Table extends keyof Schema>(
  database: Database,
  table: Table,
  rows: Row<Table>[],
): Promise<void> {
  return insertRows(database, table, rows, () => "do nothing");
}

/** Inserts rows, or updates those whose `keyColumns` exist. All rows must have the same properties. */
export function upsertRows<Table extends keyof Schema>(
  database: Database,
  table: Table,
  keyColumns: (keyof Schema[Table] & string)[],
  rows: Row<Table>[],
): Promise<void> {
  return insertRows(database, table, rows, (names) => {
    const assignments = names
      .filter((name) => !keyColumns.some((keyColumn) => keyColumn === name))
      .map((name) => `"${getSqlName(name)}" = excluded."${getSqlName(name)}"`);
    return `(${joinColumns(keyColumns)}) do update set ${assignments.join(", ")}`;
  });
}
