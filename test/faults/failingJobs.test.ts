import pg from "pg";
import { beforeEach, expect, onTestFinished, test } from "vitest";

import { MAX_ATTEMPT_COUNT } from "../../server/platform/jobs/jobAttempts";
import { runAdminCommand } from "../support/adminCommand";
import { cloneTemplateDatabase } from "../support/database";
import { postGames } from "../support/games";
import { startProductionServer } from "../support/productionServer";
import { buildFinalSnapshot } from "../support/results";
import { waitUntilBlocking } from "../support/tableLocks";
import { startTestServer } from "../support/testServer";

const POLL_OPTIONS = { timeout: 40_000, interval: 100 };
/** The worker takes the newest season first. */
const FAILING_SEASON = 2025;
const OTHER_SEASON = 2023;

let client, settings;

beforeEach(async () => {
  const database = await cloneTemplateDatabase();
  settings = { DATABASE_URL: database.url };
  client = new pg.Client(database.url);
  await client.connect();
  onTestFinished(() => client.end().finally(database.drop));
});

async function startServer() {
  const server = await startTestServer({ settings: { ...settings, LOG_LEVEL: "silent" } });
  onTestFinished(server.stop);
  return server;
}

const postFinal = (server, season) =>
  postGames(server, [buildFinalSnapshot({ date: `${season}-03-01` })]);

async function listRecalculatedSeasons() {
  const { rows } = await client.query("select season from standings where wins > 0 order by 1");
  return rows.map((row) => row.season);
}

async function countSuspendedJobs() {
  const statement = "select from job_attempts where attempt_count = $1 and last_error is not null";
  return (await client.query(statement, [MAX_ATTEMPT_COUNT])).rowCount;
}

const breakRecalculation = () =>
  client.query(`alter table standings add constraint fault check (season <> ${FAILING_SEASON})`);

test("a season whose recalculation fails does not block another season", async () => {
  const server = await startServer();
  await breakRecalculation();
  await postFinal(server, FAILING_SEASON);
  await postFinal(server, OTHER_SEASON);
  await expect.poll(listRecalculatedSeasons, POLL_OPTIONS).toEqual([OTHER_SEASON]);
});

test("an admin lists a suspended job with its error, and resumes it", async () => {
  const server = await startServer();
  await breakRecalculation();
  await postFinal(server, FAILING_SEASON);
  await expect.poll(countSuspendedJobs, POLL_OPTIONS).toBe(1);
  const { stdout } = await runAdminCommand(["suspended-jobs"], settings);
  expect(stdout).toMatch(/^recalculation baseball 2025, .*"fault"/);

  await client.query("alter table standings drop constraint fault");
  await runAdminCommand(["resume-jobs"], settings);
  await expect.poll(listRecalculatedSeasons, POLL_OPTIONS).toEqual([FAILING_SEASON]);
});

test("a recalculation that keeps ending the process is not run at the next start", async () => {
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex++) {
    await client.query("begin; lock table standings in share mode");
    const dyingServer = await startProductionServer({ settings });
    if (attemptIndex === 0) await postFinal(dyingServer, FAILING_SEASON);
    await waitUntilBlocking(client).finally(() => dyingServer.child.kill("SIGKILL"));
    await dyingServer.stop();
    await client.query("rollback");
  }

  const server = await startServer();
  await postFinal(server, OTHER_SEASON);
  await server.context.runPendingJobs();
  expect(await listRecalculatedSeasons()).toEqual([OTHER_SEASON]);
});
