import { readFileSync } from "node:fs";

import { sql } from "kysely";
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from "vitest";

import { MINUTE_MS } from "@chalkline/core/format/durations";

import { createTestDatabase } from "../../../test/support/database";
import { buildSnapshot, postGames, postStatcrewFile } from "../../../test/support/games";
import {
  buildFinalSnapshot,
  buildPitcher,
  postFinal,
  waitForRecap,
} from "../../../test/support/recaps";
import { getSharedPath, hasSharedFiles } from "../../../test/support/sharedFiles";
import { createTestClock, startTestServer } from "../../../test/support/testServer";
import { systemClock } from "../../platform/clock";
import { runTransaction } from "../../platform/database/transaction";
import { applyGameUpdates } from "../../ingest/games/applyGameUpdates";
import { openDataContext } from "../../openDataContext";
import { storePoll } from "../../ingest/polls/storePoll";
import { queueRecapRewrites } from "./queues";
import { lockRecaps } from "./refreshRecaps";

let server;
beforeAll(async () => {
  server = await startTestServer({ clock: createTestClock("2025-03-01T22:00:00Z") });
});
afterAll(() => server.stop());

function stampSnapshot(snapshot, { context } = server) {
  return { ...snapshot, updatedAt: context.clock.now().toISOString() };
}

async function listPendingJobs({ context } = server) {
  const { rows } = await sql`
    select state, extract(epoch from start_after - now())::float as delay_seconds
    from pgboss.job where name like '%-recaps' and state < 'completed'
  `.execute(context.database);
  return rows;
}

/** Posts `snapshot`, waits for the jobs that are due, and resolves to the game's recap or null. */
async function postAndReadRecap(snapshot, target = server) {
  const [{ gameId, outcome }] = await postGames(target, [stampSnapshot(snapshot, target)]);
  expect(outcome).toBe("applied");
  await expect
    .poll(async () => (await listPendingJobs(target)).filter((job) => job.delaySeconds <= 0), {
      timeout: 30_000,
    })
    .toEqual([]);
  return (await target.getJson(`/games/${gameId}`)).recap;
}

function postFinalBetween(home, away, overrides) {
  return postAndReadRecap(buildFinalSnapshot({ home, away, ...overrides }));
}

test("a recap takes a player's full name from a later game", async () => {
  const buildBox = (name) => [buildPitcher("home", name, { outs: 27, H: 5 })];
  const { gameId } = await postFinalBetween("xavier", "yale", { box: buildBox("S. Doe") });
  await postFinalBetween("xavier", "wofford", { date: "2025-02-20", box: buildBox("Sam Doe") });
  expect((await server.getJson(`/games/${gameId}`)).recap.body).toContain("Sam Doe");
});

describe("when a recap is published", () => {
  test("a final gets one, with its standouts", async () => {
    const { gameId, standouts } = await postFinalBetween("lsu", "duke");
    const { box } = await server.getJson(`/games/${gameId}`);
    const findPlayerId = (name) => box.find((line) => line.name === name).playerId;
    expect(standouts).toEqual([
      { role: "winningPitcher", playerId: findPlayerId("Sam Doe") },
      { role: "topHitter", playerId: findPlayerId("Al Roe") },
    ]);
  });

  test("a live game has none", async () => {
    expect(await postFinalBetween("akron", "army", { status: "live" })).toBeNull();
  });

  test("it waits for a box score, however old the game", async () => {
    expect(await postFinalBetween("auburn", "baylor", { date: "2025-02-14", box: [] })).toBeNull();
  });

  test("it waits while the box score stops before the game did", async () => {
    const box = [
      buildPitcher("away", "Cy Moe", { outs: 9, H: 2, R: 1 }),
      buildPitcher("home", "Sam Doe", { outs: 12, H: 0, R: 0 }),
    ];
    const matchup = { home: "tennessee", away: "arkansas" };
    await postAndReadRecap(buildSnapshot({ ...matchup, inning: 4, homeRuns: 1, awayRuns: 0, box }));
    const final = buildSnapshot({ ...matchup, status: "final", homeRuns: 7, awayRuns: 5 });
    expect(await postAndReadRecap(final)).toBeNull();
  });

  test("it appears when the winning pitcher arrives after the final", async () => {
    expect(await postFinalBetween("brown", "butler", { decision: null })).toBeNull();
    expect((await postFinalBetween("brown", "butler")).body).toMatch(/Doe .* the win/);
  });

  test("the winning side's only pitcher needs no decision", async () => {
    const box = [buildPitcher("home", "Sam Doe", { outs: 27, H: 5 })];
    expect((await postFinalBetween("clemson", "cornell", { box })).body).toMatch(/Doe .* the win/);
  });

  test("a tie needs no decision", async () => {
    const recap = await postFinalBetween("dayton", "elon", { decision: null, awayRuns: 3 });
    expect(recap.title).toContain("3-3 tie");
  });

  test("five minutes after the game it goes out without a decision", async () => {
    const clock = createTestClock("2025-03-01T22:00:00Z");
    const ownServer = await startTestServer({ clock });
    onTestFinished(() => ownServer.stop());
    await postAndReadRecap(buildFinalSnapshot({ decision: null }), ownServer);
    const [job] = await listPendingJobs(ownServer);
    expect(Math.round(job.delaySeconds / 60)).toBe(5);

    clock.advance(5 * MINUTE_MS);
    await sql`update pgboss.job set start_after = now()`.execute(ownServer.context.database);
    const { games } = await ownServer.getJson("/games?sport=baseball&date=2025-03-01");
    expect((await waitForRecap(ownServer, games[0].id)).body).not.toContain("the win");
  });
});

