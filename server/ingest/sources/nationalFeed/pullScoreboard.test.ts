import { expect } from "vitest";

import { MINUTE_MS, SECOND_MS } from "@chalkline/core/format/durations";

import { buildSnapshot, postGames } from "../../../../test/support/games";
import {
  FINAL_ROW,
  getScoreboardPath,
  LIVE_ROW,
  test,
  TODAY,
} from "../../../../test/support/nationalFeed";
import { buildScoreboardTeam } from "../../../../test/support/ncaaApiReplies";
import { listIncompleteRows } from "../../publishedRecords/incompleteRows";
import { pullScoreboard } from "./pullScoreboard";

/** Resolves once today's scoreboard has been read and applied from start to end. */
async function waitForScoreboardRead({ source, feed }, clockStepMs) {
  const countReads = () => source.countRequests(getScoreboardPath());
  await feed.poll(countReads, clockStepMs).toBeGreaterThanOrEqual(countReads() + 2);
}

function pushGame(server, overrides) {
  const updatedAt = server.context.clock.now().toISOString();
  const matchup = { sport: "softball", date: TODAY, home: "kansas", away: "baylor" };
  return postGames(server, [buildSnapshot({ ...matchup, updatedAt, ...overrides })]);
}

test("follows one game from its schedule to its final", async ({ feed }) => {
  feed.setScoreboard([{}]);
  await feed.startServer();
  await feed.poll(feed.listGames).toMatchObject([
    {
      homeId: "softball-kansas",
      status: "scheduled",
      season: 2026,
      startTime: `${TODAY}T20:00:00.000Z`,
    },
  ]);

  feed.setScoreboard([LIVE_ROW]);
  await feed
    .poll(feed.listGames, MINUTE_MS)
    .toMatchObject([{ status: "live", inning: 2, half: "top" }]);

  feed.setScoreboard([FINAL_ROW]);
  await feed
    .poll(feed.listGames, MINUTE_MS)
    .toMatchObject([{ status: "final", homeRuns: 3, inning: null }]);
});

test("numbers the games of a doubleheader by start time", async ({ feed }) => {
  feed.setScoreboard([{ ...FINAL_ROW, id: "7000002", start: `${TODAY}T17:00:00Z` }, FINAL_ROW]);
  await feed.startServer();
  await feed.poll(feed.listGames).toMatchObject([
    { gameNumber: 1, startTime: `${TODAY}T17:00:00.000Z` },
    { gameNumber: 2, startTime: `${TODAY}T20:00:00.000Z` },
  ]);
});

test("makes one game of two ids with the same start and score", async ({ feed }) => {
  feed.setScoreboard([FINAL_ROW, { ...FINAL_ROW, id: "7000002" }]);
  await feed.startServer();
  await feed.poll(feed.listGames).toHaveLength(1);
});

test("identifies a team by its name when its slug is unknown", async ({ feed }) => {
  feed.setScoreboard([{ home: buildScoreboardTeam("kansas-renamed", "Kansas") }]);
  await feed.startServer();
  await feed.poll(feed.listGames).toMatchObject([{ homeId: "softball-kansas" }]);
});

test("deletes nothing when a scoreboard turns empty", async ({ source, feed }) => {
  feed.setScoreboard([LIVE_ROW]);
  await feed.startServer();
  await feed.poll(feed.listGames).toHaveLength(1);

  feed.setScoreboard([]);
  await waitForScoreboardRead({ source, feed }, MINUTE_MS);
  expect(await feed.listGames()).toMatchObject([{ status: "live", homeRuns: 3 }]);
});

test("keeps a final that the source lists as unplayed again", async ({ source, feed }) => {
  feed.setScoreboard([FINAL_ROW]);
  await feed.startServer();
  await feed.poll(feed.listGames).toHaveLength(1);

  feed.setScoreboard([{}]);
  await waitForScoreboardRead({ source, feed }, MINUTE_MS);
  expect(await feed.listGames()).toMatchObject([{ status: "final", homeRuns: 3 }]);
});

