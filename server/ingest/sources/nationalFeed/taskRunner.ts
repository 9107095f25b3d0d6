import { memoize } from "es-toolkit";

import { SECOND_MS } from "@chalkline/core/format/durations";

import type { Clock } from "../../../platform/clock";
import type { ReadGroup } from "../health/tables";
import { getBackoffMs } from "./cadence";
import { CircuitBreaker } from "./circuitBreaker";
import { hasStatus } from "./client";

export interface Task extends ReadGroup {
  /** Names the data. Tasks with one key never run at the same time, and share a due time. */
  key: string;
  /** The longest wait before a retry. */
  maxBackoffMs: number;
  /** Resolves to the time until the task is due again, in milliseconds. */
  run(): Promise<number>;
}

export type GroupFilter = (group: ReadGroup) => boolean;

/** A lister that limits its list must leave out the groups for which `canStart` is false. */
export type TaskLister = (canStart: GroupFilter) => Task[] | Promise<Task[]>;

/** Low, because an urgent task waits behind the requests of those that are running. */
export const TASK_CONCURRENCY = 4;

/** Any number of games may have no details while the other games' details are readable. */
export function isMissingGame({ kind }: ReadGroup, error: unknown): boolean {
  return kind === "details" && hasStatus(error, 404);
}

/** Starts due tasks in order of priority, and keeps their due times and their back-off. */
export class TaskRunner {
  readonly runningTasks = new Map<string, Promise<void>>();
  private readonly waitingTasks = new Map<string, { dueTime: number; failureCount: number }>();
  /** Each group has its own breaker, so that its outage does not stop the other groups. */
  private readonly getBreaker = memoize<(group: ReadGroup) => CircuitBreaker>(
    () => new CircuitBreaker(),
    { getCacheKey: ({ kind, sport }) => `${sport} ${kind}` },
  );

  constructor(
    private readonly clock: Clock,
    private readonly listers: TaskLister[],
    private readonly runTask: (task: Task) => Promise<number>,
  ) {}

  async startDueTasks(): Promise<void> {
    // Fixed now: a task that ends during a listing may still be in the list.
    const runningKeys = new Set(this.runningTasks.keys());
    const canStart: GroupFilter = (group) => this.getBreaker(group).canStart(this.getTime());
    for (const listTasks of this.listers) {
      if (runningKeys.size >= TASK_CONCURRENCY) return;
      for (const task of await listTasks(canStart)) {
        if (runningKeys.size >= TASK_CONCURRENCY) return;
        if (runningKeys.has(task.key) || !this.isDue(task) || !canStart(task)) continue;
        runningKeys.add(task.key);
        this.startTask(task);
      }
    }
  }

  private isDue({ key }: Task): boolean {
    return (this.waitingTasks.get(key)?.dueTime ?? 0) <= this.getTime();
  }

  private startTask(task: Task): void {
    const startTime = this.getTime();
    this.getBreaker(task).recordStart();
    const completion = this.runTask(task)
      .then((intervalMs) => this.recordSuccess(task, startTime + intervalMs))
      .catch((error: unknown) => this.recordFailure(task, error))
      .finally(() => this.runningTasks.delete(task.key));
    this.runningTasks.set(task.key, completion);
  }

  private recordSuccess(task: Task, dueTime: number): void {
    this.getBreaker(task).recordSuccess();
    if (dueTime > this.getTime()) this.waitingTasks.set(task.key, { dueTime, failureCount: 0 });
    else this.waitingTasks.delete(task.key);
  }

  private recordFailure(task: Task, error: unknown): void {
    const failureCount = (this.waitingTasks.get(task.key)?.failureCount ?? 0) + 1;
    const dueTime = this.getTime() + getBackoffMs(failureCount, 5 * SECOND_MS, task.maxBackoffMs);
    this.waitingTasks.set(task.key, { dueTime, failureCount });

    if (isMissingGame(task, error)) this.getBreaker(task).recordSuccess();
    else this.getBreaker(task).recordFailure(this.getTime());
  }

  private getTime(): number {
    return this.clock.now().getTime();
  }
}
