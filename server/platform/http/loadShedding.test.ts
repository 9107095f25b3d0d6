import { countBy, range } from "es-toolkit";
import fastify from "fastify";
import { afterEach, beforeEach, expect, test, vi } from "vitest";

import { ResponseCache } from "../cache/responseCache";
import { ChangeBus } from "../database/changeBus";
import { DEFAULT_LIMITS, MAX_WAIT_MS } from "./admissionQueue";
import { sendError } from "./errors";
import { registerLoadShedding } from "./loadShedding";

const FLOOD_ADDRESS = "192.0.2.1";

let app, changes, floodStatuses, loadSlowly, finishLoads;

beforeEach(async () => {
  const loadsFinished = new Promise((resolve) => (finishLoads = () => resolve({})));
  loadSlowly = vi.fn(() => loadsFinished);
  const load = async ({ query }) => ("slow" in query ? loadSlowly() : {});
  changes = Object.assign(new ChangeBus(), { isListening: true });
  const cache = new ResponseCache(changes);
  const config = { hasPriority: true };

  app = fastify().setErrorHandler(sendError);
  registerLoadShedding(app);
  app.get("/search/:id", load);
  app.get("/news", load);
  app.get("/feed/:id", { config }, load);
  app.get("/scores/:id", { config }, (request, reply) =>
    cache.sendResponse(reply, ["news"], () => load(request)),
  );
  await app.ready();
  // No slot times out unless a test advances the clock.
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout", "performance"] });
});

afterEach(async () => {
  finishLoads();
  await Promise.all(floodStatuses);
  vi.useRealTimers();
});

const getStatus = async (url, remoteAddress = FLOOD_ADDRESS) =>
  (await app.inject({ url, remoteAddress })).statusCode;

/** Resolves, once the server has received them, to the pending statuses of slow requests. */
async function startFlood(path, requestCount) {
  floodStatuses = range(requestCount).map((index) => getStatus(`${path}/${index}?slow`));
  await getStatus("/feed/last", "192.0.2.9");
  return floodStatuses;
}

test.each(["/search", "/scores"])("a flood of %s runs two loads at a time", async (path) => {
  await startFlood(path, 50);
  expect(loadSlowly).toHaveBeenCalledTimes(2);
});

test.each([
  ["another address", "/search/a", "192.0.2.2"],
  ["another route", "/news", FLOOD_ADDRESS],
])("a request from %s does not wait for a flood", async (_name, url, address) => {
  await startFlood("/search", 50);
  expect(await getStatus(url, address)).toBe(200);
});

test("the reload of a cached response does not wait for a flood of new URLs", async () => {
  await getStatus("/scores/today");
  await startFlood("/scores", 50);
  changes.notifyLocalListeners("news");
  expect(await getStatus("/scores/today")).toBe(200);
});

test("requests with priority do not wait for each other to finish", async () => {
  await startFlood("/feed", 50);
  await getStatus("/feed/next");
  expect(loadSlowly).toHaveBeenCalledTimes(50);
});

test.each(["/search", "/feed"])("a flood of %s yields to the event loop", async (path) => {
  finishLoads();
  await startFlood(path, 200);
  expect(loadSlowly.mock.calls.length).toBeLessThan(100);
});

test("requests over a flow's backlog get a 503", async () => {
  const statuses = await startFlood("/search", DEFAULT_LIMITS.maxWaitingPerFlow + 12);
  finishLoads();
  expect(countBy(await Promise.all(statuses), String)).toEqual({
    200: DEFAULT_LIMITS.maxWaitingPerFlow + 2,
    503: 10,
  });
});

test("a request that has waited too long gets a 503", async () => {
  const statuses = await startFlood("/search", 200);
  await vi.advanceTimersByTimeAsync(MAX_WAIT_MS + 1000);
  expect(await statuses.at(-1)).toBe(503);
});
