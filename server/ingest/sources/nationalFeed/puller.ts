import { randomUUID } from "node:crypto";
import { setMaxListeners } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";

import { z } from "zod";

import { SECOND_MS } from "@chalkline/core/format/durations";

import type { ServerContext } from "../../../platform/context";
import type { StopFunction } from "../../../platform/feature";
import { recordSourceError, recordSourceSuccesses } from "../health/sourceHealth";
import { NcaaApiClient } from "./client";
import { acquireLease, releaseLease } from "./lease";
import { NATIONAL_SOURCE } from "./source";
import { TaskRunner, type Task } from "./taskRunner";
import { createTaskListers } from "./tasks";
import { collectWatchedGames } from "./watchedGames";

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
const TICK_INTERVAL_MS = 500;

function describeError(error: Error): string {
  if (!(error instanceof z.ZodError)) return error.message;
  const [issue] = error.issues;
  return `The reply has an unexpected shape (${issue?.path.join(".")}: ${issue?.message}).`;
}

function createTaskRunner(context: ServerContext, url: string, signal: AbortSignal): TaskRunner {
  const { settings, clock, logger } = context;
  const client = new NcaaApiClient({
    url,
    key: settings.NCAA_API_KEY,
    requestsPerSecond: settings.NCAA_API_REQUESTS_PER_SECOND,
    timeoutMs: REQUEST_TIMEOUT_MS,
    signal,
  });
  const listers = createTaskListers(
    { ...context, client },
    { baseball: settings.NCAA_BASEBALL_POLL, softball: settings.NCAA_SOFTBALL_POLL },
  );

  async function runAndRecordHealth(task: Task): Promise<number> {
    try {
      const intervalMs = await task.run();
      await recordSourceSuccesses(context, [NATIONAL_SOURCE]);
      return intervalMs;
    } catch (error) {
      if (signal.aborted) throw error;
      logger.warn({ err: error, task: task.key }, "A pull failed");
      const message = `Could not read the ${task.key}. ${describeError(error as Error)}`;
      await recordSourceError(context, NATIONAL_SOURCE, message);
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

  async function runTick(): Promise<void> {
    await storeWatchedGames();
    if (await acquireLease(database, holderId)) await runner.startDueTasks();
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
