import { sql } from "kysely";
import { afterAll, beforeAll, describe, expect, test, vi } from "vitest";

import { STALE_SECONDS_HEADER } from "@chalkline/core/schemas/headers";

import { DatabaseUnavailableError } from "../../server/platform/database/createDatabase";
import { measureDuration } from "../bench/measure";
import { cloneTemplateDatabase } from "../support/database";
import { startDatabaseProxy } from "../support/databaseProxy";
import { buildSnapshot, getFeedKey, postGames } from "../support/games";
import { startTestServer } from "../support/testServer";

const WAIT_OPTIONS = { timeout: 30_000, interval: 100 };

let database, proxy, server;

const getScoreboard = () => server.request("GET", "/games?sport=baseball&date=2025-03-01");
const postScore = (homeRuns) =>
  vi.waitFor(() => postGames(server, [buildSnapshot({ homeRuns })]), WAIT_OPTIONS);

beforeAll(async () => {
  database = await cloneTemplateDatabase();
  proxy = await startDatabaseProxy(database.url);
  const settings = { DATABASE_URL: proxy.url, DATABASE_TIMEOUT_SECONDS: "2", LOG_LEVEL: "silent" };
  server = await startTestServer({ settings });
});

afterAll(async () => {
  await server.stop();
  proxy.close();
  await database.drop();
});

describe.each(["frozen", "stopped"])("PostgreSQL is %s", (state) => {
  describe("during the outage", () => {
    beforeAll(async () => {
      await postScore(1);
      await vi.waitUntil(() => server.context.changes.isListening, WAIT_OPTIONS);
      await getScoreboard();
      proxy.setState(state);
      await vi.waitUntil(() => !server.context.changes.isListening, WAIT_OPTIONS);
    });
    afterAll(() => proxy.setState("running"));

    test("/health fails within 2 s", async () => {
      const durationMs = await measureDuration(async () => {
        expect((await server.request("GET", "/health")).status).toBe(503);
      });
      expect(durationMs).toBeLessThan(2000);
    });

    test("a scoreboard is the last good response, marked as stale", async () => {
      const { body, headers } = await getScoreboard();
      expect(body.games).toMatchObject([{ homeRuns: 1 }]);
      expect(headers.has(STALE_SECONDS_HEADER)).toBe(true);
    });

    test("a post gets a 503 that says when to retry", async () => {
      const options = { token: await getFeedKey(server), body: { games: [buildSnapshot()] } };
      const { status, headers } = await server.request("POST", "/feed/games", options);
      expect([status, headers.get("retry-after")]).toEqual([503, "5"]);
    });
  });

  test("after the outage, posts are stored and scoreboards are current", async () => {
    await postScore(2);
    await vi.waitFor(async () => {
      const { body, headers } = await getScoreboard();
      expect([body.games[0].homeRuns, headers.has(STALE_SECONDS_HEADER)]).toEqual([2, false]);
    }, WAIT_OPTIONS);
  });
});

test("a transaction fails if PostgreSQL freezes during it", async ({ onTestFinished }) => {
  onTestFinished(() => proxy.setState("running"));
  const outcome = server.context.database.transaction().execute((transaction) => {
    proxy.setState("frozen");
    return sql`select 1`.execute(transaction);
  });
  await expect(outcome).rejects.toThrow(DatabaseUnavailableError);
});
