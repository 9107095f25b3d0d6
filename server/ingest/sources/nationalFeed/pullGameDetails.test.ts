import { expect } from "vitest";

import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@chalkline/core/format/durations";

import {
  FINAL_ROW,
  GAME_PATH,
  getScoreboardPath,
  LIVE_ROW,
  test,
  TODAY,
} from "../../../../test/support/nationalFeed";
import {
  buildBoxPlayer,
  buildBoxScoreReply,
  buildContestReply,
  buildPlaysReply,
} from "../../../../test/support/ncaaApiReplies";
import { pullGameDetails } from "./pullGameDetails";
import { pullScoreboard } from "./pullScoreboard";

const BOX_PATH = `${GAME_PATH}/boxscore`;
const LIVE_CONTEST = { gameState: "I", currentPeriod: "Top 2nd" };
const PLAYS = [
  { inning: 1, half: "top", text: "Roe homered.", score: [1, 0] },
  { inning: 1, half: "bottom", text: "Doe homered.", score: [1, 3] },
];

function setDetails(source, contest) {
  source.setReply(GAME_PATH, buildContestReply(contest));
  source.setReply(BOX_PATH, buildBoxScoreReply());
  source.setReply(`${GAME_PATH}/play-by-play`, buildPlaysReply(PLAYS));
}

/** Reads today's only game directly. A puller would first read the whole season's scoreboards. */
async function pullOnlyGame(pullContext) {
  await pullScoreboard(pullContext, "softball", TODAY);
  const game = await pullContext.database.selectFrom("pulledGames").selectAll().executeTakeFirst();
  await pullGameDetails(pullContext, game);
}

test("stores a live game's state, line score, box score and plays", async ({ source, feed }) => {
  feed.setScoreboard([LIVE_ROW]);
  setDetails(source, { ...LIVE_CONTEST, stats: { balls: 2, strikes: 1, outs: 3 } });
  await feed.startServer();

  await feed.poll(feed.getGameDetail).toMatchObject({
    game: { balls: 2, strikes: 1, outs: 2, lineScore: { home: { innings: [3] } } },
    box: [{ stats: { AB: 3 } }, { stats: { AB: 3 } }],
    plays: [{ text: "Roe homered." }, { text: "Doe homered.", homeRuns: 3 }],
  });
});

test("keeps the last good box score when the source answers 502", async ({ source, feed }) => {
  feed.setScoreboard([LIVE_ROW]);
  setDetails(source, LIVE_CONTEST);
  await feed.startServer();
  await feed.poll(feed.getGameDetail).toHaveProperty("box.length", 2);

  source.setReply(BOX_PATH, "Error fetching data", 502);
  source.setReply(GAME_PATH, buildContestReply({ ...LIVE_CONTEST, homeScore: 4 }));
  await feed.poll(feed.getGameDetail, MINUTE_MS).toHaveProperty("game.homeRuns", 4);
  expect((await feed.getGameDetail()).box).toHaveLength(2);
});

test("does not let an unchanged scoreboard undo newer details", async ({ source, feed }) => {
  feed.setScoreboard([LIVE_ROW]);
  setDetails(source, { ...LIVE_CONTEST, homeScore: 5 });
  await feed.startServer();
  await feed.poll(feed.listGames).toMatchObject([{ homeRuns: 5 }]);

  source.setReply(GAME_PATH, "Resource not found", 404);
  await feed
    .poll(() => source.countRequests(getScoreboardPath()), 10 * SECOND_MS)
    .toBeGreaterThan(3);
  expect(await feed.listGames()).toMatchObject([{ homeRuns: 5 }]);
});

test("picks up a scoring change two days after the final", async ({ source, feed }) => {
  feed.setScoreboard([FINAL_ROW]);
  setDetails(source);
  const { database } = (await feed.startServer()).context;
  const listPendingReads = () =>
    database
      .selectFrom("pulledGames")
      .select("sourceId")
      .where("detailsDueAt", ">", feed.clock.now().toISOString())
      .execute();
  const getHomeHits = async () =>
    (await feed.getGameDetail()).box.find((line) => line.side === "home").stats.H;
  await feed.poll(listPendingReads).toHaveLength(1);
  expect(await getHomeHits()).toBe(1);
  feed.clock.advance(48 * HOUR_MS);
  await feed.poll(listPendingReads).toHaveLength(1);

  const homePlayers = [buildBoxPlayer({ batterStats: { hits: "0" } })];
  source.setReply(BOX_PATH, buildBoxScoreReply({ homePlayers }));
  feed.clock.advance(12 * HOUR_MS);
  await feed.poll(getHomeHits).toBe(0);
});

test("finds the result of a game that the scoreboard still lists as unplayed", async ({
  source,
  feed,
}) => {
  feed.setScoreboard([{}]);
  setDetails(source);
  await feed.startServer();

  await feed.poll(feed.listGames).toMatchObject([{ status: "final", homeRuns: 3, awayRuns: 1 }]);
});

test.for([
  ["postponed", { status: "postponed" }],
  ["canceled", { status: "cancelled" }],
  ["delayed", { status: "scheduled", statusNote: "Delayed" }],
])(
  "reads the statusCodeDisplay %j of a game that the scoreboard lists as unplayed",
  async ([statusCodeDisplay, expectedGame], { source, feed, pullContext }) => {
    feed.setScoreboard([{}]);
    const noScore = { currentPeriod: "", homeScore: null, awayScore: null };
    setDetails(source, { ...noScore, gameState: "O", statusCodeDisplay });
    await pullOnlyGame(pullContext);
    expect(await feed.listGames()).toMatchObject([expectedGame]);
  },
);

test("stores the box score and network while the plays fail", async ({
  source,
  feed,
  pullContext,
}) => {
  feed.setScoreboard([FINAL_ROW]);
  setDetails(source, { network: "ESPNU" });
  source.setReply(`${GAME_PATH}/play-by-play`, "Internal error", 500);
  await expect(pullOnlyGame(pullContext)).rejects.toThrow("500");

  expect(await feed.getGameDetail()).toMatchObject({ game: { network: "ESPNU" }, box: [{}, {}] });
});

test.for([
  ["has an unexpected shape", { periods: "none" }],
  ["exceeds a limit", buildPlaysReply([{ ...PLAYS[0], text: "x".repeat(200_000) }])],
])(
  "stores the box score when the play list %s",
  async ([, response], { source, feed, pullContext }) => {
    feed.setScoreboard([FINAL_ROW]);
    setDetails(source);
    source.setReply(`${GAME_PATH}/play-by-play`, response);
    await expect(pullOnlyGame(pullContext)).rejects.toThrow();

    expect(await feed.getGameDetail()).toMatchObject({ box: [{}, {}], plays: [] });
  },
);

test("requests no lists for a game that has only a score", async ({
  source,
  feed,
  pullContext,
}) => {
  feed.setScoreboard([FINAL_ROW]);
  setDetails(source, { hasBoxscore: false, hasPbp: false, location: { venue: "Elm Field" } });
  await pullOnlyGame(pullContext);

  expect(await feed.getGameDetail()).toMatchObject({
    game: { venue: "Elm Field" },
    box: [],
    plays: [],
  });
  expect(source.countRequests(BOX_PATH)).toBe(0);
});

test("reports a reply of an unexpected shape", async ({ source, feed }) => {
  feed.setScoreboard([FINAL_ROW]);
  source.setReply(GAME_PATH, { contests: [] });
  await feed.startServer();

  await feed
    .poll(async () => (await feed.getHealth()).lastError)
    .toMatch(/game 7000001.*unexpected shape/);
});
