import { setTimeout as sleep } from "node:timers/promises";

import PQueue from "p-queue";

import type { UpdateResult } from "@chalkline/core/schemas/feed";

import type { GameSource } from "../games/gameChange";

/** Leaves connections in the pool for reads, however many sources post at once. */
const MAX_CONCURRENT_BATCHES = 6;
/** Bounds the time for which a batch blocks the event loop. A larger post is a batch of its own. */
export const MAX_BATCH_GAME_COUNT = 500;
/** A source whose posts overlap starts at most one partly filled batch per interval. */
const BATCH_INTERVAL_MS = 200;

/** Stores the games of all `posts` in one transaction. Resolves to each post's results, in order. */
type StoreFunction<Game> = (source: GameSource, posts: Game[][]) => Promise<UpdateResult[][]>;

interface PendingPost<Game> {
  games: Game[];
  resolve: (results: UpdateResult[]) => void;
  reject: (error: unknown) => void;
}

/** Counts the leading `posts` that fit in one batch. */
function countBatchPosts(posts: PendingPost<unknown>[]): number {
  let gameCount = 0;
  for (const [index, { games }] of posts.entries()) {
    gameCount += games.length;
    if (index > 0 && gameCount > MAX_BATCH_GAME_COUNT) return index;
  }
  return posts.length;
}

/**
 * Stores each source's posts in order of arrival. Posts that arrive while the source's previous
 * ones are being stored share a transaction, so the cost of a post falls as the backlog grows.
 */
export class PostQueue<Game> {
  private readonly batchQueue = new PQueue({ concurrency: MAX_CONCURRENT_BATCHES });
  private readonly backlogsBySource = new Map<string, PendingPost<Game>[]>();

  constructor(private readonly storePosts: StoreFunction<Game>) {}

  /** Resolves to the results of `games` once their transaction has committed. */
  addPost(source: GameSource, games: Game[]): Promise<UpdateResult[]> {
    return new Promise((resolve, reject) => {
      const post = { games, resolve, reject };
      // Keys with one name may be restricted to different teams.
      const backlogKey = JSON.stringify([source.name, source.teamId]);
      const backlog = this.backlogsBySource.get(backlogKey);
      if (backlog) backlog.push(post);
      else void this.drainBacklog(backlogKey, source, [post]);
    });
  }

  private async drainBacklog(
    backlogKey: string,
    source: GameSource,
    backlog: PendingPost<Game>[],
  ): Promise<void> {
    this.backlogsBySource.set(backlogKey, backlog);
    let nextBatchTime = 0;
    while (backlog.length > 0) {
      const remainingMs = nextBatchTime - performance.now();
      const isBatchFull = countBatchPosts(backlog) < backlog.length;
      if (remainingMs > 0 && !isBatchFull) await sleep(remainingMs);
      nextBatchTime = performance.now() + BATCH_INTERVAL_MS;
      await this.batchQueue.add(() =>
        this.storeBatch(source, backlog.splice(0, countBatchPosts(backlog))),
      );
    }
    this.backlogsBySource.delete(backlogKey);
  }

  /** Settles every post. After a failure, each is stored alone, so that one cannot fail another. */
  private async storeBatch(source: GameSource, batch: PendingPost<Game>[]): Promise<void> {
    try {
      const posts = batch.map(({ games }) => games);
      const resultLists = await this.storePosts(source, posts);
      resultLists.forEach((results, index) => batch[index]?.resolve(results));
    } catch (error) {
      if (batch.length === 1) batch[0]?.reject(error);
      else for (const post of batch) await this.storeBatch(source, [post]);
    }
  }
}
