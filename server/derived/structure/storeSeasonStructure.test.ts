import { beforeEach, describe, expect, test } from "vitest";

import { postGames } from "../../../test/support/games";
import { importContents } from "../../../test/support/imports";
import { UNPLAYED } from "../../../test/support/reportedGames";
import { buildFinalSnapshot, postFinals } from "../../../test/support/results";
import { startTestServer } from "../../../test/support/testServer";
import { runPendingRecalculations } from "../recalculation/recalculationWorker";

const POLL_OPTIONS = { timeout: 30_000 };

let server;
beforeEach(async () => {
  server = await startTestServer();
  return server.stop;
});

async function getGame(gameId) {
  return (await server.getJson(`/games/${gameId}`)).game;
}

describe("a game that later games place at an invitational", () => {
  const GAMES_AT_HOST = [{ away: "rice" }, { away: "duke" }];
  let gameId;
  beforeEach(async () => {
    [{ gameId }] = await postFinals(server, { ...UNPLAYED, home: "rice", away: "duke" });
  });

  test("is served as neutral with a later updatedAt, before any game is played", async () => {
    const before = await getGame(gameId);
    await postFinals(server, ...GAMES_AT_HOST.map((game) => ({ ...game, ...UNPLAYED })));
    const after = await getGame(gameId);
    expect([before.neutral, after.neutral]).toEqual([false, true]);
    expect(Date.parse(after.updatedAt)).toBeGreaterThan(Date.parse(before.updatedAt));
  });

  test("stops being neutral when a correction moves one of them", async () => {
    await postFinals(server, { away: "rice" }, { away: "duke", sourceId: "moved" });
    await postFinals(server, { away: "duke", sourceId: "moved", date: "2025-03-08" });
    expect((await getGame(gameId)).neutral).toBe(false);
  });

  test("delays no standings while a writer locks it, and is labelled afterwards", async () => {
    await server.context.database.transaction().execute(async (writer) => {
      await writer
        .selectFrom("games")
        .select("id")
        .where("id", "=", gameId)
        .forNoKeyUpdate()
        .execute();
      await postGames(server, GAMES_AT_HOST.map(buildFinalSnapshot));
      await expect
        .poll(() => server.getJson("/teams/baseball-texas"), POLL_OPTIONS)
        .toMatchObject({ standing: { wins: 2 } });
    });
    await expect.poll(() => getGame(gameId), POLL_OPTIONS).toMatchObject({ neutral: true });
  });
});

test("an exhibition counts in no record or rating", async () => {
  await postFinals(server, { date: "2024-10-05" }, { home: "lsu", away: "rice" });
  expect(await server.getJson("/teams/baseball-texas?season=2025")).toMatchObject({
    schedule: [{ stage: "exhibition" }],
    standing: { wins: 0 },
    results: [],
    rankingHistory: [{ rating: 1500 }],
  });
});

test("head-to-head rows add up to the conference record, and still list a midweek meeting", async () => {
  await postFinals(server, { away: "alabama" }, { away: "arkansas", date: "2025-03-04" });
  const { headToHead } = await server.getJson("/teams/baseball-texas/head-to-head");
  expect(headToHead.slice(0, 2)).toMatchObject([
    { wins: 1, games: [{ conferenceGame: true }] },
    { wins: 0, games: [{ conferenceGame: false }] },
  ]);
});

describe("as of a date", () => {
  let gameIds;
  beforeEach(async () => {
    const results = await postFinals(
      server,
      ...["2025-02-22", "2025-03-01", "2025-03-08"].map((date) => ({ date, away: "lsu" })),
      ...["2025-03-15", "2025-03-22"].map((date) => ({ ...UNPLAYED, date, away: "lsu" })),
    );
    gameIds = results.map(({ gameId }) => gameId);
    await importContents(server, {
      "polls.csv": "poll,date,rank,team\nMedia,2025-02-24,1,lsu\nMedia,2025-03-03,1,texas",
    });
    await runPendingRecalculations(server.context);
  });

  test("a game keeps the ranks and records from before it", async () => {
    expect((await getGame(gameIds[1])).pregame).toEqual({
      homeRecord: [1, 0, 0],
      awayRecord: [0, 1, 0],
      homeRank: null,
      awayRank: 1,
      homeWinProbability: expect.any(Number),
    });
  });

  test("only the next of the scheduled games has them", async () => {
    const games = await Promise.all(gameIds.slice(3).map(getGame));
    expect(games).toMatchObject([{ pregame: { homeRecord: [3, 0, 0] } }, { pregame: null }]);
  });

  test("a poll has the records of its date", async () => {
    const { rankings } = await server.getJson("/rankings?sport=baseball&system=poll");
    expect(rankings).toMatchObject([{ teamId: "baseball-texas", record: { wins: 2 } }]);
  });
});
