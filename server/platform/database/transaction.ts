import type { Transaction } from "kysely";

import type { DataContext } from "../context";
import type { JobRequest, QueueDefinition } from "../jobs/jobQueue";
import type { Events } from "./events";
import type { Schema } from "./schema";
import type { Topic } from "./topics";

/** Above this many topics, one "all" notification is cheaper than naming each. */
const MAX_TOPIC_COUNT = 2000;

export interface WriteTransaction {
  database: Transaction<Schema>;
  /** The clock's time when the transaction began. */
  now: Date;
  /** Announces `topics` to every server process once the transaction commits. */
  publish(...topics: Topic[]): void;
  /** Runs every feature's handler of event `name`, in the order of the features. */
  emit<Name extends keyof Events>(name: Name, payload: Events[Name]): Promise<void>;
  /** Stores durable jobs that become visible to workers once the transaction commits. */
  enqueueJobs<Data extends object>(
    queue: QueueDefinition<Data>,
    jobs: JobRequest<Data>[],
  ): Promise<void>;
}

/** Runs `write` in one transaction. When it resolves, this process's cache reflects the write. */
export async function runTransaction<Result>(
  context: DataContext,
  write: (transaction: WriteTransaction) => Promise<Result>,
): Promise<Result> {
  const topics = new Set<Topic>();
  const listTopics = (): Topic[] => (topics.size > MAX_TOPIC_COUNT ? ["all"] : [...topics]);

  const result = await context.database.transaction().execute(async (database) => {
    const transaction: WriteTransaction = {
      database,
      now: context.clock.now(),
      publish: (...changedTopics) => changedTopics.forEach((topic) => topics.add(topic)),
      async emit(name, payload) {
        for (const handlers of context.eventHandlers) await handlers[name]?.(transaction, payload);
      },
      async enqueueJobs(queue, jobs) {
        if (jobs.length === 0) return;
        await context.jobs.insertJobs(database, queue, jobs);
        topics.add(`queue:${queue.name}`);
      },
    };
    const value = await write(transaction);
    if (topics.size > 0) await context.changes.notifyOtherProcesses(database, listTopics());
    return value;
  });

  for (const topic of listTopics()) context.changes.notifyLocalListeners(topic);
  return result;
}
