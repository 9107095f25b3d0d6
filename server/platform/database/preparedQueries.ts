import type { Compilable, CompiledQuery } from "kysely";

import type { Database } from "./schema";

const namesByStatement = new Map<string, string>();

/** The name under which each connection prepares `statement`, if it belongs to a prepared query. */
export function findStatementName(statement: string): string | undefined {
  return namesByStatement.get(statement);
}

/**
 * Declares a query that runs for every pitch or imported game. It is built once, and each connection keeps its
 * plan. `buildQuery` must bind no values: it refers to the parameters as `$1`, `$2` and so on.
 */
export function prepareQuery<Row>(
  name: string,
  buildQuery: (database: Database) => Compilable<Row>,
): (database: Database, parameters: unknown[]) => Promise<Row[]> {
  let query: CompiledQuery<Row> | undefined;
  return async (database, parameters) => {
    if (!query) {
      query = buildQuery(database).compile();
      namesByStatement.set(query.sql, name);
    }
    const { rows } = await database.executeQuery<Row>({ ...query, parameters });
    return rows;
  };
}
