import type { IncomingHttpHeaders } from "node:http";
import { setTimeout as sleep } from "node:timers/promises";

import type { ChangeBus } from "../database/changeBus";
import { DatabaseUnavailableError } from "../database/createDatabase";
import type { Topic } from "../database/topics";
import { EncodedResponse, type CachedResponse, type ResponseVariant } from "./encodedResponse";
import { StaleResponse } from "./staleResponse";

/** A key whose last load served this many requests reloads at most once per interval. */
const BUSY_READ_COUNT = 4;
const BUSY_RELOAD_INTERVAL_MS = 40;

/** How long requests wait for a reload before they get the last good response. */
const RELOAD_TIMEOUT_MS = 4000;
/** Replaces `RELOAD_TIMEOUT_MS` while the notification connection is down. */
const OUTAGE_RELOAD_TIMEOUT_MS = 500;

export interface ResponseSource {
  topics: Topic[];
  load: () => Promise<object>;
}

/** One load of one key. It is invalidated by the first change published after the load began. */
export class CacheEntry {
  isValid = true;

  /** The loaded response, or the last good one if the database fails or does not respond in time. */
  private result: Promise<CachedResponse>;
  private readonly loading: Promise<CachedResponse>;
  private response: EncodedResponse | undefined;
  private fallback: StaleResponse | undefined;
  private invalidationTime: number | undefined;
  private readCount = 0;
  private loadStartTime = 0;
  private unsubscribe: (() => void) | undefined;

  constructor(
    private readonly changes: ChangeBus,
    source: ResponseSource,
    previous?: CacheEntry,
  ) {
    this.fallback = previous?.getLastGoodResponse();
    this.loading = this.loadResponse(source, previous);
    this.result = previous ? this.waitForReload() : this.loading;
  }

  get hasResponse(): boolean {
    return Boolean(this.response ?? this.fallback);
  }

  invalidate(): void {
    this.isValid = false;
    this.invalidationTime ??= performance.now();
    this.unsubscribe?.();
  }

  readResponse(): Promise<CachedResponse> {
    this.readCount++;
    return this.result;
  }

  /** Synchronous once the bytes exist, because promises cost a measurable share of a cached read. */
  readVariant(requestHeaders: IncomingHttpHeaders): ResponseVariant | Promise<ResponseVariant> {
    this.readCount++;
    return (
      this.response?.findReadyVariant(requestHeaders) ??
      this.result.then((response) => response.selectVariant(requestHeaders))
    );
  }

  private getLastGoodResponse(): StaleResponse | undefined {
    if (!this.response) return this.fallback;
    return new StaleResponse(this.response, this.invalidationTime ?? performance.now());
  }

  private async loadResponse(
    { topics, load }: ResponseSource,
    previous?: CacheEntry,
  ): Promise<CachedResponse> {
    // Waiting for the previous load makes a burst of changes cost one reload, not one each.
    await previous?.waitUntilReplaceable();
    this.fallback = previous?.getLastGoodResponse();
    this.loadStartTime = performance.now();
    if (!this.changes.isListening) this.invalidate();
    if (this.isValid) this.unsubscribe = this.changes.subscribe(topics, () => this.invalidate());
    try {
      this.response = new EncodedResponse(await load());
      this.result = Promise.resolve(this.response);
      this.fallback = undefined;
      return this.response;
    } catch (error) {
      this.invalidate();
      if (error instanceof DatabaseUnavailableError && this.fallback) return this.fallback;
      // After a 404, for instance, the earlier response must not return.
      this.fallback = undefined;
      throw error;
    }
  }

  private waitForReload(): Promise<CachedResponse> {
    const timeoutMs = this.changes.isListening ? RELOAD_TIMEOUT_MS : OUTAGE_RELOAD_TIMEOUT_MS;
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        if (this.fallback) resolve(this.fallback);
      }, timeoutMs);
      this.loading.finally(() => clearTimeout(timer)).then(resolve, reject);
    });
  }

  private async waitUntilReplaceable(): Promise<void> {
    await Promise.allSettled([this.loading]);
    const remainingMs = this.loadStartTime + BUSY_RELOAD_INTERVAL_MS - performance.now();
    if (this.readCount >= BUSY_READ_COUNT && remainingMs > 0) await sleep(remainingMs);
  }
}
