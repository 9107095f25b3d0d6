import { range } from "es-toolkit";
import pg from "pg";
import { afterEach, beforeEach, expect, test, vi } from "vitest";

import { executeOnServer } from "../../dev/server/localDatabase";
import { cloneTemplateDatabase } from "../support/database";
import { buildBattingLine, buildPitchingLine, buildPlay } from "../support/feedFixture";
import { buildSnapshot, postGames } from "../support/games";
import { startProductionServer } from "../support/productionServer";
import { waitUntilBlocking } from "../support/tableLocks";

const WAIT_OPTIONS = { timeout: 40_000, interval: 100 };

const FINALS = range(10, 22).map((day) =>
  buildSnapshot({
    date: `2025-03-${day}`,
    status: "final",
    homeRuns: 3,
    awayRuns: 2,
    box: [buildBattingLine("Al Roe")],
    plays: [buildPlay(1)],
  }),
);
const ACKNOWLEDGED_COUNT = 6;

let database, client, server;

const startServerProcess = () =>
  startProductionServer({ settings: { DATABASE_URL: database.url } });
const postSeparately = (snapshots) => snapshots.map((snapshot) => postGames(server, [snapshot]));

beforeEach(async () => {
  database = await cloneTemplateDatabase();
  server = await startServerProcess();
  client = new pg.Client(database.url);
  await client.connect();
});

afterEach(async () => {
  await client.end();
  await server.stop();
  await database.drop();
});

async function killServer() {
  server.child.kill("SIGKILL");
  await server.stop();
  server = await startServerProcess();
}

async function cutDatabaseConnections() {
  await client.query(`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid() and usename = current_user
  `);
}

/** Causes a fault while a post has written its game and box score, but not yet its plays. */
async function interruptPost(snapshot, causeFault) {
  await client.query("begin; lock table game_plays in share mode");
  const outcomes = Promise.allSettled(postSeparately([snapshot]));
  await waitUntilBlocking(client);
  await causeFault();
  expect(await outcomes).toMatchObject([{ status: "rejected" }]);
  await client.query("rollback");
}

function waitForWins(winCount) {
  return vi.waitFor(async () => {
    const { standings } = await server.getJson("/standings?sport=baseball&season=2025");
    expect(standings.find((row) => row.teamId === "baseball-texas").wins).toBe(winCount);
  }, WAIT_OPTIONS);
}

const FAULTS = [
  ["the server is killed", killServer],
  ["its database connections are cut", cutDatabaseConnections],
];

test.each(FAULTS)(
  "when %s mid-feed, exactly the acknowledged finals are stored and counted",
  async (_name, causeFault) => {
    await Promise.all(postSeparately(FINALS.slice(0, ACKNOWLEDGED_COUNT)));
    await interruptPost(FINALS[ACKNOWLEDGED_COUNT], causeFault);

    await waitForWins(ACKNOWLEDGED_COUNT);
    for (const table of ["games", "box_lines", "game_plays"]) {
      expect((await client.query(`select from ${table}`)).rowCount).toBe(ACKNOWLEDGED_COUNT);
    }
  },
);

test.each(FAULTS)(
  "when %s mid-feed and the sender posts everything again, no final counts twice",
  async (_name, causeFault) => {
    await Promise.all(postSeparately(FINALS.slice(0, ACKNOWLEDGED_COUNT)));
    await interruptPost(FINALS[ACKNOWLEDGED_COUNT], causeFault);

    await vi.waitFor(() => Promise.all(postSeparately(FINALS)), WAIT_OPTIONS);
    expect((await client.query("select from games")).rowCount).toBe(FINALS.length);
    await waitForWins(FINALS.length);
  },
);

test("the server outlives a database outage that begins during a job", async () => {
  const postFinal = (index) =>
    postGames(server, [{ ...FINALS[index], box: [buildPitchingLine("Sam Doe")] }]);
  await client.query("begin; lock table recaps in share mode");
  await postFinal(0);
  await waitUntilBlocking(client);
  await executeOnServer(`alter database ${database.name} allow_connections false`);
  await cutDatabaseConnections();
  await client.query("rollback");
  await vi.waitUntil(
    () => server.logLines.some((line) => line.includes('"task":"live-recaps"')),
    WAIT_OPTIONS,
  );
  await executeOnServer(`alter database ${database.name} allow_connections true`);

  const [{ gameId }] = await postFinal(1);
  await expect
    .poll(() => server.getJson(`/games/${gameId}`), WAIT_OPTIONS)
    .toMatchObject({ recap: { gameId } });
});
