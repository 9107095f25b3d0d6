import { MINUTE_MS, SECOND_MS } from "@chalkline/core/format/durations";

import type { Clock } from "../../../platform/clock";
import { getBackoffMs } from "./cadence";

export interface Task {
  /** Names the data. Tasks with one key never run at the same time, and share a due time. */
  key: string;
  /** The longest wait before a retry. */
  maxBackoffMs: number;
  /** Resolves to the time until the task is due again, in milliseconds. */
  run(): Promise<number>;
}

export type TaskLister = () => Task[] | Promise<Task[]>;

/** Low, because an urgent task waits behind the requests of those that are running. */
export const TASK_CONCURRENCY = 4;
/** This many consecutive failures, of any tasks, mean that the source is down. */
const OUTAGE_FAILURE_COUNT = 10;

/** Starts due tasks in order of priority, and keeps their due times and their back-off. */
export class TaskRunner {
  readonly runningTasks = new Map<string, Promise<void>>();
  private readonly waitingTasks = new Map<string, { dueTime: number; failureCount: number }>();
  private consecutiveFailureCount = 0;
  private nextProbeTime = 0;

  constructor(
    private readonly clock: Clock,
    private readonly listers: TaskLister[],
    private readonly runTask: (task: Task) => Promise<number>,
  ) {}

  async startDueTasks(): Promise<void> {
    // Both are fixed now: a task that ends during a listing may still be in the list.
    const runningKeys = new Set(this.runningTasks.keys());
    const concurrency = this.getConcurrency();
    for (const listTasks of this.listers) {
      if (runningKeys.size >= concurrency) return;
      for (const task of await listTasks()) {
        if (runningKeys.size >= concurrency) return;
        if (runningKeys.has(task.key) || !this.isDue(task)) continue;
        runningKeys.add(task.key);
        this.startTask(task);
      }
    }
  }

  /** During an outage, one task at a time probes the source, after a growing pause. */
  private getConcurrency(): number {
    if (this.consecutiveFailureCount < OUTAGE_FAILURE_COUNT) return TASK_CONCURRENCY;
    return this.getTime() >= this.nextProbeTime ? 1 : 0;
  }

  private isDue({ key }: Task): boolean {
    return (this.waitingTasks.get(key)?.dueTime ?? 0) <= this.getTime();
  }

  private startTask(task: Task): void {
    const startTime = this.getTime();
    const completion = this.runTask(task)
      .then((intervalMs) => this.recordSuccess(task, startTime + intervalMs))
      .catch(() => this.recordFailure(task))
      .finally(() => this.runningTasks.delete(task.key));
    this.runningTasks.set(task.key, completion);
  }

  private recordSuccess({ key }: Task, dueTime: number): void {
    this.consecutiveFailureCount = 0;
    if (dueTime > this.getTime()) this.waitingTasks.set(key, { dueTime, failureCount: 0 });
    else this.waitingTasks.delete(key);
  }

  private recordFailure({ key, maxBackoffMs }: Task): void {
    const failureCount = (this.waitingTasks.get(key)?.failureCount ?? 0) + 1;
    const dueTime = this.getTime() + getBackoffMs(failureCount, 5 * SECOND_MS, maxBackoffMs);
    this.waitingTasks.set(key, { dueTime, failureCount });

    this.consecutiveFailureCount++;
    const probeCount = this.consecutiveFailureCount - OUTAGE_FAILURE_COUNT + 1;
    this.nextProbeTime = this.getTime() + getBackoffMs(probeCount, SECOND_MS, MINUTE_MS);
  }

  private getTime(): number {
    return this.clock.now().getTime();
  }
}
