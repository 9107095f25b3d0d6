import { sql } from "kysely";
import type { Logger } from "pino";

import type { Clock } from "./platform/clock";
import type { DataContext } from "./platform/context";
import { ChangeBus } from "./platform/database/changeBus";
import { createDatabase } from "./platform/database/createDatabase";
import { JobQueue } from "./platform/jobs/jobQueue";
import { acquireLocks } from "./platform/database/locks";
import { migrateDatabase } from "./migrations/migrate";
import { openPool } from "./platform/database/pool";
import { COMMAND_POOL_OPTIONS } from "./platform/database/poolOptions";
import type { StopFunction } from "./platform/feature";
import { FEATURES } from "./features";

/** Uses connections of its own, because a migration may exceed a server's statement timeout. */
async function prepareSchema(databaseUrl: string, jobs: JobQueue, logger: Logger): Promise<void> {
  const database = createDatabase(await openPool(databaseUrl, logger));
  try {
    // Processes that start together take turns, because pg-boss deadlocks when two create its queues.
    await database.transaction().execute(async (lockHolder) => {
      await sql`set local idle_in_transaction_session_timeout = 0`.execute(lockHolder);
      await acquireLocks(lockHolder, ["schema"]);
      await migrateDatabase(database);
      await jobs.start(FEATURES.flatMap((feature) => feature.queues ?? []));
    });
  } finally {
    await database.destroy();
  }
}

/** Connects to PostgreSQL and migrates it. */
export async function openDataContext(
  databaseUrl: string,
  clock: Clock,
  logger: Logger,
  poolOptions = COMMAND_POOL_OPTIONS,
): Promise<{ context: DataContext; close: StopFunction }> {
  const pool = await openPool(databaseUrl, logger, poolOptions);
  const changes = new ChangeBus();
  const jobs = new JobQueue(pool, changes, logger);
  await prepareSchema(databaseUrl, jobs, logger);

  const context: DataContext = {
    database: createDatabase(pool),
    changes,
    jobs,
    clock,
    logger,
    eventHandlers: FEATURES.flatMap((feature) => feature.eventHandlers ?? []),
    async runPendingJobs() {
      for (const feature of FEATURES) await feature.runPendingJobs?.(context);
    },
  };
  return {
    context,
    async close() {
      await jobs.stop();
      if (!pool.ending) await pool.end();
    },
  };
}
