import { randomUUID } from "node:crypto";

import { range } from "es-toolkit";
import { afterAll, beforeAll, beforeEach, describe, expect, test } from "vitest";

import { followTeam, listFollowedIds, unfollowTeam } from "../../../test/support/accounts";
import { buildSnapshot, postGames } from "../../../test/support/games";
import { createTestClock, startTestServer } from "../../../test/support/testServer";

// 02:00 UTC on March 2 is still the evening of March 1 at every venue.
const clock = createTestClock("2025-03-02T02:00:00Z");
let server;
let token;
let user;

beforeAll(async () => {
  server = await startTestServer({ clock });
});
beforeEach(async () => {
  ({ token, user } = await server.createSession(`${randomUUID()}@example.com`));
});
afterAll(() => server.stop());

function storeGames(games) {
  const updatedAt = clock.now().toISOString();
  return postGames(
    server,
    games.map((game) => buildSnapshot({ updatedAt, ...game })),
  );
}

describe("/follows", () => {
  test("lists follows in the order in which they were made", async () => {
    await followTeam(server, token, "softball-texas");
    clock.advance(1);
    await followTeam(server, token, "baseball-lsu");
    expect(await listFollowedIds(server, token)).toEqual(["softball-texas", "baseball-lsu"]);
  });

  test("stores one follow for repeated requests", async () => {
    const responses = await Promise.all(
      range(5).map(() => followTeam(server, token, "baseball-lsu")),
    );
    expect(responses.map(({ body }) => body.follows.length)).toEqual([1, 1, 1, 1, 1]);
  });

  test("accepts a repeated unfollow", async () => {
    await followTeam(server, token, "baseball-lsu");
    await unfollowTeam(server, token, "baseball-lsu");
    const { status, body } = await unfollowTeam(server, token, "baseball-lsu");
    expect([status, body]).toEqual([200, { follows: [] }]);
  });

  test.each([
    [{ targetType: "team", targetId: "baseball-nowhere" }, 404],
    [{ targetType: "player", targetId: "baseball-lsu" }, 404],
    [{ targetType: "game", targetId: "1" }, 400],
    [{ targetType: "team" }, 400],
  ])("rejects to follow %j with a %i", async (body, expectedStatus) => {
    expect((await server.request("PUT", "/follows", { token, body })).status).toBe(expectedStatus);
  });

  test("rejects a follow beyond the thousandth", async () => {
    const rows = range(1000).map((id) => ({ userId: user.id, targetType: "player", targetId: id }));
    await server.context.database.insertInto("follows").values(rows).execute();
    const { body } = await followTeam(server, token, "baseball-lsu");
    expect(body.error.code).toBe("too_many_follows");
    expect(await listFollowedIds(server, token)).toHaveLength(1000);
  });

  test("shows no other user's follows", async () => {
    const other = await server.createSession("private@example.com");
    await followTeam(server, other.token, "baseball-lsu");
    const { follows } = await server.getJson(`/follows?userId=${other.user.id}`, { token });
    expect(follows).toEqual([]);
  });

  test.each([
    ["PUT", "baseball-duke"],
    ["DELETE", "baseball-lsu"],
  ])("%s changes no other user's follows", async (method, targetId) => {
    const other = await server.createSession("protected@example.com");
    await followTeam(server, other.token, "baseball-lsu");
    const body = { targetType: "team", targetId, userId: other.user.id };
    await server.request(method, "/follows", { token, body });
    expect(await listFollowedIds(server, other.token)).toEqual(["baseball-lsu"]);
  });

  test("describes a followed player", async () => {
    const line = { side: "home", type: "bat", name: "Al Pérez", number: "4", stats: { AB: 1 } };
    const [{ gameId }] = await storeGames([{ box: [line] }]);
    const [{ playerId }] = (await server.getJson(`/games/${gameId}`)).box;
    const { body } = await server.request("PUT", "/follows", {
      token,
      body: { targetType: "player", targetId: playerId },
    });
    expect(body.follows[0].player).toMatchObject({
      name: "Al Pérez",
      number: "4",
      teamId: "baseball-texas",
      verified: false,
    });
  });
});

describe("GET /follows/games", () => {
  const final = { status: "final", homeRuns: 3, awayRuns: 2 };
  const scheduled = { status: "scheduled" };

  async function findListedGame(home, games) {
    await storeGames(games.map((game) => ({ home, ...game })));
    await followTeam(server, token, `baseball-${home}`);
    return (await server.getJson("/follows/games", { token })).games[0]?.game;
  }

  test("gives the live second game of a doubleheader", async () => {
    const games = [final, { gameNumber: 2 }, { ...scheduled, date: "2025-03-02" }];
    expect(await findListedGame("duke", games)).toMatchObject({ status: "live", gameNumber: 2 });
  });

  test("gives tonight's game after midnight UTC", async () => {
    const games = [{ ...scheduled, date: "2025-03-02" }, scheduled];
    expect((await findListedGame("clemson", games)).date).toBe("2025-03-01");
  });

  test("skips games that are cancelled or were never played", async () => {
    const games = [
      { ...scheduled, date: "2025-02-20" },
      { status: "cancelled", date: "2025-03-03" },
      { ...scheduled, date: "2025-03-08" },
    ];
    expect((await findListedGame("auburn", games)).date).toBe("2025-03-08");
  });

  test("gives the latest final when no game is ahead", async () => {
    const games = [{ ...final, date: "2025-02-20" }, final, { ...final, date: "2025-02-25" }];
    expect((await findListedGame("oregon", games)).date).toBe("2025-03-01");
  });

  test("gives a followed player's line of today, and no other date's", async () => {
    const buildBox = (H) => [{ side: "home", type: "bat", name: "Sam Doe", stats: { AB: 4, H } }];
    const [{ gameId }] = await storeGames([
      { home: "tulane", box: buildBox(2) },
      { home: "tulane", box: buildBox(0), ...final, date: "2025-02-28" },
      { home: "tulane", ...scheduled, date: "2025-03-02" },
    ]);
    const [{ playerId }] = (await server.getJson(`/games/${gameId}`)).box;
    const body = { targetType: "player", targetId: playerId };
    await server.request("PUT", "/follows", { token, body });
    expect((await server.getJson("/follows/games", { token })).playerGames).toMatchObject([
      { playerId, game: { id: gameId }, batting: { AB: 4, H: 2 }, pitching: null },
    ]);
  });

  test("leaves out a team without games", async () => {
    await followTeam(server, token, "baseball-rice");
    expect(await server.getJson("/follows/games", { token })).toEqual({
      games: [],
      playerGames: [],
    });
  });
});

describe("an unfollow that names revisions", () => {
  const LSU = { targetType: "team", targetId: "baseball-lsu" };
  const sendUnfollow = () =>
    server.request("DELETE", "/follows", { token, body: { ...LSU, revisions: ["first"] } });

  beforeEach(async () => {
    await server.request("PUT", "/follows", { token, body: { ...LSU, revision: "first" } });
  });

  test("removes the follow that it names", async () => {
    expect((await sendUnfollow()).body.follows).toEqual([]);
  });

  test("keeps a follow that was made again since", async () => {
    await followTeam(server, token, LSU.targetId);
    expect((await sendUnfollow()).body.follows).toMatchObject([LSU]);
  });
});
