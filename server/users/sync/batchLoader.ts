import { setImmediate as waitForNextTurn } from "node:timers/promises";

import { partition } from "es-toolkit";

interface BatchLoaderOptions<Key, Value> {
  /** Resolves to the values of `keys`, and omits the keys that have none. */
  loadValues: (keys: Key[]) => Promise<Map<Key, Value>>;
  /** Called for the waiting keys before each batch. Urgent keys are loaded first. */
  isUrgent?: (key: Key) => boolean;
  maxBatchSize: number;
  maxConcurrentBatches: number;
}

interface PendingLoad<Key, Value> {
  key: Key;
  resolve: (value: Value | undefined) => void;
  reject: (error: unknown) => void;
}

/** Combines concurrent loads into batches. It caches nothing: each value is read after its call. */
export class BatchLoader<Key, Value> {
  private pendingLoads: PendingLoad<Key, Value>[] = [];
  private workerCount = 0;

  constructor(private readonly options: BatchLoaderOptions<Key, Value>) {}

  loadValue(key: Key): Promise<Value | undefined> {
    return new Promise((resolve, reject) => {
      this.pendingLoads.push({ key, resolve, reject });
      if (this.workerCount < this.options.maxConcurrentBatches) void this.runWorker();
    });
  }

  private async runWorker(): Promise<void> {
    this.workerCount++;
    // Lets the other loads of this event loop turn join the first batch.
    await waitForNextTurn();
    while (this.pendingLoads.length > 0) await this.loadBatch(this.takeBatch());
    this.workerCount--;
  }

  private takeBatch(): PendingLoad<Key, Value>[] {
    const { isUrgent, maxBatchSize } = this.options;
    if (isUrgent) {
      const [urgentLoads, otherLoads] = partition(this.pendingLoads, ({ key }) => isUrgent(key));
      this.pendingLoads = urgentLoads.concat(otherLoads);
    }
    return this.pendingLoads.splice(0, maxBatchSize);
  }

  private async loadBatch(batch: PendingLoad<Key, Value>[]): Promise<void> {
    try {
      const values = await this.options.loadValues(batch.map(({ key }) => key));
      for (const { key, resolve } of batch) resolve(values.get(key));
    } catch (error) {
      for (const { reject } of batch) reject(error);
    }
  }
}
