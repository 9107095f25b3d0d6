import { sql } from "kysely";

import type { DataContext } from "../context";
import type { StopFunction } from "../feature";
import { startPeriodicTask } from "../jobs/periodicTask";
import type { PoolOptions } from "./poolOptions";

/**
 * Ends the sessions of server processes that froze while sending a statement or receiving its
 * result. No PostgreSQL timeout interrupts a session in that state, so it would keep its locks.
 */
export function startStalledSessionMonitor(
  context: DataContext,
  { applicationName, statementTimeoutMs }: PoolOptions,
): StopFunction {
  return startPeriodicTask(context, {
    name: "stalled-sessions",
    intervalMs: statementTimeoutMs / 3,
    async run() {
      await sql`
        select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and usename = current_user
          and application_name = ${applicationName}
          and state = 'active' and wait_event_type = 'Client'
          and query_start < now() - ${statementTimeoutMs} * interval '1 millisecond'
      `.execute(context.database);
    },
  });
}
