import { difference } from "es-toolkit";

import type { UpdateResult } from "@chalkline/core/schemas/feed";

import type { GameSource } from "../../games/gameChange";

/** Leaves connections in the pool for reads, however many sources post at once. */
const MAX_CONCURRENT_BATCHES = 6;
/** Bounds the time for which a batch blocks the event loop. A larger post is a batch of its own. */
export const MAX_BATCH_GAME_COUNT = 500;
/** While posts overlap, at most one partly filled batch starts per interval. */
const BATCH_INTERVAL_MS = 200;

export interface Post<Game> {
  source: GameSource;
  games: Game[];
}

/** Stores the games of all `posts` in one transaction. Resolves to each post's results, in order. */
type StoreFunction<Game> = (posts: Post<Game>[]) => Promise<UpdateResult[][]>;

interface PendingPost<Game> extends Post<Game> {
  resolve: (results: UpdateResult[]) => void;
  reject: (error: unknown) => void;
}

/** Counts the leading `posts` that fit in one batch. */
function countBatchPosts(posts: Post<unknown>[]): number {
  let gameCount = 0;
  for (const [index, { games }] of posts.entries()) {
    gameCount += games.length;
    if (index > 0 && gameCount > MAX_BATCH_GAME_COUNT) return index;
  }
  return posts.length;
}

/**
 * Stores each source's posts in order of arrival. Posts that arrive while others are being stored
 * share a transaction, whatever their sources, so the cost of a post falls as the backlog grows.
 */
export class PostQueue<Game> {
  private backlog: PendingPost<Game>[] = [];
  private readonly activeSourceNames = new Set<string>();
  private activeBatchCount = 0;
  private intervalTimer: NodeJS.Timeout | undefined;

  constructor(private readonly storePosts: StoreFunction<Game>) {}

  /** Resolves to the results of `games` once their transaction has committed. */
  addPost(source: GameSource, games: Game[]): Promise<UpdateResult[]> {
    return new Promise((resolve, reject) => {
      const isIdle = this.activeBatchCount === 0 && this.backlog.length === 0;
      this.backlog.push({ source, games, resolve, reject });
      if (isIdle) this.endInterval();
      else this.startDueBatches();
    });
  }

  private endInterval(): void {
    clearTimeout(this.intervalTimer);
    this.intervalTimer = undefined;
    this.startDueBatches();
  }

  private startDueBatches(): void {
    while (this.activeBatchCount < MAX_CONCURRENT_BATCHES) {
      const posts = this.backlog.filter(({ source }) => !this.activeSourceNames.has(source.name));
      const batch = posts.slice(0, countBatchPosts(posts));
      const isBatchFull = batch.length < posts.length;
      if (batch.length === 0 || (this.intervalTimer && !isBatchFull)) return;

      clearTimeout(this.intervalTimer);
      this.intervalTimer = setTimeout(() => this.endInterval(), BATCH_INTERVAL_MS);
      this.backlog = difference(this.backlog, batch);
      void this.runBatch(batch);
    }
  }

  private async runBatch(batch: PendingPost<Game>[]): Promise<void> {
    this.activeBatchCount++;
    for (const { source } of batch) this.activeSourceNames.add(source.name);
    await this.storeBatch(batch);
    for (const { source } of batch) this.activeSourceNames.delete(source.name);
    this.activeBatchCount--;
    this.startDueBatches();
  }

  /** Settles every post. After a failure, each is stored alone, so that one cannot fail another. */
  private async storeBatch(batch: PendingPost<Game>[]): Promise<void> {
    try {
      const resultLists = await this.storePosts(batch);
      resultLists.forEach((results, index) => batch[index]?.resolve(results));
    } catch (error) {
      if (batch.length === 1) batch[0]?.reject(error);
      else for (const post of batch) await this.storeBatch([post]);
    }
  }
}
