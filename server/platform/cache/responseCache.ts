import type { IncomingHttpHeaders, IncomingMessage, ServerResponse } from "node:http";
import { setTimeout as sleep } from "node:timers/promises";

import type { FastifyReply, FastifySchema } from "fastify";
import { LRUCache } from "lru-cache";
import type { z } from "zod";

import type { ChangeBus } from "../database/changeBus";
import type { Topic } from "../database/topics";
import type { RouteReply } from "../http/routes";
import { EncodedResponse, type ResponseVariant, type SerializedJson } from "./encodedResponse";

const MAX_ENTRY_COUNT = 5000;
const MAX_TOTAL_BYTES = 48 * 1024 * 1024;

/** A URL whose last load served this many requests reloads at most once per interval. */
const BUSY_READ_COUNT = 4;
const BUSY_RELOAD_INTERVAL_MS = 40;

interface CachedRouteSchema extends FastifySchema {
  response: { 200: z.ZodType<object> };
}

type ResponseBody<RouteSchema extends CachedRouteSchema> = z.infer<RouteSchema["response"][200]>;

type LoadFunction = () => Promise<object>;

function sendEncodedVariant(reply: FastifyReply, { statusCode, headers, body }: ResponseVariant) {
  return reply.status(statusCode).headers(headers).send(body);
}

/** One load of one URL. It turns stale at the first change published after the load began. */
class CacheEntry {
  readonly loading: Promise<EncodedResponse>;
  isStale = false;
  private response: EncodedResponse | undefined;
  private readCount = 0;
  private loadStartTime = 0;
  private unsubscribe: (() => void) | undefined;

  constructor(changes: ChangeBus, topics: Topic[], load: LoadFunction, previous?: CacheEntry) {
    // Waiting for the previous load makes a burst of changes cost one reload, not one each.
    this.loading = Promise.resolve(previous?.waitUntilReplaceable()).then(async () => {
      this.loadStartTime = performance.now();
      if (!changes.isListening) this.invalidate();
      if (!this.isStale) this.unsubscribe = changes.subscribe(topics, () => this.invalidate());
      try {
        this.response = new EncodedResponse(await load());
        return this.response;
      } catch (error) {
        this.invalidate();
        throw error;
      }
    });
  }

  invalidate(): void {
    this.isStale = true;
    this.unsubscribe?.();
  }

  /** Synchronous once the bytes exist, because promises cost a measurable share of a cached read. */
  readVariant(requestHeaders: IncomingHttpHeaders): ResponseVariant | Promise<ResponseVariant> {
    this.readCount++;
    return (
      this.response?.findReadyVariant(requestHeaders) ??
      this.loading.then((response) => response.selectVariant(requestHeaders))
    );
  }

  private async waitUntilReplaceable(): Promise<void> {
    await Promise.allSettled([this.loading]);
    const remainingMs = this.loadStartTime + BUSY_RELOAD_INTERVAL_MS - performance.now();
    if (this.readCount >= BUSY_READ_COUNT && remainingMs > 0) await sleep(remainingMs);
  }
}

/**
 * Keeps the bytes of public GET responses, by URL, until a topic that they depend on changes.
 * After a change, requests wait for the reload; none is answered with outdated bytes.
 */
export class ResponseCache {
  /** Called for each request that the cache answers. */
  onRead: ((url: string) => void) | undefined;

  private readonly entries = new LRUCache<string, CacheEntry>({
    max: MAX_ENTRY_COUNT,
    dispose: (entry) => entry.invalidate(),
  });

  /** Bounds memory: the size of an entry is known only once it has loaded. */
  private readonly byteLengths = new LRUCache<string, number>({
    max: MAX_ENTRY_COUNT,
    maxSize: MAX_TOTAL_BYTES,
    sizeCalculation: (byteLength) => byteLength,
    dispose: (_byteLength, url, reason) => {
      if (reason === "evict") this.entries.delete(url);
    },
  });

  constructor(private readonly changes: ChangeBus) {}

  hasResponse(url: string): boolean {
    return this.byteLengths.has(url);
  }

  /** Answers from the cache or from `load`, whose result must be the same for every user. */
  async sendResponse<RouteSchema extends CachedRouteSchema>(
    reply: RouteReply<RouteSchema>,
    topics: Topic[],
    load: () => Promise<ResponseBody<RouteSchema> | SerializedJson<ResponseBody<RouteSchema>>>,
  ): Promise<void> {
    const { url, headers } = reply.request;
    let entry = this.entries.get(url);
    if (!entry || entry.isStale) {
      entry = new CacheEntry(this.changes, topics, load, entry);
      this.entries.set(url, entry);
    }
    const variant = await entry.readVariant(headers);
    this.byteLengths.set(url, (await entry.loading).byteLength);
    this.onRead?.(url);
    await sendEncodedVariant(reply, variant);
  }

  /**
   * Answers a raw request from a current entry, loaded or still loading, without the cost of
   * routing. Calls `route` if there is no such entry, or if its load fails.
   */
  handleRequest(
    { method, url = "", headers }: IncomingMessage,
    output: ServerResponse,
    route: () => void,
  ): void {
    const entry = method === "GET" ? this.entries.get(url) : undefined;
    if (!entry || entry.isStale) return route();
    const sendVariant = (variant: ResponseVariant) => {
      this.onRead?.(url);
      output.writeHead(variant.statusCode, variant.rawHeaders).end(variant.body);
    };
    const variant = entry.readVariant(headers);
    if (variant instanceof Promise) variant.then(sendVariant, route);
    else sendVariant(variant);
  }
}
