import { CompiledQuery } from "kysely";
import type pg from "pg";
import PgBoss from "pg-boss";
import type { Logger } from "pino";
import type { z } from "zod";

import type { ChangeBus } from "./changeBus";
import type { Database } from "./schema";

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

const DEFAULT_QUEUE_OPTIONS = {
  retryLimit: 10,
  retryDelay: 2,
  retryBackoff: true,
  expireInSeconds: 60,
};

/** Durable background jobs, stored in PostgreSQL and shared by all server processes. */
export class JobQueue {
  private readonly boss: PgBoss;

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

  async stop(): Promise<void> {
    await this.boss.stop({ timeout: 5000 });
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

  /** Calls `handleJobs` with up to `batchSize` jobs at a time. If it throws, the batch is retried. */
  async startWorker<Data extends object>(
    queue: QueueDefinition<Data>,
    batchSize: number,
    handleJobs: (jobs: Data[]) => Promise<void>,
  ): Promise<void> {
    const workerId: string = await this.boss.work(queue.name, { batchSize }, async (jobs) => {
      try {
        await handleJobs(jobs.map((job) => queue.dataSchema.parse(job.data)));
      } catch (error) {
        this.logger.error({ err: error, queue: queue.name }, "A job failed");
        throw error;
      }
      if (jobs.length === batchSize) this.boss.notifyWorker(workerId);
    });
    this.changes.subscribe([`queue:${queue.name}`], () => this.boss.notifyWorker(workerId));
  }
}
