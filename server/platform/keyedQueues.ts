import PQueue from "p-queue";

/** One task queue for each key. A queue exists only while it has tasks. */
export class KeyedQueues {
  private readonly queues = new Map<string, PQueue>();

  constructor(private readonly concurrency: number) {}

  countWaitingTasks(key: string): number {
    return this.queues.get(key)?.size ?? 0;
  }

  /** Runs `task` once fewer than `concurrency` of the earlier tasks of `key` are running. */
  runTask<Result>(key: string, task: () => Promise<Result>): Promise<Result> {
    let queue = this.queues.get(key);
    if (!queue) {
      queue = new PQueue({ concurrency: this.concurrency });
      queue.once("idle", () => this.queues.delete(key));
      this.queues.set(key, queue);
    }
    return queue.add(task);
  }
}
