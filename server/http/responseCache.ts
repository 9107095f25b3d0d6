import type { IncomingMessage, ServerResponse } from "node:http";

import type { FastifyReply } from "fastify";
import { LRUCache } from "lru-cache";

import type { ChangeBus } from "../database/changeBus";
import type { Topic } from "../database/topics";
import { EncodedResponse } from "./encodedResponse";

const MAX_ENTRY_COUNT = 5000;
const MAX_TOTAL_BYTES = 48 * 1024 * 1024;

type LoadFunction = () => Promise<object>;

/** One load of one URL. It turns stale at the first change published after the load began. */
class CacheEntry {
  readonly loading: Promise<EncodedResponse>;
  response: EncodedResponse | undefined;
  isStale = false;
  private unsubscribe: (() => void) | undefined;

  constructor(changes: ChangeBus, topics: Topic[], load: LoadFunction, previous?: CacheEntry) {
    // Waiting for the previous load makes a burst of changes cost one reload, not one each.
    this.loading = Promise.allSettled([previous?.loading]).then(async () => {
      if (!changes.isListening) this.invalidate();
      if (!this.isStale) this.unsubscribe = changes.subscribe(topics, () => this.invalidate());
      try {
        return (this.response = new EncodedResponse(await load()));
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
}

/** Keeps the bytes of public GET responses, by URL, until a topic that they depend on changes. */
export class ResponseCache {
  /** Called for each request that the cache answers. */
  onRead: ((url: string) => void) | undefined;

  private readonly entries = new LRUCache<string, CacheEntry>({
    max: MAX_ENTRY_COUNT,
    dispose: (entry) => entry.invalidate(),
  });

  /** Bounds memory: the size of an entry is known only once it has loaded. */
  private readonly responses = new LRUCache<string, EncodedResponse>({
    max: MAX_ENTRY_COUNT,
    maxSize: MAX_TOTAL_BYTES,
    sizeCalculation: (response) => response.byteLength,
    dispose: (_response, url, reason) => {
      if (reason === "evict") this.entries.delete(url);
    },
  });

  constructor(private readonly changes: ChangeBus) {}

  hasResponse(url: string): boolean {
    return this.responses.has(url);
  }

  /** Answers from the cache or from `load`, whose result must be the same for every user. */
  async sendResponse(reply: FastifyReply, topics: Topic[], load: LoadFunction): Promise<void> {
    const { url, headers } = reply.request;
    let entry = this.entries.get(url);
    if (!entry || entry.isStale) {
      entry = new CacheEntry(this.changes, topics, load, entry);
      this.entries.set(url, entry);
    }
    const response = await entry.loading;
    this.responses.set(url, response);
    this.onRead?.(url);
    const variant = response.selectVariant(headers);
    await reply.status(variant.statusCode).headers(variant.headers).send(variant.body);
  }

  /** Answers a raw request before routing if its bytes are current. Returns whether it did. */
  sendIfFresh({ method, url = "", headers }: IncomingMessage, output: ServerResponse): boolean {
    const entry = method === "GET" ? this.entries.get(url) : undefined;
    if (!entry?.response || entry.isStale) return false;
    this.onRead?.(url);
    const variant = entry.response.selectVariant(headers);
    output.writeHead(variant.statusCode, variant.headers).end(variant.body);
    return true;
  }
}
