import { sql } from "kysely";

import type { DataContext } from "../context";
import type { Database } from "../database/schema";
import { runTransaction, type WriteTransaction } from "../database/transaction";

/** A job is suspended after this many failed attempts in a row. */
export const MAX_ATTEMPT_COUNT = 3;
const MAX_ERROR_LENGTH = 500;

interface JobBatch<Result> {
  queue: string;
  /** Takes the lock that excludes other runs of these jobs, and resolves to the jobs' keys. */
  lockJobs: (transaction: WriteTransaction) => Promise<string[]>;
  runJobs: (transaction: WriteTransaction, keys: string[]) => Promise<Result>;
}

export function selectSuspendedKeys(database: Database, queue: string) {
  return database
    .selectFrom("jobAttempts")
    .select("key")
    .where("queue", "=", queue)
    .where("retryAt", ">", sql<string>`statement_timestamp()`);
}

/** Leaves out suspended jobs. A job that has failed runs alone, so that it cannot fail others again. */
async function chooseKeys(database: Database, queue: string, keys: string[]): Promise<string[]> {
  if (keys.length === 0) return [];
  const attempts = await database
    .selectFrom("jobAttempts")
    .select(["key", sql<boolean>`retry_at > statement_timestamp()`.as("isSuspended")])
    .where("queue", "=", queue)
    .where("key", "in", keys)
    .orderBy("attemptCount")
    .execute();
  const retry = attempts.find((attempt) => !attempt.isSuspended);
  if (retry) return [retry.key];
  return keys.filter((key) => !attempts.some((attempt) => attempt.key === key));
}

/**
 * Records the attempt as a crash beforehand, because a process that dies records nothing. Crashes
 * suspend a job for 10 minutes, and each further one doubles that, up to about a day.
 */
async function recordAttempt(database: Database, queue: string, keys: string[]): Promise<void> {
  const excessCount = sql`(job_attempts.attempt_count + 1 - ${MAX_ATTEMPT_COUNT})`;
  await database
    .insertInto("jobAttempts")
    .values(keys.map((key) => ({ queue, key, attemptCount: 1, retryAt: sql<string>`now()` })))
    .onConflict((conflict) =>
      conflict.columns(["queue", "key"]).doUpdateSet({
        attemptCount: sql`job_attempts.attempt_count + 1`,
        retryAt: sql`case
          when ${excessCount} < 0 then now()
          else now() + interval '10 minutes' * 2 ^ least(${excessCount}, 7)
        end`,
        lastError: null,
      }),
    )
    .execute();
}

/** An error does not harm the process, so it suspends the job for only a minute at a time. */
async function recordError(database: Database, queue: string, keys: string[], error: unknown) {
  await database
    .updateTable("jobAttempts")
    .set({
      attemptCount: sql`least(attempt_count, ${MAX_ATTEMPT_COUNT})`,
      retryAt: sql`least(retry_at, now() + interval '1 minute')`,
      lastError: String(error).slice(0, MAX_ERROR_LENGTH),
    })
    .where("queue", "=", queue)
    .where("key", "in", keys)
    .execute();
}

/**
 * Runs jobs that are stored in a feature's own table, in one transaction, and suspends those that
 * keep failing or keep ending the process. Resolves to `undefined` if no job could run.
 */
export async function attemptJobs<Result>(
  context: DataContext,
  { queue, lockJobs, runJobs }: JobBatch<Result>,
): Promise<Result | undefined> {
  let keys: string[] = [];
  try {
    return await runTransaction(context, async (transaction) => {
      keys = await chooseKeys(transaction.database, queue, await lockJobs(transaction));
      if (keys.length === 0) return undefined;
      // Outside the transaction, so that the record outlasts a rollback.
      await recordAttempt(context.database, queue, keys);
      const result = await runJobs(transaction, keys);
      await transaction.database
        .deleteFrom("jobAttempts")
        .where("queue", "=", queue)
        .where("key", "in", keys)
        .execute();
      return result;
    });
  } catch (error) {
    if (keys.length > 0) await recordError(context.database, queue, keys, error);
    throw error;
  }
}

/** Calls `runJob` for each of `jobs` in turn, even after a failure, and then throws the first error. */
export async function runEachJob<Job, Result>(
  jobs: Job[],
  runJob: (job: Job) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  const errors: unknown[] = [];
  for (const job of jobs) {
    try {
      results.push(await runJob(job));
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) throw errors[0];
  return results;
}