test("yields to a pushed source until that goes silent", async ({ feed }) => {
  const server = await feed.startServer({ NCAA_API_URL: "" });
  await pushGame(server, { homeRuns: 1, awayRuns: 0 });
  const otherGame = { id: "7000002", home: buildScoreboardTeam("texas", "Texas") };
  feed.setScoreboard([LIVE_ROW, otherGame]);
  await feed.startServer();
  const findKansasGame = async () =>
    (await feed.listGames()).find((game) => game.homeId === "softball-kansas");

  await feed.poll(feed.listGames).toHaveLength(2);
  expect(await findKansasGame()).toMatchObject({ homeRuns: 1 });

  await feed.poll(findKansasGame, MINUTE_MS).toMatchObject({ homeRuns: 3 });
});

test("yields to a correction until it is released", async ({ source, feed }) => {
  feed.setScoreboard([LIVE_ROW]);
  const server = await feed.startServer();
  await feed.poll(feed.listGames).toHaveLength(1);
  const { token } = await server.createSession("admin@chalkline.test", "admin");
  const path = `/admin/games/${(await feed.listGames())[0].id}/correction`;

  await server.request("PATCH", path, { token, body: { homeRuns: 9 } });
  feed.setScoreboard([{ ...LIVE_ROW, homeScore: 4 }]);
  await waitForScoreboardRead({ source, feed }, 10 * SECOND_MS);
  expect(await feed.listGames()).toMatchObject([{ homeRuns: 9 }]);

  await server.request("DELETE", path, { token });
  await feed.poll(feed.listGames, 10 * SECOND_MS).toMatchObject([{ homeRuns: 4 }]);
});

test("keeps a live game live when the source lists it as delayed", async ({
  feed,
  pullContext,
}) => {
  for (const row of [LIVE_ROW, { currentPeriod: "DELAYED" }]) {
    feed.setScoreboard([row]);
    await pullScoreboard(pullContext, "softball", TODAY);
  }
  expect(await feed.listGames()).toMatchObject([
    { status: "live", statusNote: "Delayed", homeRuns: 3 },
  ]);
});

test("does not take a repeated final for a change", async ({ feed, pullContext }) => {
  const listPulledGames = () =>
    pullContext.database.selectFrom("pulledGames").selectAll().execute();
  feed.setScoreboard([FINAL_ROW]);
  await pullScoreboard(pullContext, "softball", TODAY);
  const expectedRows = await listPulledGames();

  feed.clock.advance(MINUTE_MS);
  await pullScoreboard(pullContext, "softball", TODAY);
  expect(await listPulledGames()).toEqual(expectedRows);
});

const UNDECIDED_ROW = { ...FINAL_ROW, away: buildScoreboardTeam("tba", "TBA", 0), homeScore: 0 };
const SEASON = { sport: "softball", season: 2026 };

test("records the rows that lack an opponent or a score", async ({ feed, pullContext }) => {
  feed.setScoreboard([UNDECIDED_ROW, { ...FINAL_ROW, id: "7000002", homeScore: 0, awayScore: 0 }]);
  await pullScoreboard(pullContext, "softball", TODAY);

  const games = await feed.listGames();
  expect(games).toMatchObject([{ status: "scheduled" }]);
  expect(await listIncompleteRows(pullContext.database, SEASON)).toMatchObject([
    { missing: "opponent", homeId: "softball-kansas", awayId: null, gameId: null },
    { missing: "score", awayId: "softball-baylor", gameId: games[0].id },
  ]);
});

test("deletes an incomplete row once the source completes it", async ({ feed, pullContext }) => {
  for (const row of [UNDECIDED_ROW, FINAL_ROW]) {
    feed.setScoreboard([row]);
    await pullScoreboard(pullContext, "softball", TODAY);
  }
  expect(await listIncompleteRows(pullContext.database, SEASON)).toEqual([]);
});
