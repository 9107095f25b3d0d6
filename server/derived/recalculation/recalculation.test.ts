import fc from "fast-check";
import { sql } from "kysely";
import { beforeEach, expect, test } from "vitest";

import { deleteAllGames } from "../../../test/support/deleteAllGames";
import { postGames } from "../../../test/support/games";
import { dumpTables } from "../../../test/support/imports";
import { buildFinalSnapshot, DERIVED_TABLES, postFinals } from "../../../test/support/results";
import { startTestServer } from "../../../test/support/testServer";
import { runTransaction } from "../../platform/database/transaction";
import { scheduleRecalculation } from "./recalculationJobs";
import { runPendingRecalculations } from "./recalculationWorker";

const POLL_OPTIONS = { timeout: 30_000 };

let server;
beforeEach(async () => {
  server = await startTestServer();
  return server.stop;
});

async function getTexasStanding(reader = server) {
  const { standings } = await reader.getJson("/standings?sport=baseball&conferenceId=baseball-sec");
  return standings.find(({ teamId }) => teamId === "baseball-texas");
}

async function getPowerIndexLeader() {
  return (await server.getJson("/rankings?sport=baseball&system=power")).rankings[0];
}

test("Acceptance check 5: a 5–2 home win from 1500 each raises the home rating by 12.9", async () => {
  await postGames(server, [buildFinalSnapshot()]);
  await expect
    .poll(getPowerIndexLeader, POLL_OPTIONS)
    .toMatchObject({ teamId: "baseball-texas", rank: 1, rating: expect.closeTo(1512.867, 3) });
});

test("a live game counts nowhere", async () => {
  // The other teams' final queues a recalculation of the live game's season.
  await postFinals(server, { status: "live" }, { home: "lsu", away: "rice" });
  expect(await getTexasStanding()).toMatchObject({ wins: 0, confPct: 0, streak: "" });
});

test("a correction replaces the result in cached standings and rankings", async () => {
  await postFinals(server, {});
  await Promise.all([getTexasStanding(), getPowerIndexLeader()]);
  await postFinals(server, { homeRuns: 2, awayRuns: 5 });
  expect(await getTexasStanding()).toMatchObject({ wins: 0, losses: 1, streak: "L1" });
  expect(await getPowerIndexLeader()).toMatchObject({
    teamId: "baseball-uc-davis",
    rating: expect.closeTo(1514.859, 3),
  });
});

test("a final at 4–4 is a tie", async () => {
  await postFinals(server, { homeRuns: 4, awayRuns: 4 });
  expect(await getTexasStanding()).toMatchObject({ wins: 0, losses: 0, ties: 1, streak: "T1" });
});

test("both games of a doubleheader count, even with the same score", async () => {
  await postFinals(server, { gameNumber: 1 }, { gameNumber: 2 });
  expect(await getTexasStanding()).toMatchObject({ wins: 2, streak: "W2" });
});

test("a final leaves other teams' standings rows unwritten", async () => {
  const query = sql`select xmin::text from standings where team_id = 'baseball-texas'`;
  await postFinals(server, {});
  const {
    rows: [versionBefore],
  } = await query.execute(server.context.database);
  await postFinals(server, { home: "lsu", away: "rice" });
  expect((await query.execute(server.context.database)).rows).toEqual([versionBefore]);
});

test("a recalculation whose connection dies halfway is run again", async () => {
  const { database } = server.context;
  const terminateBlockedWriter = sql`
    select pg_terminate_backend(pid) from pg_locks
    where relation = 'head_to_head'::regclass and not granted
      and database = (select oid from pg_database where datname = current_database())
  `;
  await database.transaction().execute(async (blocker) => {
    await sql`lock table head_to_head`.execute(blocker);
    await postGames(server, [buildFinalSnapshot()]);
    await expect
      .poll(async () => (await terminateBlockedWriter.execute(database)).rows, POLL_OPTIONS)
      .toHaveLength(1);
  });
  await expect.poll(() => getTexasStanding(), POLL_OPTIONS).toMatchObject({ wins: 1 });
});

test("finals posted to two servers at once each count once", async () => {
  const secondServer = await startTestServer({ settings: { DATABASE_URL: server.databaseUrl } });
  try {
    const dates = Array.from({ length: 20 }, (_, index) => `2025-03-${10 + index}`);
    await Promise.all(
      dates.map((date, index) =>
        postGames(index % 2 ? server : secondServer, [buildFinalSnapshot({ date })]),
      ),
    );
    await expect
      .poll(() => getTexasStanding(secondServer), POLL_OPTIONS)
      .toMatchObject({ wins: 20 });
  } finally {
    await secondServer.stop();
  }
});

const SLUGS = ["texas", "lsu", "auburn", "rice", "rust"];

const boxLineArbitrary = fc.record({
  side: fc.constantFrom("home", "away"),
  type: fc.constantFrom("bat", "pitch", "field"),
  name: fc.constantFrom("Al Roe", "Sam Doe", "Cy Poe"),
  stats: fc.record({ AB: fc.nat(5), H: fc.nat(4), outs: fc.nat(27), ER: fc.nat(6), PO: fc.nat(9) }),
});

/** Reports that share `gameIndex` are one game, so each after the first is a correction. */
const reportArbitrary = fc.record({
  gameIndex: fc.nat(5),
  teams: fc.shuffledSubarray(SLUGS, { minLength: 2, maxLength: 2 }),
  date: fc.constantFrom("2024-05-04", "2025-02-15", "2025-02-16", "2025-02-18", "2025-05-21"),
  homeRuns: fc.nat(6),
  awayRuns: fc.nat(6),
  neutral: fc.constantFrom(true, false, undefined),
  postseason: fc.constantFrom(true, undefined),
  conferenceGame: fc.constantFrom(true, false, null),
  box: fc.array(boxLineArbitrary, { maxLength: 5 }),
});

const UNSETTLED_COLUMNS = {
  stage: "regular",
  postseason: false,
  conferenceGame: null,
  neutral: false,
  hostBatsFirst: false,
  dayOrder: 1,
  series: null,
  pregame: null,
};

async function dumpDerivedData() {
  const games = await server.context.database
    .selectFrom("games")
    .select(Object.keys(UNSETTLED_COLUMNS))
    .orderBy("id")
    .execute();
  return { ...(await dumpTables(server, DERIVED_TABLES)), games };
}

async function rebuildFromNothing() {
  await runTransaction(server.context, async (transaction) => {
    for (const table of DERIVED_TABLES) await transaction.database.deleteFrom(table).execute();
    await transaction.database.updateTable("games").set(UNSETTLED_COLUMNS).execute();
    const teamIds = SLUGS.map((slug) => `baseball-${slug}`);
    await scheduleRecalculation(transaction, { sport: "baseball", teamIds });
  });
  await runPendingRecalculations(server.context);
}

test("after finals and corrections in any order, derived tables equal a rebuild", async () => {
  const reportsArbitrary = fc.array(reportArbitrary, { minLength: 1, maxLength: 6 });
  const property = fc.asyncProperty(reportsArbitrary, async (reports) => {
    await deleteAllGames(server);
    await rebuildFromNothing();
    for (const {
      gameIndex,
      teams: [home, away],
      ...report
    } of reports) {
      await postFinals(server, { sourceId: String(gameIndex), home, away, ...report });
    }
    const incrementalTables = await dumpDerivedData();
    expect(incrementalTables.standings).not.toEqual([]);

    await rebuildFromNothing();
    expect(await dumpDerivedData()).toEqual(incrementalTables);
  });
  await fc.assert(property, { numRuns: 20 });
}, 180_000);
