import { CamelCasePlugin, Kysely, PostgresDialect } from "kysely";
import type { Logger } from "pino";

import type { Clock } from "./platform/clock";
import type { DataContext } from "./platform/context";
import { ChangeBus } from "./platform/database/changeBus";
import { JobQueue } from "./platform/jobs/jobQueue";
import { acquireLocks } from "./platform/database/locks";
import { migrateDatabase } from "./migrations/migrate";
import { openPool } from "./platform/database/pool";
import type { Schema } from "./platform/database/schema";
import type { StopFunction } from "./platform/feature";
import { FEATURES } from "./features";

/** Connects to PostgreSQL and migrates it. */
export async function openDataContext(
  databaseUrl: string,
  clock: Clock,
  logger: Logger,
): Promise<{ context: DataContext; close: StopFunction }> {
  const pool = await openPool(databaseUrl, logger);
  const database = new Kysely<Schema>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  const changes = new ChangeBus();
  const jobs = new JobQueue(pool, changes, logger);

  // Processes that start together take turns, because pg-boss deadlocks when two create its queues.
  await database.transaction().execute(async (lockHolder) => {
    await acquireLocks(lockHolder, ["schema"]);
    await migrateDatabase(database);
    await jobs.start(FEATURES.flatMap((feature) => feature.queues ?? []));
  });

  const context: DataContext = {
    database,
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
      await database.destroy();
    },
  };
}
