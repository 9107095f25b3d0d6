import PQueue from "p-queue";

import type { DataContext } from "../context";
import type { Topic } from "../database/topics";
import type { StopFunction } from "../feature";

interface PeriodicTask {
  name: string;
  intervalMs: number;
  /** A change to one of these also starts a run. */
  topics?: Topic[];
  run: () => Promise<void>;
}

/** Calls `run` now and every `intervalMs`, one call at a time. A failed run is logged. */
export function startPeriodicTask(
  { changes, logger }: Pick<DataContext, "changes" | "logger">,
  { name, intervalMs, topics = [], run }: PeriodicTask,
): StopFunction {
  const runs = new PQueue({ concurrency: 1 });
  function requestRun(): void {
    // A run that has not started yet covers this request too.
    if (runs.size > 0) return;
    runs.add(run).catch((error: unknown) => {
      logger.warn({ err: error, task: name }, "A periodic task failed");
    });
  }

  const unsubscribe = changes.subscribe(topics, requestRun);
  const timer = setInterval(requestRun, intervalMs);
  requestRun();
  return async () => {
    unsubscribe();
    clearInterval(timer);
    await runs.onIdle();
  };
}
