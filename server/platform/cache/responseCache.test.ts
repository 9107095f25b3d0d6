import { createServer } from "node:http";

import fastify from "fastify";
import { validatorCompiler } from "fastify-type-provider-zod";
import { afterEach, beforeEach, describe, expect, test, vi } from "vitest";
import { z } from "zod";

import { STALE_SECONDS_HEADER } from "@chalkline/core/schemas/headers";

import { ChangeBus } from "../database/changeBus";
import { DatabaseUnavailableError } from "../database/createDatabase";
import { createNotFoundError } from "../http/errors";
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
  app.setValidatorCompiler(validatorCompiler);
  const handleRequest = (_request, reply) => cache.sendResponse(reply, ["news"], load);
  const querystring = z.object({
    page: z.coerce.number().default(1),
    after: z.string().optional(),
  });
  const config = { uncachedParameters: ["after"] };
  app.get("/", { schema: { querystring }, config }, handleRequest);
  app.get("/items/:id", handleRequest);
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
  for (const query of ["?page=1", "?page=2", "?page=3"]) await getLoadCount(query);
  expect(await getLoadCount("?page=1")).toBe(4);
});

test("an ETag gives a 304 until the content changes", async () => {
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

test.each([
  ["", "?x=1"],
  ["?page=2", "?page=2&x=1"],
  ["?page=2", "?p%61ge=002&"],
  ["", "?after=5"],
  ["items/7", "items/%37?x=1"],
])("/%s and /%s share one load", async (firstUrl, secondUrl) => {
  await getLoadCount(firstUrl);
  expect(await getLoadCount(secondUrl)).toBe(1);
});

test.each([
  ["?page=2", "?page=3"],
  ["items/7", "items/8"],
])("/%s and /%s are cached separately", async (firstUrl, secondUrl) => {
  await getLoadCount(firstUrl);
  expect(await getLoadCount(secondUrl)).toBe(2);
});

describe("when a reload cannot reach the database", () => {
  const OUTAGE_ERROR = new DatabaseUnavailableError(new Error("The connection was lost."));
  let etag;
  beforeEach(async () => {
    etag = (await fetch(origin)).headers.get("etag");
    changes.notifyLocalListeners("news");
  });

  test("each request gets the last good response, marked as stale", async () => {
    load.mockRejectedValue(OUTAGE_ERROR);
    await getLoadCount();
    const response = await fetch(origin);
    expect(await response.json()).toEqual({ loadCount: 1 });
    expect(response.headers.get(STALE_SECONDS_HEADER)).toMatch(/^\d+$/);
  });

  test("the mark cannot enter an HTTP cache", async () => {
    load.mockRejectedValue(OUTAGE_ERROR);
    const { status, headers } = await fetch(origin, { headers: { "if-none-match": etag } });
    expect([status, headers.get("cache-control")]).toEqual([200, "no-store"]);
  });

  test("the first request after the outage gets a current response", async () => {
    load.mockRejectedValueOnce(OUTAGE_ERROR);
    await getLoadCount();
    expect((await fetch(origin)).headers.has(STALE_SECONDS_HEADER)).toBe(false);
  });

  test("a request does not wait for a load that never ends", async () => {
    changes.isListening = false;
    load.mockReturnValue(new Promise(vi.fn()));
    expect(await getLoadCount()).toBe(1);
  });

  test("a response that a 404 has replaced does not return", async () => {
    load.mockRejectedValueOnce(createNotFoundError("article")).mockRejectedValue(OUTAGE_ERROR);
    await fetch(origin);
    expect((await fetch(origin)).ok).toBe(false);
  });
});
