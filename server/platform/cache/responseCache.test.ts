import { createServer } from "node:http";

import fastify from "fastify";
import { afterEach, beforeEach, expect, test, vi } from "vitest";

import { ChangeBus } from "../database/changeBus";
import { ResponseCache } from "./responseCache";

let app, origin, changes, cache, load;

beforeEach(async () => {
  changes = new ChangeBus();
  changes.isListening = true;
  cache = new ResponseCache(changes);
  load = vi.fn(async () => ({ loadCount: load.mock.calls.length }));
  app = fastify({
    serverFactory: (route) =>
      createServer((request, response) =>
        cache.handleRequest(request, response, () => route(request, response)),
      ),
  });
  app.get("/", (_request, reply) => cache.sendResponse(reply, ["news"], load));
  origin = await app.listen({ host: "127.0.0.1", port: 0 });
});
afterEach(() => app.close());

const getLoadCount = async (query = "") =>
  (await (await fetch(`${origin}/${query}`)).json()).loadCount;

test("concurrent and later requests share one load", async () => {
  await Promise.all([getLoadCount(), getLoadCount()]);
  expect(await getLoadCount()).toBe(1);
});

test.each([
  ["news", 2],
  ["all", 2],
  ["verifications", 1],
])("after a change to the topic %s, the response is from load %i", async (topic, loadCount) => {
  await getLoadCount();
  changes.notifyLocalListeners(topic);
  expect(await getLoadCount()).toBe(loadCount);
});

test("a busy URL also shows a change on the very next request", async () => {
  await Promise.all(Array.from({ length: 10 }, () => getLoadCount()));
  changes.notifyLocalListeners("news");
  expect(await getLoadCount()).toBe(2);
});

test("a load during which the data changed is not reused", async () => {
  load.mockImplementationOnce(async () => {
    changes.notifyLocalListeners("news");
    return {};
  });
  await getLoadCount();
  expect(await getLoadCount()).toBe(2);
});

test("a failed load is not cached", async () => {
  load.mockRejectedValueOnce(new Error("The connection was lost."));
  expect((await fetch(origin)).status).toBe(500);
  expect(await getLoadCount()).toBe(2);
});

test("nothing is cached while notifications cannot arrive", async () => {
  changes.isListening = false;
  await getLoadCount();
  expect(await getLoadCount()).toBe(2);
});

test("the oldest responses are evicted once their total size passes the limit", async () => {
  load.mockImplementation(async () => ({
    loadCount: load.mock.calls.length,
    padding: " ".repeat(20_000_000),
  }));
  for (const query of ["?a", "?b", "?c"]) await getLoadCount(query);
  expect(await getLoadCount("?a")).toBe(4);
});

test("an ETag answers 304 until the content changes", async () => {
  const headers = { "if-none-match": (await fetch(origin)).headers.get("etag") };
  expect((await fetch(origin, { headers })).status).toBe(304);
  changes.notifyLocalListeners("news");
  expect((await fetch(origin, { headers })).status).toBe(200);
});

test.each([
  ["gzip, deflate, br", "br"],
  ["gzip", "gzip"],
  ["br;q=0, gzip", "gzip"],
  ["identity", null],
])("a client that accepts %s gets the encoding %s", async (accepted, encoding) => {
  const response = await fetch(origin, { headers: { "accept-encoding": accepted } });
  expect(response.headers.get("content-encoding")).toBe(encoding);
  expect(await response.json()).toEqual({ loadCount: 1 });
});
