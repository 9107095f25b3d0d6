import { test as baseTest, expect } from "vitest";

import { MINUTE_MS } from "@chalkline/core/format/durations";

import { buildSnapshot, postGames, postStatcrewFile } from "../../../test/support/games";
import { buildStatcrewFile } from "../../../test/support/statcrewFiles";
import { createTestClock, startTestServer } from "../../../test/support/testServer";
import { revokeFeedKeys } from "../../ingest/sources/feed/feedKeys";
import { checkFeeds } from "./checkFeeds";

const ADMIN_EMAIL = "admin@chalkline.test";

const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Vitest requires a destructuring pattern.
  server: async ({}, use) => {
    const server = await startTestServer({ clock: createTestClock() });
    await server.createSession(ADMIN_EMAIL, "admin");
    await server.createSession("fan@chalkline.test");
    await use(server);
    await server.stop();
  },
});

async function checkAfterMinutes({ context }, minuteCount) {
  context.clock.advance(minuteCount * MINUTE_MS);
  await checkFeeds(context);
}

/** Reads the job table, so that a test of "no mail" need not wait. */
async function listQueuedHeadings({ context }) {
  const jobs = await context.database
    .selectFrom("pgboss.job")
    .select("data")
    .where("name", "=", "mail-feed-notice")
    .orderBy("createdOn")
    .execute();
  return jobs.map(({ data }) => data.heading);
}

test("an admin gets one mail when a source fails, and one when it recovers", async ({ server }) => {
  await postStatcrewFile(server, "<html/>");
  for (const minuteCount of [2, 6]) await checkAfterMinutes(server, minuteCount);
  await postStatcrewFile(server, buildStatcrewFile());
  for (const minuteCount of [2, 6]) await checkAfterMinutes(server, minuteCount);

  await expect
    .poll(() => server.smtp.mails)
    .toMatchObject([
      {
        recipients: [ADMIN_EMAIL],
        subject: "Chalkline: test is failing",
        text: expect.stringContaining("it must hold one <bsgame>"),
      },
      { recipients: [ADMIN_EMAIL], subject: "Chalkline: test has recovered" },
    ]);
});

test("a half-written file causes no mail", async ({ server }) => {
  await postStatcrewFile(server, buildStatcrewFile().slice(0, 300));
  await checkAfterMinutes(server, 0.1);
  await postStatcrewFile(server, buildStatcrewFile());
  await checkAfterMinutes(server, 2);
  expect(await listQueuedHeadings(server)).toEqual([]);
});

test("a live game is mailed when it goes silent, and when it ends", async ({ server }) => {
  await postGames(server, [buildSnapshot()]);
  await checkAfterMinutes(server, 11);
  await postGames(server, [buildSnapshot({ status: "final", homeRuns: 1, awayRuns: 0 })]);
  await checkAfterMinutes(server, 2);
  expect(await listQueuedHeadings(server)).toEqual([
    "UC Davis at Texas (baseball) has gone silent",
    "UC Davis at Texas (baseball) is no longer silent",
  ]);
});

test("a rain delay causes no mail", async ({ server }) => {
  await postGames(server, [buildSnapshot({ statusNote: "Rain delay" })]);
  await checkAfterMinutes(server, 11);
  expect(await listQueuedHeadings(server)).toEqual([]);
});

test("a failing key that is revoked is not mailed as recovered", async ({ server }) => {
  await postStatcrewFile(server, "<html/>");
  await checkAfterMinutes(server, 2);
  await revokeFeedKeys(server.context, "test");
  await checkAfterMinutes(server, 6);
  expect(await listQueuedHeadings(server)).toEqual(["test is failing"]);
});

test("two processes that check at once queue one mail", async ({ server }) => {
  const settings = { DATABASE_URL: server.databaseUrl };
  const other = await startTestServer({ settings, clock: server.context.clock });
  try {
    await postStatcrewFile(server, "<html/>");
    await Promise.all([checkAfterMinutes(server, 2), checkFeeds(other.context)]);
    expect(await listQueuedHeadings(server)).toEqual(["test is failing"]);
  } finally {
    await other.stop();
  }
});
