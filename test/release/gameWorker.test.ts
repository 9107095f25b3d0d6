import { afterAll, beforeAll, expect, test } from "vitest";

import { STALE_SECONDS_HEADER } from "@chalkline/core/schemas/headers";

import { cloneTemplateDatabase } from "../support/database";
import { startDatabaseProxy } from "../support/databaseProxy";
import { buildSnapshot, postGames } from "../support/games";
import { startProductionServer } from "../support/productionServer";

// Only the built server encodes games in a worker thread.
let database, proxy, server, gamePath;

beforeAll(async () => {
  database = await cloneTemplateDatabase();
  proxy = await startDatabaseProxy(database.url);
  server = await startProductionServer({ settings: { DATABASE_URL: proxy.url } });
  const [{ gameId }] = await postGames(server, [buildSnapshot({ venue: "Estadio Pérez" })]);
  gamePath = `/games/${gameId}`;
});

afterAll(async () => {
  proxy.setState("running");
  await server.stop();
  proxy.close();
  await database.drop();
});

test.each(["gzip", "br", "identity"])("a game is served in %s", async (encoding) => {
  const options = { headers: { "accept-encoding": encoding } };
  const { headers, body } = await server.request("GET", gamePath, options);
  expect(headers.get("content-encoding") ?? "identity").toBe(encoding);
  expect(body.game.venue).toBe("Estadio Pérez");
});

test("an unknown game is a 404", async () => {
  expect((await server.request("GET", "/games/999999")).status).toBe(404);
});

test("while PostgreSQL is stopped, a game is its last good response", async () => {
  await server.getJson(gamePath);
  proxy.setState("stopped");
  const isStale = async () =>
    (await server.request("GET", gamePath)).headers.has(STALE_SECONDS_HEADER);
  await expect.poll(isStale).toBe(true);
});
