import { describe, expect, test } from "vitest";

import { buildPitchingLine, buildPlay, useFeedFixture } from "../../../../test/support/feedFixture";
import { getFeedKey, postGames } from "../../../../test/support/games";
import { createFeedKey } from "./feedKeys";

const feed = useFeedFixture();

function postBody(body, token) {
  return feed.server.request("POST", "/feed/games", {
    token,
    body,
    headers: { "content-type": "application/json" },
  });
}

describe("feed keys", () => {
  test.each([undefined, "wrong"])("the key %s is rejected", async (token) => {
    expect((await postBody({ games: [feed.buildSnapshot()] }, token)).status).toBe(401);
    expect(await feed.listGames()).toEqual([]);
  });

  test("a team's key posts only that team's games", async () => {
    const key = await createFeedKey(feed.server.context, "lsu", "baseball-lsu");
    const snapshots = [{ away: "lsu" }, {}, { sport: "softball", home: "lsu" }].map(
      feed.buildSnapshot,
    );
    const results = await postGames(feed.server, snapshots, key);
    expect(results.map((result) => result.outcome)).toEqual(["applied", "rejected", "rejected"]);
  });

  test("a team's key cannot take over another game by its source id", async () => {
    const otherGame = await feed.postGame({ sourceId: "shared" });
    const key = await createFeedKey(feed.server.context, "test", "baseball-lsu");
    await feed.postGame({ sourceId: "shared", away: "lsu" }, key);
    expect((await feed.getGame(otherGame)).awayId).not.toBe("baseball-lsu");
  });
});

describe("validation", () => {
  test("a bad game does not stop the others", async () => {
    const results = await postGames(feed.server, [
      feed.buildSnapshot(),
      null,
      feed.buildSnapshot({ home: "lsu" }),
    ]);
    expect(results.map((result) => result.outcome)).toEqual(["applied", "rejected", "applied"]);
    expect(await feed.listGames()).toHaveLength(2);
  });

  test.each([
    ["sourceId", { sourceId: undefined }],
    ["date", { date: "2025-02-30" }],
    ["homeRuns", { homeRuns: -1 }],
    ["startTime", { startTime: "2025-03-01T19:00:00" }],
    ["venue", { venue: "a\0b" }],
    ["plays.0.text", { plays: [buildPlay(1, { text: "\ud83d" })] }],
    ["box.0.stats.IP", { box: [buildPitchingLine("Sam Doe", { stats: { IP: "4.3" } })] }],
  ])("the reason for a rejection names %s", async (field, overrides) => {
    expect(await feed.postGame(overrides)).toEqual({
      gameId: null,
      outcome: "rejected",
      reason: expect.stringContaining(`${field}: `),
    });
  });

  test.each([
    ["truncated JSON", '{"games": [{', 400],
    ["no list of games", { game: {} }, 400],
    ["too many games", { games: Array(1001).fill({}) }, 400],
  ])("a body with %s is rejected", async (_name, body, status) => {
    expect(await postBody(body, await getFeedKey(feed.server))).toMatchObject({
      status,
      body: { error: { message: expect.any(String) } },
    });
  });
});

test("a source's health records its success, rejected games and unreadable bodies", async () => {
  const { context } = feed.server;
  const key = await createFeedKey(context, "monitored");
  await feed.postGame({}, key);
  await feed.postGame({ status: "final" }, key);
  await postBody("{", key);
  const health = await context.database
    .selectFrom("sourceHealth")
    .selectAll()
    .where("name", "=", "monitored")
    .execute();
  expect(health).toMatchObject([
    {
      lastSuccessAt: expect.any(String),
      lastError: expect.stringContaining("JSON"),
      errorCount: 2,
    },
  ]);
});
