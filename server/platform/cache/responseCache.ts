import type { IncomingMessage, ServerResponse } from "node:http";

import type { FastifyReply, FastifyRequest, FastifySchema } from "fastify";
import { LRUCache } from "lru-cache";
import type { z } from "zod";

import type { ChangeBus } from "../database/changeBus";
import type { Topic } from "../database/topics";
import { AdmissionQueue } from "../http/admissionQueue";
import type { RouteReply } from "../http/routes";
import { CacheEntry, type ResponseSource } from "./cacheEntry";
import { buildCacheKey } from "./cacheKey";
import type { CachedResponse, ResponseVariant, SerializedJson } from "./encodedResponse";

const MAX_ENTRY_COUNT = 5000;
const MAX_TOTAL_BYTES = 48 * 1024 * 1024;

interface CachedRouteSchema extends FastifySchema {
  /** The key is built from the parameters that this schema keeps, so it must not rename them. */
  querystring?: z.ZodObject;
  response: { 200: z.ZodType<object> };
}

type ResponseBody<RouteSchema extends CachedRouteSchema> = z.infer<RouteSchema["response"][200]>;

export async function sendCachedResponse(
  reply: FastifyReply,
  response: CachedResponse,
): Promise<void> {
  const { statusCode, headers, body } = await response.selectVariant(reply.request.headers);
  await reply.status(statusCode).headers(headers).send(body);
}

export function writeVariant(output: ServerResponse, variant: ResponseVariant): void {
  output.writeHead(variant.statusCode, variant.rawHeaders).end(variant.body);
}

/**
 * Keeps the bytes of public GET responses until a topic that they depend on changes. After a
 * change, requests wait for the reload. They get outdated bytes, marked as such, only while the
 * database fails.
 */
export class ResponseCache {
  /** Called with the key of each response that the cache provides. */
  onRead: ((key: string) => void) | undefined;

  private readonly entries = new LRUCache<string, CacheEntry>({
    max: MAX_ENTRY_COUNT,
    dispose: (entry) => entry.invalidate(),
  });

  /** Bounds memory: the size of an entry is known only once it has loaded. */
  private readonly byteLengths = new LRUCache<string, number>({
    max: MAX_ENTRY_COUNT,
    maxSize: MAX_TOTAL_BYTES,
    sizeCalculation: (byteLength) => byteLength,
    dispose: (_byteLength, key, reason) => {
      if (reason === "evict") this.entries.delete(key);
    },
  });

  /** New keys take turns, so that a flood of distinct URLs cannot delay the reload of a known one. */
  private readonly firstLoads = new AdmissionQueue();

  constructor(private readonly changes: ChangeBus) {}

  hasResponse(key: string): boolean {
    return this.byteLengths.has(key);
  }

  /** Responds from the cache or from `load`, whose result must be the same for every user. */
  async sendResponse<RouteSchema extends CachedRouteSchema>(
    reply: RouteReply<RouteSchema>,
    topics: Topic[],
    load: () => Promise<ResponseBody<RouteSchema> | SerializedJson<ResponseBody<RouteSchema>>>,
  ): Promise<void> {
    await sendCachedResponse(reply, await this.getResponse(reply.request, { topics, load }));
  }

  /** Resolves to the same object for all requests with one key, until one of its topics changes. */
  getResponse(request: FastifyRequest, source: ResponseSource): Promise<CachedResponse> {
    const key = buildCacheKey(request);
    const isKnown = this.entries.peek(key)?.hasResponse;
    return this.getKnownResponse(key, isKnown ? source : this.queueFirstLoad(request, source));
  }

  /** `getResponse` for a `key` that has loaded before, whose reload does not wait its turn. */
  async getKnownResponse(key: string, source: ResponseSource): Promise<CachedResponse> {
    let entry = this.entries.get(key);
    if (!entry?.isValid) {
      entry = new CacheEntry(this.changes, source, entry);
      this.entries.set(key, entry);
    }
    try {
      const response = await entry.readResponse();
      this.byteLengths.set(key, response.json.length);
      this.onRead?.(key);
      return response;
    } catch (error) {
      // Otherwise requests for unknown ids would evict the responses that exist.
      if (this.entries.peek(key) === entry) this.entries.delete(key);
      this.byteLengths.delete(key);
      throw error;
    }
  }

  /**
   * Responds to a raw request from a valid entry, loaded or still loading, without the cost of
   * routing. Calls `route` if there is no such entry, or if its load fails.
   */
  handleRequest(
    { method, url = "", headers }: IncomingMessage,
    output: ServerResponse,
    route: () => void,
  ): void {
    const entry = method === "GET" ? this.entries.get(url) : undefined;
    if (!entry?.isValid) return route();
    const sendVariant = (variant: ResponseVariant) => {
      this.onRead?.(url);
      writeVariant(output, variant);
    };
    const variant = entry.readVariant(headers);
    if (variant instanceof Promise) variant.then(sendVariant, route);
    else sendVariant(variant);
  }

  private queueFirstLoad(request: FastifyRequest, source: ResponseSource): ResponseSource {
    const loadInTurn = async () => {
      const releaseSlot = await this.firstLoads.acquireSlot(request);
      return source.load().finally(releaseSlot);
    };
    return { ...source, load: loadInTurn };
  }
}
