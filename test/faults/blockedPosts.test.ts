import { range } from "es-toolkit";
import pg from "pg";
import { beforeEach, expect, test, vi } from "vitest";

import { createFeedKey } from "../../server/ingest/sources/feed/feedKeys";
import { MAX_PENDING_BYTES_PER_SOURCE } from "../../server/ingest/sources/feed/postQueueCapacity";
import { useFeedFixture } from "../support/feedFixture";
import { getFeedKey } from "../support/games";
import { waitUntilBlocking } from "../support/tableLocks";

/** Three posts with this padding fit in a source's capacity, and a fourth does not. */
const PADDING = " ".repeat(MAX_PENDING_BYTES_PER_SOURCE / 4);

const feed = useFeedFixture();
let client, blockedPost;

beforeEach(async () => {
  client = new pg.Client(feed.server.databaseUrl);
  await client.connect();
  await client.query("begin; lock table game_feed_states in share mode");
  blockedPost = feed.postGame({ homeRuns: 1 });
  await waitUntilBlocking(client);
  return () => client.end().then(() => blockedPost);
});

async function sendLargePost({ feedKey, signal, isChunked } = {}) {
  const body = JSON.stringify({ games: [feed.buildSnapshot({ homeRuns: 2 })] }) + PADDING;
  const response = await fetch(`${feed.server.url}/feed/games`, {
    method: "POST",
    headers: {
      authorization: `Bearer ${feedKey ?? (await getFeedKey(feed.server))}`,
      "content-type": "application/json",
    },
    body: isChunked ? new Blob([body]).stream() : body,
    duplex: "half",
    signal,
  });
  await response.arrayBuffer();
  return response.status;
}

/** Sends one post more than fits. Resolves, once that one has its response, to all of them. */
async function fillQueue(options) {
  const posts = range(4).map(() => sendLargePost(options));
  await Promise.race(posts);
  return posts;
}

test.each([
  ["with a length", false],
  ["in chunks", true],
])("only the post over the limit gets a 503, when sent %s", async (_name, isChunked) => {
  const posts = await fillQueue({ isChunked });
  await client.query("rollback");
  expect((await Promise.all(posts)).sort()).toEqual([200, 200, 200, 503]);
});

test("one source's full queue leaves room for another source", async () => {
  const posts = await fillQueue();
  const feedKey = await createFeedKey(feed.server.context, "other");
  const options = { token: feedKey, body: { games: [], padding: PADDING } };
  expect((await feed.server.request("POST", "/feed/games", options)).status).toBe(200);
  await client.query("rollback");
  await Promise.all(posts);
});

test("abandoned posts free their capacity and are not stored", async () => {
  const controller = new AbortController();
  const posts = await fillQueue({ signal: controller.signal });
  controller.abort();
  await Promise.allSettled(posts);
  // An unreadable body needs capacity too, but is rejected without waiting in the queue.
  const options = { token: await getFeedKey(feed.server), body: { padding: PADDING } };
  await vi.waitUntil(
    async () => (await feed.server.request("POST", "/feed/games", options)).status === 400,
    { timeout: 20_000 },
  );

  await client.query("rollback");
  await feed.postGame({ awayRuns: 1 });
  expect(await feed.listGames()).toMatchObject([{ homeRuns: 1, awayRuns: 1 }]);
});
