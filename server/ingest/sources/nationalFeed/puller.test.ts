import { range } from "es-toolkit";
import { sql } from "kysely";
import { expect } from "vitest";

import { DAY_MS, MINUTE_MS } from "@chalkline/core/format/durations";

import {
  FINAL_ROW,
  getScoreboardPath,
  LIVE_ROW,
  test,
} from "../../../../test/support/nationalFeed";
import { buildRpiReply, buildScoreboardTeam } from "../../../../test/support/ncaaApiReplies";
import { SOFTBALL_RPI_PATH } from "../../../../test/support/ncaaApiServer";
import { loadFeedHealth } from "../../corrections/feedHealth";
import { listPublishedRecords } from "../../publishedRecords/publishedRecords";
import { acquireLease } from "./lease";
import { TASK_CONCURRENCY } from "./taskRunner";

/** The date of this season that is farthest from today, and so is read last. */
const LAST_SCOREBOARD_PATH = getScoreboardPath("2026-02-01");

/** Starts a server that does not pull, and gives the lease to a process that does not exist. */
async function startWithForeignLease(feed) {
  const { database } = (await feed.startServer({ NCAA_API_URL: "" })).context;
  const setExpiry = (interval) =>
    sql`update puller_lease set expires_at = now() + ${interval}::interval`.execute(database);
  await acquireLease(database, "other-process");
  await setExpiry("1 hour");
  return { database, expireLease: () => setExpiry("-1 second") };
}

test("reads the current scoreboards and the polls before the rest of the season", async ({
  source,
  feed,
}) => {
  await feed.startServer({ NCAA_API_REQUESTS_PER_SECOND: "6" });
  await feed.poll(() => source.requests.length).toBeGreaterThan(6);

  const firstPaths = source.requests.slice(0, 6).map((request) => request.path);
  expect(firstPaths.filter((path) => !/rankings|2026\/04\/2[34]/.test(path))).toEqual([]);
});

test("fills in the season's results and schedule", async ({ feed }) => {
  feed.setScoreboard([{ ...FINAL_ROW, start: "2026-02-06T20:00:00Z" }], "2026-02-06");
  feed.setScoreboard([{ id: "7000002", start: "2026-06-04T20:00:00Z" }], "2026-06-04");
  await feed.startServer();

  await feed.poll(() => feed.listGames("2026-02-06")).toMatchObject([{ status: "final" }]);
  await feed.poll(() => feed.listGames("2026-06-04")).toMatchObject([{ status: "scheduled" }]);
});

test("fills in last season's results and published records in January", async ({
  source,
  feed,
}) => {
  feed.setScoreboard([FINAL_ROW]);
  source.setReply(SOFTBALL_RPI_PATH, buildRpiReply([{ School: "Kansas" }], "Jun. 04 2026"));
  feed.clock.advance(260 * DAY_MS);
  const { database } = (await feed.startServer()).context;

  await feed.poll(feed.listGames).toMatchObject([{ status: "final" }]);
  expect(await listPublishedRecords(database, { sport: "softball", season: 2026 })).toHaveLength(1);
});

test("records health for each sport and kind of read", async ({ source, feed }) => {
  source.setReply(SOFTBALL_RPI_PATH, "Error fetching data", 502);
  const { database } = (await feed.startServer()).context;
  const listFailingGroups = () =>
    database.selectFrom("readHealth").selectAll().where("failingSince", "is not", null).execute();
  await feed.poll(listFailingGroups).toMatchObject([{ sport: "softball", kind: "records" }]);

  source.setReply(SOFTBALL_RPI_PATH, buildRpiReply([{ School: "Kansas" }], "Apr. 19 2026"));
  await feed.poll(listFailingGroups, MINUTE_MS).toEqual([]);
});

test("is failing in Feed health while one sport's scoreboards fail", async ({ source, feed }) => {
  for (const date of ["2026-04-23", "2026-04-24"]) {
    source.setReply(getScoreboardPath(date), "Error fetching data", 502);
  }
  const { context } = await feed.startServer();
  const loadStates = async () => {
    const { sources, reads } = await loadFeedHealth(context);
    const scoreReads = reads.filter(({ kind }) => kind === "scores");
    return [...sources, ...scoreReads].map(({ name, sport, state }) => `${name ?? sport} ${state}`);
  };
  await feed
    .poll(loadStates, 5000)
    .toEqual(["ncaa-api failing", "baseball active", "softball failing"]);
});

