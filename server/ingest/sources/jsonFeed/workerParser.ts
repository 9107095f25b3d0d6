import { Piscina } from "piscina";

import { MINUTE_MS } from "@chalkline/core/format/durations";

import type { ParsedUpdate } from "../../games/parseUpdate";
import type { SerializedJsonFeed } from "./jsonFeedWorker";
import { parseJsonFeed, type JsonFeedParser, type ParsedJsonFeed } from "./parseJsonFeed";

/** Fits one game's full snapshot, which then never waits for a thread behind a large post. */
const MAX_MAIN_THREAD_BYTES = 32 * 1024;

function deserializeFeed(feed: SerializedJsonFeed): ParsedJsonFeed {
  if ("bodyError" in feed) return feed;
  const updates = feed.updates.map(({ json, ...update }) => ({
    ...update,
    read: () => JSON.parse(json) as ParsedUpdate,
  }));
  return { updates };
}

/** Parses large posts in worker threads, where they cannot delay reads. */
export function createJsonFeedParser(workerUrl: URL): JsonFeedParser {
  const pool = new Piscina<Uint8Array, SerializedJsonFeed>({
    filename: workerUrl.href,
    name: "parseJsonFeedInWorker",
    minThreads: 0,
    // A source's posts are parsed one at a time, so one source leaves a thread to the others.
    maxThreads: 2,
    idleTimeout: MINUTE_MS,
  });
  return (body) =>
    body.length <= MAX_MAIN_THREAD_BYTES
      ? parseJsonFeed(body)
      : pool.run(body).then(deserializeFeed);
}
