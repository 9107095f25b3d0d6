import { MINUTE_MS } from "@chalkline/core/format/durations";

const MAX_CONNECTION_COUNT = 12;

/** A timeout of 0 is disabled. */
export interface PoolOptions {
  applicationName: string;
  maxConnectionCount: number;
  /** Covers both the wait for a free connection and the opening of a new one. */
  connectTimeoutMs: number;
  /** PostgreSQL ends a transaction that is idle for this long, which frees a frozen process's locks. */
  idleTransactionTimeoutMs: number;
  /** PostgreSQL cancels a statement after this long, lock waits included. */
  statementTimeoutMs: number;
  /** The client closes a connection that does not respond, as when PostgreSQL is frozen. */
  responseTimeoutMs: number;
}

/** For migrations and admin commands, whose statements may take any time. */
export const COMMAND_POOL_OPTIONS: PoolOptions = {
  applicationName: "chalkline-command",
  maxConnectionCount: MAX_CONNECTION_COUNT,
  connectTimeoutMs: 10_000,
  idleTransactionTimeoutMs: MINUTE_MS,
  statementTimeoutMs: 0,
  responseTimeoutMs: 0,
};

export function buildServerPoolOptions(timeoutSeconds: number): PoolOptions {
  const timeoutMs = timeoutSeconds * 1000;
  return {
    applicationName: "chalkline",
    maxConnectionCount: MAX_CONNECTION_COUNT,
    connectTimeoutMs: timeoutMs,
    idleTransactionTimeoutMs: timeoutMs,
    // Longer, so that a statement that waits for a frozen process's lock still succeeds.
    statementTimeoutMs: 1.5 * timeoutMs,
    responseTimeoutMs: 2 * timeoutMs,
  };
}