test("a recap gives the ranks of the poll that was current on the game's date", async () => {
  const ranks = [{ teamId: "baseball-vanderbilt", rank: 4 }];
  const poll = { sport: "baseball", name: "Top 25", date: "2025-02-24", ranks };
  await runTransaction(server.context, (transaction) => storePoll(transaction, poll));
  expect((await postFinalBetween("utah", "vanderbilt")).title).toContain("No. 4 Vanderbilt");
});

describe("a correction", () => {
  test("rewrites the recap", async () => {
    await postFinalBetween("florida", "georgia");
    expect((await postFinalBetween("florida", "georgia", { homeRuns: 4 })).title).toContain("4-1");
  });

  test("removes a winning pitcher who is no longer known", async () => {
    await postFinalBetween("harvard", "houston");
    const { body } = await postFinalBetween("harvard", "houston", { decision: null });
    expect(body).not.toContain("the win");
  });
});

describe("Up next", () => {
  async function readLastParagraph({ gameId }) {
    return (await waitForRecap(server, gameId)).body.split("\n").at(-1);
  }
  function postScheduled(home, away, overrides) {
    return postAndReadRecap(
      buildSnapshot({ home, away, status: "scheduled", date: "2025-03-04", ...overrides }),
    );
  }

  test("states each team's next game", async () => {
    await postScheduled("iowa", "kansas");
    await postScheduled("kansas", "indiana", { date: "2025-03-07" });
    expect(await readLastParagraph(await postFinalBetween("iowa", "indiana"))).toBe(
      "Up next: Iowa hosts Kansas on Tuesday, March 4. Indiana visits Kansas on Friday, March 7.",
    );
  });

  test("names the second game of a doubleheader", async () => {
    await postScheduled("maine", "marist", { date: "2025-03-01", gameNumber: 2 });
    expect(
      await readLastParagraph(await postFinalBetween("maine", "marist", { gameNumber: 1 })),
    ).toBe("Up next: Marist and Maine meet again later Saturday.");
  });

  test("follows a game that is scheduled afterwards", async () => {
    const recap = await postFinalBetween("navy", "nevada");
    await postScheduled("navy", "nevada");
    expect(await readLastParagraph(recap)).toContain("meet again on Tuesday, March 4.");
  });

  test("leaves out next season's opener for a team whose season has ended", async () => {
    await postScheduled("utah", "uab", { date: "2024-02-16" });
    const stage = "super_regional";
    await postFinalBetween("ucla", "utah", { stage, date: "2023-06-09" });
    const recap = await postFinalBetween("ucla", "utah", { stage, date: "2023-06-10" });
    await expect.poll(() => readLastParagraph(recap)).toMatch(/Utah finishes the season 0-2\.$/);
  });

  test("drops a game that is cancelled afterwards", async () => {
    await postScheduled("ohio", "oregon");
    const recap = await postFinalBetween("ohio", "oregon");
    await postScheduled("ohio", "oregon", { status: "cancelled" });
    expect(await readLastParagraph(recap)).toBe("Neither team has another game scheduled.");
  });
});

