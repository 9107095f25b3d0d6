import { CamelCasePlugin, Kysely, PostgresDialect } from "kysely";
import type { Logger } from "pino";

import type { Clock } from "./clock";
import type { DataContext } from "./context";
import { ChangeBus } from "./database/changeBus";
import { JobQueue } from "./database/jobQueue";
import { acquireLocks } from "./database/locks";
import { migrateDatabase } from "./database/migrate";
import { openPool } from "./database/pool";
import type { Schema } from "./database/schema";
import type { StopFunction } from "./feature";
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

  const gameChangeHandlers = FEATURES.flatMap((feature) => feature.handleGameChanges ?? []);
  return {
    context: { database, changes, jobs, gameChangeHandlers, clock, logger },
    async close() {
      await jobs.stop();
      await database.destroy();
    },
  };
}
