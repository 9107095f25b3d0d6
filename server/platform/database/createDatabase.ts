import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPoolClient } from "kysely";
import pg from "pg";

import { findStatementName } from "./preparedQueries";
import type { Database, Schema } from "./schema";

/** A failure of PostgreSQL or of the connection, not of the statement. A retry may succeed. */
export class DatabaseUnavailableError extends Error {
  override name = "DatabaseUnavailableError";

  constructor(cause: Error) {
    super(cause.message, { cause });
  }
}

/** Connection failures, exhausted resources, statement timeouts, shutdowns and idle timeouts. */
const UNAVAILABLE_SQL_STATE = /^(08|53|57|25P03)/;

function isUnavailabilityError(error: Error): boolean {
  if (error instanceof pg.DatabaseError) return UNAVAILABLE_SQL_STATE.test(error.code ?? "");
  // pg throws a `TypeError` for an invalid parameter, and plain errors for its connection.
  return !(error instanceof TypeError);
}

/** A connection that fails is closed on release, because it may still be running its statement. */
async function acquireClient(pool: pg.Pool): Promise<PostgresPoolClient> {
  const client = await pool.connect().catch((error: Error) => {
    throw new DatabaseUnavailableError(error);
  });
  let failure: DatabaseUnavailableError | undefined;
  async function runQuery(statement: string, parameters: unknown[]) {
    // Otherwise the rollback would wait for a second timeout.
    if (failure) throw failure;
    const query = { name: findStatementName(statement), text: statement, values: parameters };
    return client.query(query).catch((error: Error) => {
      if (isUnavailabilityError(error)) failure = new DatabaseUnavailableError(error);
      throw failure ?? error;
    });
  }
  return {
    // The overload that `runQuery` lacks takes a cursor, and the dialect is configured with none.
    query: runQuery as unknown as PostgresPoolClient["query"],
    release: () => client.release(failure),
  };
}

/** Queries throw a `DatabaseUnavailableError` when PostgreSQL is unreachable or times out. */
export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<Schema>({
    dialect: new PostgresDialect({
      pool: { connect: () => acquireClient(pool), end: () => pool.end() },
    }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