test("reads each scoreboard once although two servers run", async ({ source, feed }) => {
  const { expireLease } = await startWithForeignLease(feed);
  await feed.startServer();
  await feed.startServer();
  await expireLease();
  await feed.poll(() => source.countRequests(LAST_SCOREBOARD_PATH)).toBe(1);

  expect(source.countRequests(getScoreboardPath("2026-04-22"))).toBe(1);
});

test("takes over when the lease of a crashed server expires", async ({ source, feed }) => {
  feed.setScoreboard([LIVE_ROW]);
  const { expireLease } = await startWithForeignLease(feed);
  await feed.startServer();
  expect(await feed.listGames()).toEqual([]);
  expect(source.requests).toEqual([]);

  await expireLease();
  await feed.poll(feed.listGames).toHaveLength(1);
});

test("takes over when the pulling server shuts down", async ({ feed }) => {
  feed.setScoreboard([LIVE_ROW]);
  await feed.startServer({ NCAA_API_URL: "" });
  const firstPuller = await feed.startServer();
  await feed.poll(feed.listGames).toHaveLength(1);
  await feed.startServer();

  feed.setScoreboard([FINAL_ROW]);
  await feed.stopServer(firstPuller);
  await feed.poll(feed.listGames).toMatchObject([{ status: "final" }]);
});

test("reads first the game that a fan watches through another server", async ({ source, feed }) => {
  const sourceIds = range(7000001, 7000021).map(String);
  feed.setScoreboard(
    sourceIds.map((id) => ({ ...LIVE_ROW, id, away: buildScoreboardTeam("", `College ${id}`, 1) })),
  );
  const pendingResponses = [];
  for (const id of sourceIds)
    source.setReply(`/game/${id}`, (response) => pendingResponses.push(response));
  const { database } = (await feed.startServer()).context;
  await feed.poll(feed.listGames).toHaveLength(20);
  const otherServer = await feed.startServer();
  await feed.poll(() => pendingResponses.length).toBeGreaterThanOrEqual(TASK_CONCURRENCY);

  const findLastGame = () =>
    database
      .selectFrom("pulledGames")
      .selectAll()
      .where("sourceId", "=", "7000020")
      .executeTakeFirst();
  await otherServer.getJson(`/games/${(await findLastGame()).gameId}`);
  await feed.poll(async () => (await findLastGame()).watchedUntil).not.toBeNull();
  pendingResponses[0].writeHead(404).end();

  await feed.poll(() => source.countRequests("/game/7000020")).toBe(1);
  expect(source.countRequests("/game/7000019")).toBe(0);
});

test("keeps its data while the source is away, and catches up when it returns", async ({
  source,
  feed,
}) => {
  feed.setScoreboard([LIVE_ROW]);
  await feed.startServer();
  await feed.poll(feed.listGames).toHaveLength(1);

  source.setAvailable(false);
  await feed.poll(async () => (await feed.getHealth()).errorCount, MINUTE_MS).toBeGreaterThan(14);
  expect(await feed.listGames()).toMatchObject([{ status: "live", homeRuns: 3 }]);

  feed.setScoreboard([FINAL_ROW]);
  source.setAvailable(true);
  await feed.poll(feed.listGames, MINUTE_MS).toMatchObject([{ status: "final" }]);
});

test("keeps pulling after its database connections are cut", async ({ feed }) => {
  feed.setScoreboard([LIVE_ROW]);
  const { context } = await feed.startServer({ LOG_LEVEL: "silent" });
  await feed.poll(feed.listGames).toHaveLength(1);

  await sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid()
  `.execute(context.database);
  feed.setScoreboard([FINAL_ROW]);
  await feed.poll(feed.listGames, MINUTE_MS).toMatchObject([{ status: "final" }]);
});
