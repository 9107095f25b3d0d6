import { difference, sumBy } from "es-toolkit";

import type { UpdateResult } from "@chalkline/core/schemas/feed";

import { DatabaseUnavailableError } from "../../../platform/database/createDatabase";
import type { GameSource } from "../../games/gameChange";

/** Leaves connections in the pool for reads, however many sources post at once. */
const MAX_CONCURRENT_BATCHES = 6;
/** Bounds the time for which a batch blocks the event loop and keeps its teams locked. */
export const MAX_BATCH_COST = 4500;
/** While posts overlap, at most one partly filled batch starts per interval. */
const BATCH_INTERVAL_MS = 200;

export interface Post<Game> {
  source: GameSource;
  games: Game[];
}

/** Stores the games of all `posts` in one transaction. Resolves to each post's results, in order. */
type StoreFunction<Game> = (posts: Post<Game>[]) => Promise<UpdateResult[][]>;

/** A post, or one part of a post that exceeds `MAX_BATCH_COST`. */
interface PendingPost<Game> extends Post<Game> {
  cost: number;
  resolve: (results: UpdateResult[]) => void;
  reject: (error: unknown) => void;
}

/** Returns the leading `items` that fit in one batch, and at least the first. */
function takeBatch<Item extends { cost: number }>(items: Item[]): Item[] {
  let totalCost = 0;
  for (const [index, { cost }] of items.entries()) {
    totalCost += cost;
    if (index > 0 && totalCost > MAX_BATCH_COST) return items.slice(0, index);
  }
  return items;
}

/**
 * Stores each source's posts in order of arrival. Posts that arrive while others are being stored
 * share a transaction, whatever their sources, so the cost of a post falls as the backlog grows.
 */
export class PostQueue<Game extends { cost: number }> {
  private backlog: PendingPost<Game>[] = [];
  private readonly activeSourceNames = new Set<string>();
  private activeBatchCount = 0;
  private intervalTimer: NodeJS.Timeout | undefined;

  constructor(private readonly storePosts: StoreFunction<Game>) {}

  /**
   * Resolves to the results of `games` once they are committed. When `signal` aborts, the games
   * whose transaction has not begun are dropped.
   */
  async addPost({ source, games }: Post<Game>, signal: AbortSignal): Promise<UpdateResult[]> {
    signal.throwIfAborted();
    const parts: PendingPost<Game>[] = [];
    const partResults: Promise<UpdateResult[]>[] = [];
    for (let offset = 0; offset < games.length || parts.length === 0;) {
      const partGames = takeBatch(games.slice(offset));
      const part = { source, games: partGames, cost: sumBy(partGames, (game) => game.cost) };
      partResults.push(new Promise((resolve, reject) => parts.push({ ...part, resolve, reject })));
      offset += partGames.length;
    }
    signal.addEventListener("abort", () => this.dropParts(parts, signal.reason));

    const isIdle = this.activeBatchCount === 0 && this.backlog.length === 0;
    this.backlog.push(...parts);
    if (isIdle) this.endInterval();
    else this.startDueBatches();
    return (await Promise.all(partResults)).flat();
  }

  private dropParts(parts: PendingPost<Game>[], reason: unknown): void {
    this.backlog = difference(this.backlog, parts);
    for (const part of parts) part.reject(reason);
  }

  private endInterval(): void {
    clearTimeout(this.intervalTimer);
    this.intervalTimer = undefined;
    this.startDueBatches();
  }

  private startDueBatches(): void {
    while (this.activeBatchCount < MAX_CONCURRENT_BATCHES) {
      const posts = this.backlog.filter(({ source }) => !this.activeSourceNames.has(source.name));
      const batch = takeBatch(posts);
      if (batch.length === 0) return;
      const isPartlyFilled = batch.length === posts.length;
      if (isPartlyFilled) {
        if (this.intervalTimer) return;
        this.intervalTimer = setTimeout(() => this.endInterval(), BATCH_INTERVAL_MS);
      }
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

  /** Settles every post. If one may have caused a failure, each is stored again alone. */
  private async storeBatch(batch: PendingPost<Game>[]): Promise<void> {
    try {
      const resultLists = await this.storePosts(batch);
      resultLists.forEach((results, index) => batch[index]?.resolve(results));
    } catch (error) {
      if (batch.length === 1 || error instanceof DatabaseUnavailableError) {
        for (const post of batch) post.reject(error);
      } else {
        for (const post of batch) await this.storeBatch([post]);
      }
    }
  }
}
