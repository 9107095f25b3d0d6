import { beforeEach, expect, test, vi } from "vitest";

import { useFeedFixture } from "../support/feedFixture";

const feed = useFeedFixture();

const getTeamPage = (slug) => feed.server.getJson(`/teams/baseball-${slug}`);

/** Caches two team pages, then changes one in the database without publishing the change. */
beforeEach(async () => {
  const { changes, database, runPendingJobs } = feed.server.context;
  await vi.waitUntil(() => changes.isListening, { timeout: 20_000 });
  await feed.postGame({ status: "scheduled" });
  await runPendingJobs();
  await Promise.all(["texas", "rice"].map(getTeamPage));
  await database
    .updateTable("teams")
    .set({ name: feed.date })
    .where("id", "=", "baseball-rice")
    .execute();
});

test("a first pitch reloads the pages of its own teams", async () => {
  await feed.postGame({ status: "live" });
  expect((await getTeamPage("texas")).schedule.at(-1).status).toBe("live");
});

test("a first pitch leaves the other teams' pages cached", async () => {
  await feed.postGame({ status: "live" });
  await feed.server.context.runPendingJobs();
  expect((await getTeamPage("rice")).team.name).not.toBe(feed.date);
});

test("an unknown parameter does not bypass the cache", async () => {
  expect((await getTeamPage("rice?x=1")).team.name).not.toBe(feed.date);
});
