import pg from "pg";
import type { Logger } from "pino";

import { StartupError } from "../startupError";
import { COMMAND_POOL_OPTIONS, type PoolOptions } from "./poolOptions";

const { builtins } = pg.types;
const parseTimestamp = pg.types.getTypeParser(builtins.TIMESTAMPTZ) as (text: string) => Date;

// Rows carry dates and timestamps as the ISO strings that the API sends.
const types = new pg.TypeOverrides();
types.setTypeParser(builtins.DATE, (text: string) => text);
types.setTypeParser(builtins.TIMESTAMPTZ, (text: string) => parseTimestamp(text).toISOString());
types.setTypeParser(builtins.INT8, Number);

/** Creates a pool that opens each connection when a query needs it. */
export function createPool(
  databaseUrl: string,
  logger: Pick<Logger, "warn">,
  options: PoolOptions,
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    application_name: options.applicationName,
    connectionTimeoutMillis: options.connectTimeoutMs,
    query_timeout: options.responseTimeoutMs,
    // Connection poolers reject these as startup parameters. JIT compilation is off because it
    // takes far longer than the statements that it would speed up.
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- The pool awaits the hook.
    onConnect: (client) =>
      client.query(`
        set statement_timeout = ${options.statementTimeoutMs};
        set idle_in_transaction_session_timeout = ${options.idleTransactionTimeoutMs};
        set jit = off;
      `),
    keepAlive: true,
    max: options.maxConnectionCount,
    types,
  });
  // Without listeners, a connection that PostgreSQL closes would crash the process.
  const logError = (error: Error) => logger.warn({ err: error }, "A database connection failed");
  pool.on("error", logError);
  pool.on("connect", (client) => client.on("error", logError));
  return pool;
}

/** Opens a connection pool, or throws a `StartupError` that says why it cannot connect. */
export async function openPool(
  databaseUrl: string,
  logger: Pick<Logger, "warn">,
  options = COMMAND_POOL_OPTIONS,
): Promise<pg.Pool> {
  const pool = createPool(databaseUrl, logger, options);
  try {
    await pool.query("select 1");
    return pool;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      `Cannot connect to PostgreSQL (${message || code}). Set DATABASE_URL to a running server, as in postgres://user:password@localhost/chalkline.`,
    );
  }
}