describe("after the final", () => {
  const waitForText = ({ gameId }, text) =>
    waitForRecap(server, gameId, (recap) => recap.body.includes(text));

  test("a recap learns of its series from an earlier game that arrives late", async () => {
    const recap = await postFinalBetween("yale", "brown");
    await postFinalBetween("yale", "brown", { date: "2025-02-28", awayRuns: 9, plays: [] });
    expect((await waitForText(recap, "series")).body).toContain("evened the series at 1-1.");
  });

  test("a recap learns what its game clinched", async () => {
    const stage = "super_regional";
    const recap = await postFinalBetween("tulane", "clemson", { stage, date: "2024-06-08" });
    await postFinalBetween("tulane", "clemson", { stage, date: "2024-06-07" });
    expect((await waitForText(recap, "finishes the season")).title).toMatch(/to reach Omaha$/);
  });

  test("a recap learns the ranks of a poll that arrives late", async () => {
    const recap = await postFinalBetween("elon", "auburn", { date: "2025-02-10" });
    const ranks = [{ teamId: "baseball-auburn", rank: 1 }];
    const poll = { sport: "baseball", name: "Top 25", date: "2025-02-03", ranks };
    await runTransaction(server.context, (transaction) => storePoll(transaction, poll));
    expect((await waitForText(recap, "No. 1 Auburn")).body).toContain("upset");
  });
});

describe("imports", () => {
  test("a final imported while no server runs gets its recap once one starts", async () => {
    const database = await createTestDatabase();
    onTestFinished(() => database.drop());
    const { context, close } = await openDataContext(
      database.url,
      systemClock,
      server.context.logger,
    );
    const updates = [buildFinalSnapshot({ decision: null })];
    const [{ gameId }] = await applyGameUpdates(context, updates, {
      name: "import",
      kind: "import",
    });
    await close();

    const ownServer = await startTestServer({ settings: { DATABASE_URL: database.url } });
    onTestFinished(() => ownServer.stop());
    expect((await waitForRecap(ownServer, gameId)).title).toContain("3-1");
  });

  test("a live game gets its recap while the bulk worker is blocked", async () => {
    // No game has this id, so a recalculation cannot queue a live job that waits for the same lock.
    const lockedGameId = "locked-game";
    await server.context.database.transaction().execute(async (database) => {
      await lockRecaps(database, [lockedGameId]);
      await runTransaction(server.context, (transaction) =>
        queueRecapRewrites(transaction, [lockedGameId]),
      );
      await expect
        .poll(listPendingJobs, { timeout: 30_000 })
        .toContainEqual(expect.objectContaining({ state: "active" }));
      const recap = await postFinal(server, stampSnapshot({ home: "troy", away: "tulane" }));
      expect(recap.title).toContain("Troy");
    });
  });
});

describe.skipIf(!hasSharedFiles)("press-box files", () => {
  let currentServer;
  beforeAll(async () => {
    currentServer = await startTestServer();
  });
  afterAll(() => currentServer.stop());

  async function postFile(fileName) {
    const { body } = await postStatcrewFile(
      currentServer,
      readFileSync(getSharedPath("feeds/statcrew", fileName)),
    );
    return waitForRecap(currentServer, body.results[0].gameId);
  }

  test("UC Davis at Texas names Volantis and Mendoza", async () => {
    const { body } = await postFile("tas_bb_final_ucdavis_texas.xml");
    expect(body).toMatch(/Volantis .* the win/);
    expect(body).toMatch(/Mendoza (went|finished) \d-for-\d/);
  });

  test("Indiana at North Carolina reads as an 11-inning walk-off", async () => {
    const { title, body } = await postFile("statinput_bb_final_11inn_dh2_indiana_unc.xml");
    expect(title).toMatch(/^Winslow's walk-off homer .* Indiana 4-3 in 11 innings$/);
    expect(body).toMatch(/Chmielewski .* the win/);
  });
});
