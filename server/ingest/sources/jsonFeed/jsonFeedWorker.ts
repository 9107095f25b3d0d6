import { parseJsonFeed, type PostedUpdate } from "./parseJsonFeed";

interface SerializedUpdate extends Omit<PostedUpdate, "read"> {
  /** A `ParsedUpdate`. Receiving a large post as objects would block the main thread. */
  json: string;
}

export type SerializedJsonFeed = { updates: SerializedUpdate[] } | { bodyError: string };

/** The build makes this module the entry point of a worker thread. */
export function parseJsonFeedInWorker(body: Uint8Array): SerializedJsonFeed {
  const parsed = parseJsonFeed(body);
  if ("bodyError" in parsed) return parsed;
  const updates = parsed.updates.map(({ read, ...update }) => ({
    ...update,
    json: JSON.stringify(read()),
  }));
  return { updates };
}
