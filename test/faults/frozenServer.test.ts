import { setTimeout as sleep } from "node:timers/promises";

import { sql } from "kysely";
import pg from "pg";
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from "vitest";

import { cloneTemplateDatabase } from "../support/database";
import { buildPlay } from "../support/feedFixture";
import { buildSnapshot, postGames } from "../support/games";
import { startProductionServer } from "../support/productionServer";
import { waitUntilBlocking } from "../support/tableLocks";
import { startTestServer } from "../support/testServer";

const WAIT_OPTIONS = { timeout: 30_000, interval: 100 };
const STATEMENT_TIMEOUT_MS = 3000;

let database, settings, server;

beforeAll(async () => {
  database = await cloneTemplateDatabase();
  settings = { DATABASE_URL: database.url, DATABASE_TIMEOUT_SECONDS: "2" };
  server = await startTestServer({ settings });
});
afterAll(() => server.stop().finally(database.drop));

async function connectClient(options) {
  const client = new pg.Client({ connectionString: database.url, ...options });
  await client.connect();
  onTestFinished(() => client.end());
  return client;
}

test("a server that freezes inside a feed transaction does not block the other's posts", async () => {
  const frozenServer = await startProductionServer({ settings });
  onTestFinished(() => {
    frozenServer.child.kill("SIGKILL");
    return frozenServer.stop();
  });
  const client = await connectClient();
  await client.query("begin; lock table game_plays in share mode");
  postGames(frozenServer, [buildSnapshot({ plays: [buildPlay(1)] })]).catch(vi.fn());
  await waitUntilBlocking(client);
  frozenServer.child.kill("SIGSTOP");
  await client.query("rollback");

  const results = await vi.waitFor(() => postGames(server, [buildSnapshot()]), WAIT_OPTIONS);
  expect(results).toMatchObject([{ outcome: "applied" }]);
});

test("a server that freezes while it receives a result loses its locks", async () => {
  const frozenClient = await connectClient({ application_name: "chalkline" });
  frozenClient.on("error", vi.fn());
  await frozenClient.query("begin; lock table games in share mode");
  frozenClient.connection.stream.pause();
  frozenClient.query("select repeat('x', 30000000)").catch(vi.fn());

  const results = await vi.waitFor(
    () => postGames(server, [buildSnapshot({ home: "lsu" })]),
    WAIT_OPTIONS,
  );
  expect(results).toMatchObject([{ outcome: "applied" }]);
});

test("a server's statement times out", async () => {
  await expect(sql`select pg_sleep(30)`.execute(server.context.database)).rejects.toThrow(
    /timeout/,
  );
});

test("a migration may take longer than a server's statement", async () => {
  const client = await connectClient();
  await client.query("begin; lock table kysely_migration");
  const starting = startTestServer({ settings });
  await waitUntilBlocking(client);
  await sleep(STATEMENT_TIMEOUT_MS + 500);
  await client.query("rollback");

  const secondServer = await starting;
  onTestFinished(secondServer.stop);
  expect(await secondServer.getJson("/health")).toEqual({ status: "ok" });
});
