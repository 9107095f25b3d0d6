import { partition } from "es-toolkit";
import { CompiledQuery } from "kysely";
import type pg from "pg";
import PgBoss from "pg-boss";
import type { Logger } from "pino";
import type { z } from "zod";

import type { StopFunction } from "../feature";
import { startPeriodicTask } from "./periodicTask";
import type { ChangeBus } from "../database/changeBus";
import type { Database } from "../database/schema";

export interface QueueDefinition<Data extends object> {
  name: string;
  dataSchema: z.ZodType<Data>;
  options?: Omit<PgBoss.Queue, "name">;
}

export interface JobRequest<Data> extends Pick<
  PgBoss.JobInsert,
  "priority" | "singletonKey" | "startAfter"
> {
  data: Data;
}

/** How soon a worker finds a delayed or retried job. A new job starts it at once. */
const POLL_INTERVAL_MS = 2000;

const DEFAULT_QUEUE_OPTIONS = {
  retryLimit: 10,
  retryDelay: 2,
  retryBackoff: true,
  expireInSeconds: 60,
};

/** Durable background jobs, stored in PostgreSQL and shared by all server processes. */
export class JobQueue {
  private readonly boss: PgBoss;
  private readonly workerStopFunctions: StopFunction[] = [];
  private isStopping = false;

  constructor(
    pool: pg.Pool,
    private readonly changes: ChangeBus,
    private readonly logger: Logger,
  ) {
    this.boss = new PgBoss({
      db: { executeSql: (text, values) => pool.query(text, values) },
      schedule: false,
      maintenanceIntervalSeconds: 30,
    });
    this.boss.on("error", (error) => logger.warn({ err: error }, "A job queue query failed"));
  }

  async start(queues: QueueDefinition<object>[]): Promise<void> {
    await this.boss.start();
    for (const { name, options } of queues) {
      await this.boss.createQueue(name, { name, ...DEFAULT_QUEUE_OPTIONS, ...options });
    }
  }

  /** Resolves once each worker has finished its current batch. */
  async stop(): Promise<void> {
    this.isStopping = true;
    await Promise.all(this.workerStopFunctions.map((stopWorker) => stopWorker()));
    await this.boss.stop();
  }

  async insertJobs<Data extends object>(
    transaction: Database,
    queue: QueueDefinition<Data>,
    jobs: JobRequest<Data>[],
  ): Promise<void> {
    const db: PgBoss.Db = {
      executeSql: (text, values) => transaction.executeQuery(CompiledQuery.raw(text, values)),
    };
    await this.boss.insert(
      jobs.map((job) => ({ ...job, name: queue.name })),
      { db },
    );
  }

  /**
   * Calls `handleJobs` with up to `batchSize` jobs at a time. If it throws, each job is retried
   * alone, so that one cannot use up the others' retries. pg-boss's own `work` does not await its
   * bookkeeping, so a database outage would end the process.
   */
  startWorker<Data extends object>(
    queue: QueueDefinition<Data>,
    batchSize: number,
    handleJobs: (jobs: Data[]) => Promise<void>,
  ): void {
    const { boss, changes, logger } = this;
    const { name, dataSchema } = queue;
    const runBatch = async (jobs: PgBoss.Job<unknown>[]) => {
      const jobIds = jobs.map((job) => job.id);
      try {
        await handleJobs(jobs.map((job) => dataSchema.parse(job.data)));
        await boss.complete(name, jobIds);
      } catch (error) {
        logger.error({ err: error, queue: name }, "A job failed");
        await boss.fail(name, jobIds);
      }
    };
    const drainQueue = async () => {
      while (!this.isStopping) {
        const jobs = await boss.fetch(name, { batchSize, includeMetadata: true });
        if (jobs.length === 0) return;
        const [retriedJobs, newJobs] = partition(jobs, (job) => job.retryCount > 0);
        for (const job of retriedJobs) await runBatch([job]);
        if (newJobs.length > 0) await runBatch(newJobs);
      }
    };
    this.workerStopFunctions.push(
      startPeriodicTask(
        { changes, logger },
        { name, intervalMs: POLL_INTERVAL_MS, topics: [`queue:${name}`], run: drainQueue },
      ),
    );
  }
}
