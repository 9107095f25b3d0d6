import type { FastifyReply } from "fastify";
import PQueue from "p-queue";

import type { SyncQuery, SyncState } from "@chalkline/core/schemas/sync";

import { requireUser } from "../accounts/authenticate";
import type { DataContext } from "../context";
import { ChangeWatcher } from "./changeWatcher";
import { loadSyncState } from "./syncState";

/** One run can wake thousands of polls, which must leave most of the connection pool to the feed. */
const MAX_CONCURRENT_LOADS = 4;
/** The topic "all" reaches every poll and rarely changes an answer, so its reloads are spread out. */
const BULK_RELOAD_SPACING_MS = 5;

/** The long polls of one server process. A held poll uses no database connection. */
export class LongPolls {
  isShuttingDown = false;

  private readonly watchers = new Set<ChangeWatcher>();
  private readonly loadQueue = new PQueue({ concurrency: MAX_CONCURRENT_LOADS });

  constructor(private readonly context: DataContext) {}

  /** Resolves to the user's state once it differs from `cursor`, or to null after `wait` seconds. */
  async waitForState(reply: FastifyReply, { cursor, wait }: SyncQuery): Promise<SyncState | null> {
    const { context, watchers } = this;
    const getBulkChangeDelayMs = () => Math.random() * watchers.size * BULK_RELOAD_SPACING_MS;
    const watcher = new ChangeWatcher(context.changes, getBulkChangeDelayMs);
    watchers.add(watcher);
    reply.raw.once("close", () => watcher.close());

    let timeout: NodeJS.Timeout | undefined;
    try {
      const user = await requireUser(context, reply.request);
      watcher.watchUser(user.id, []);
      do {
        const state = await this.loadQueue.add(async () =>
          watcher.isClosed || this.isShuttingDown
            ? null
            : loadSyncState(context, reply.request, watcher),
        );
        if (!state || state.cursor !== cursor) return state;
        timeout ??= setTimeout(() => watcher.close(), wait * 1000);
      } while (await watcher.waitForChange());
      return null;
    } finally {
      clearTimeout(timeout);
      watcher.close();
      watchers.delete(watcher);
    }
  }

  /** Ends every poll, so that the server can close and the apps reconnect to another process. */
  shutDown(): void {
    this.isShuttingDown = true;
    for (const watcher of this.watchers) watcher.close();
  }
}
