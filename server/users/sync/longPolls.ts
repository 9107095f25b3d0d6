import type { FastifyReply } from "fastify";

import type { User } from "@chalkline/core/schemas/accounts";
import type { SyncQuery, SyncState } from "@chalkline/core/schemas/sync";

import { buildSessionError } from "../accounts/authenticate";
import { findSessionUsers } from "../accounts/sessions";
import type { DataContext } from "../../platform/context";
import { hashToken, readBearerToken } from "../../platform/http/bearerTokens";
import { BatchLoader } from "./batchLoader";
import { ChangeWatcher } from "./changeWatcher";
import { PollLimiter } from "./pollLimiter";
import { RetainedWatchers } from "./retainedWatchers";
import { loadSyncStates, type Poll } from "./syncState";

/**
 * One run can wake thousands of polls. Other requests wait while a batch's responses are written, so
 * batches are small, and they leave most of the connection pool to the feed.
 */
const BATCH_LIMITS = { maxBatchSize: 100, maxConcurrentBatches: 2 };
/** The topic "all" reaches every poll and rarely changes a response, so its reloads are spread out. */
const BULK_RELOAD_SPACING_MS = 5;

/** The long polls of one server process. A waiting poll uses no database connection. */
export class LongPolls {
  isShuttingDown = false;

  private readonly watchers = new Set<ChangeWatcher>();
  private readonly retainedWatchers = new RetainedWatchers();
  private readonly pollLimiter = new PollLimiter();
  private readonly userLoader = new BatchLoader<string, User>({
    ...BATCH_LIMITS,
    loadValues: (tokenHashes) => findSessionUsers(this.context, tokenHashes),
  });
  private readonly stateLoader = new BatchLoader<Poll, SyncState>({
    ...BATCH_LIMITS,
    loadValues: (polls) => {
      const openPolls = polls.filter(({ watcher }) => !watcher.isClosed);
      return loadSyncStates(this.context, openPolls);
    },
    isUrgent: ({ watcher }) => watcher.hasUserChanged,
  });

  constructor(private readonly context: DataContext) {}

  /** Resolves to the user's state once it differs from `cursor`, or to null after `wait` seconds. */
  async waitForState(reply: FastifyReply, { cursor, wait }: SyncQuery): Promise<SyncState | null> {
    if (this.isShuttingDown) return null;
    const tokenHash = hashToken(readBearerToken(reply.request));
    const retainedWatcher =
      wait > 0 ? this.retainedWatchers.takeWatcher(tokenHash, cursor) : undefined;
    const watcher = retainedWatcher ?? this.createWatcher();
    const poll = { tokenHash, watcher };
    const closeWatcher = () => watcher.close();
    this.watchers.add(watcher);
    reply.raw.on("close", closeWatcher);

    let state: SyncState | null = null;
    try {
      const userId = retainedWatcher?.userId ?? (await this.watchSessionUser(poll));
      state = await this.pollLimiter.runPoll(userId, async () => {
        const changedState = retainedWatcher ? null : await this.loadChangedState(poll, cursor);
        return changedState ?? this.waitForChangedState(poll, { cursor, wait });
      });
      return state;
    } finally {
      reply.raw.off("close", closeWatcher);
      this.watchers.delete(watcher);
      if (state && wait > 0) this.retainedWatchers.retainWatcher(tokenHash, state.cursor, watcher);
      else watcher.close();
    }
  }

  /** Ends every poll, so that the server can close and the apps reconnect to another process. */
  shutDown(): void {
    this.isShuttingDown = true;
    for (const watcher of this.watchers) watcher.close();
    this.retainedWatchers.closeAll();
  }

  private createWatcher(): ChangeWatcher {
    const getBulkChangeDelayMs = () => Math.random() * this.watchers.size * BULK_RELOAD_SPACING_MS;
    return new ChangeWatcher(this.context.changes, getBulkChangeDelayMs);
  }

  /** Subscribes before the state is read, so that no change falls between the two. */
  private async watchSessionUser({ tokenHash, watcher }: Poll): Promise<User["id"]> {
    const user = await this.userLoader.loadValue(tokenHash);
    if (!user) throw await buildSessionError(this.context, tokenHash);
    watcher.watchUser(user.id, []);
    return user.id;
  }

  /** Reloads after each change, until the state differs from `cursor` or `wait` seconds pass. */
  private async waitForChangedState(
    poll: Poll,
    { cursor, wait }: SyncQuery,
  ): Promise<SyncState | null> {
    const timeout = setTimeout(() => poll.watcher.close(), wait * 1000);
    try {
      while (await poll.watcher.waitForChange()) {
        const state = await this.loadChangedState(poll, cursor);
        if (state) return state;
      }
      return null;
    } finally {
      clearTimeout(timeout);
    }
  }

  /** Resolves to null if the state still has `cursor`, or if `poll` closed before its load. */
  private async loadChangedState(poll: Poll, cursor?: string): Promise<SyncState | null> {
    const state = await this.stateLoader.loadValue(poll);
    if (state) return state.cursor === cursor ? null : state;
    if (poll.watcher.isClosed) return null;
    throw await buildSessionError(this.context, poll.tokenHash);
  }
}
