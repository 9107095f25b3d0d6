import { randomUUID } from "node:crypto";
import { setMaxListeners } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";

import type { ServerContext } from "../../../platform/context";
import type { StopFunction } from "../../../platform/feature";
import { recordReadFailure, recordReadSuccess } from "../health/readHealth";
import { recordSourceError, recordSourceSuccesses } from "../health/sourceHealth";
import { createClient } from "./client";
import { acquireLease, releaseLease } from "./lease";
import { describeReadFailure } from "./readFailures";
import { NATIONAL_SOURCE } from "./source";
import { isMissingGame, TaskRunner, type Task } from "./taskRunner";
import { createTaskListers } from "./tasks";
import { collectWatchedGames } from "./watchedGames";

const TICK_INTERVAL_MS = 500;

function createTaskRunner(context: ServerContext, url: string, signal: AbortSignal): TaskRunner {
  const { settings, clock, logger } = context;
  const client = createClient({ ...settings, NCAA_API_URL: url }, signal);
  const reportProblem = (message: string) => recordSourceError(context, NATIONAL_SOURCE, message);
  const listers = createTaskListers(
    { ...context, client, reportProblem },
    { baseball: settings.NCAA_BASEBALL_POLL, softball: settings.NCAA_SOFTBALL_POLL },
  );

  async function runAndRecordHealth(task: Task): Promise<number> {
    try {
      const intervalMs = await task.run();
      await recordSourceSuccesses(context, [NATIONAL_SOURCE]);
      await recordReadSuccess(context, task);
      return intervalMs;
    } catch (error) {
      if (signal.aborted) throw error;
      logger.warn({ err: error, task: task.key }, "A pull failed");
      const message = describeReadFailure(task.key, error);
      if (!isMissingGame(task, error)) await recordReadFailure(context, task, message);
      await reportProblem(message);
      throw error;
    }
  }
  return new TaskRunner(clock, listers, runAndRecordHealth);
}

/** Pulls from the ncaa-api server at `url` whenever this process holds the lease. */
export function startPuller(context: ServerContext, url: string): StopFunction {
  const { database, logger } = context;
  const holderId = randomUUID();
  const shutdown = new AbortController();
  // Every queued request listens to the signal.
  setMaxListeners(0, shutdown.signal);
  const runner = createTaskRunner(context, url, shutdown.signal);
  const storeWatchedGames = collectWatchedGames(context);
  const logFailure = (error: unknown) => logger.warn({ err: error }, "A puller query failed");

  let leaseRenewalTime = 0;

  /** A tick follows every task, so the lease is renewed at most once in `TICK_INTERVAL_MS`. */
  async function runTick(): Promise<void> {
    await storeWatchedGames();
    const tickTime = performance.now();
    if (tickTime >= leaseRenewalTime) {
      if (!(await acquireLease(database, holderId))) return;
      leaseRenewalTime = tickTime + TICK_INTERVAL_MS;
    }
    await runner.startDueTasks();
  }

  async function runUntilShutdown(): Promise<void> {
    while (!shutdown.signal.aborted) {
      await runTick().catch(logFailure);
      await Promise.race([sleep(TICK_INTERVAL_MS), ...runner.runningTasks.values()]);
    }
    await Promise.all(runner.runningTasks.values());
    await releaseLease(database, holderId).catch(logFailure);
  }

  const completion = runUntilShutdown();
  return () => {
    shutdown.abort();
    return completion;
  };
}
