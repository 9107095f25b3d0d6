import { sql } from "kysely";

import { serializeRows } from "./bulkWrites";
import type { Database, Schema } from "./schema";

const PRIMARY_KEYS = {
  rankings: ["sport", "system", "season", "date", "teamId"],
  standings: ["sport", "season", "teamId"],
  teamStrengths: ["sport", "season", "teamId"],
  headToHead: ["sport", "season", "teamId", "opponentId"],
  seasonStats: ["playerId", "season", "teamId"],
  leaderValues: ["playerId", "season", "teamId", "stat"],
  teamStats: ["sport", "season", "teamId"],
  statDistributions: ["sport", "season", "stat", "teamId"],
};

/**
 * Makes the rows of `table` that match `scope` equal to `rows`. It writes only the rows that
 * differ, and resolves to those that it deleted or inserted. The caller holds a lock on `scope`.
 */
export async function replaceRows<Table extends keyof typeof PRIMARY_KEYS>(
  database: Database,
  table: Table,
  scope: Partial<Schema[Table]>,
  rows: Schema[Table][],
): Promise<Schema[Table][]> {
  const conditions = Object.entries(scope).map(([key, value]) => sql`${sql.ref(key)} = ${value}`);
  const primaryKey = sql.join(PRIMARY_KEYS[table].map((key) => sql.ref(key)));
  const target = sql.table(table);

  // `inserted` reads `deleted` so that the old version of a row is gone before the new one arrives.
  const result = await sql<Schema[Table]>`
    with expected as (
      select * from json_populate_recordset(null::${target}, ${serializeRows(rows)})
    ), stored as (
      select * from ${target} where ${sql.join(conditions, sql` and `)}
    ), deleted as (
      delete from ${target}
      where ${sql.join(conditions, sql` and `)}
        and (${primaryKey}) in (select ${primaryKey} from (table stored except table expected) outdated)
      returning *
    ), inserted as (
      insert into ${target}
      select * from (table expected except table stored) missing
      where (select count(*) from deleted) >= 0
      returning *
    )
    table deleted union all table inserted
  `.execute(database);
  return result.rows;
}
