import { describe, expect } from "vitest";

import { test } from "../../../test/support/adminTest";
import { buildBattingLine, buildFinalSnapshot } from "../../../test/support/corrections";
import { buildSnapshot, postGames } from "../../../test/support/games";
import { createFeedKey } from "../sources/feed/feedKeys";

const UNKNOWN_NAME = "Horns of Austin";
const UNKNOWN_ID = "baseball-horns-of-austin";

/** Posts a Texas game from a second source, which calls the team `UNKNOWN_NAME`. */
async function postUnknownName(server, overrides) {
  const feedKey = await createFeedKey(server.context, "press box");
  const [result] = await postGames(
    server,
    [buildFinalSnapshot({ home: UNKNOWN_NAME, ...overrides })],
    feedKey,
  );
  return result;
}

function mapName(admin, teamId = "baseball-texas", unknownId = UNKNOWN_ID) {
  return admin.request("POST", `/team-names/${unknownId}/map`, { teamId });
}

async function listGames(server, date = "2025-03-01") {
  return (await server.getJson(`/games?sport=baseball&date=${date}`)).games;
}

async function listUnknownTeams(admin) {
  return (await admin.getJson("/team-names?sport=baseball")).teams;
}

test("lists an unknown name with its latest game", async ({ server, admin }) => {
  await postUnknownName(server);
  expect(await listUnknownTeams(admin)).toEqual([
    {
      id: UNKNOWN_ID,
      name: UNKNOWN_NAME,
      isConfirmed: false,
      gameCount: 1,
      latestDate: "2025-03-01",
      latestOpponentId: "baseball-uc-davis",
    },
  ]);
});

test("remembers that a name is outside Division I", async ({ server, admin }) => {
  await postUnknownName(server);
  await admin.request("POST", `/team-names/${UNKNOWN_ID}/confirm`);
  expect(await listUnknownTeams(admin)).toMatchObject([{ isConfirmed: true }]);
});

test("moves the name's games to the team, with a newer updatedAt", async ({ server, admin }) => {
  await postUnknownName(server);
  const [before] = await listGames(server);

  expect((await mapName(admin)).body).toEqual({ movedGameCount: 1, mergedGameCount: 0 });
  const [after] = await listGames(server);
  expect(after).toMatchObject({ id: before.id, homeId: "baseball-texas", homeRuns: 9 });
  expect(after.updatedAt > before.updatedAt).toBe(true);
});

test("uses the mapping for later posts", async ({ server, admin }) => {
  await postUnknownName(server);
  await mapName(admin);

  await postGames(server, [buildFinalSnapshot({ home: UNKNOWN_NAME, date: "2025-03-02" })]);
  expect(await listGames(server, "2025-03-02")).toMatchObject([{ homeId: "baseball-texas" }]);
  expect(await listUnknownTeams(admin)).toEqual([]);
});

test("moves the name's followers", async ({ server, admin }) => {
  await postUnknownName(server);
  const { token } = await server.createSession("fan@example.com");
  await server.request("PUT", "/follows", {
    token,
    body: { targetType: "team", targetId: UNKNOWN_ID },
  });

  await mapName(admin);
  expect((await server.getJson("/follows", { token })).follows).toMatchObject([
    { targetId: "baseball-texas" },
  ]);
});

test("moves the name's players, and merges those whom the team already has", async ({
  server,
  admin,
}) => {
  await postGames(server, [
    buildFinalSnapshot({ date: "2025-03-02", box: [buildBattingLine("Sam Doe", "4")] }),
  ]);
  await postUnknownName(server, {
    box: [buildBattingLine("Sam Doe", "4"), buildBattingLine("Al Roe", "5")],
  });

  await mapName(admin);
  const { roster } = await server.getJson("/teams/baseball-texas");
  expect(roster.map((player) => player.name).sort()).toEqual(["Al Roe", "Sam Doe"]);
});

test("keeps both games of one source's doubleheader", async ({ server, admin }) => {
  await postGames(server, [buildFinalSnapshot(), buildFinalSnapshot({ home: UNKNOWN_NAME })]);
  await mapName(admin);
  expect((await listGames(server)).map((game) => game.gameNumber).sort()).toEqual([1, 2]);
});

describe("a game that the team already has", () => {
  test("counts once in the standings", async ({ server, admin }) => {
    await postGames(server, [buildFinalSnapshot()]);
    await postUnknownName(server);
    async function countLosses() {
      const { standings } = await server.getJson("/standings?sport=baseball");
      return standings.find((row) => row.teamId === "baseball-uc-davis").losses;
    }
    await expect.poll(countLosses, { timeout: 30_000 }).toBe(2);

    expect((await mapName(admin)).body).toEqual({ movedGameCount: 1, mergedGameCount: 1 });
    await expect.poll(countLosses, { timeout: 30_000 }).toBe(1);
  });

  test("takes the result from one record and the start from the other", async ({
    server,
    admin,
  }) => {
    const startTime = "2025-03-01T19:00:00.000Z";
    await postGames(server, [buildSnapshot({ status: "scheduled", startTime })]);
    await postUnknownName(server);

    await mapName(admin);
    expect(await listGames(server)).toMatchObject([{ status: "final", homeRuns: 9, startTime }]);
  });

  test("takes the box score and plays of a record with opposite sides", async ({
    server,
    admin,
  }) => {
    const [{ gameId }] = await postGames(server, [buildFinalSnapshot()]);
    await postUnknownName(server, {
      home: "uc-davis",
      away: UNKNOWN_NAME,
      homeRuns: 1,
      awayRuns: 9,
      box: [buildBattingLine("Sam Doe", "4", "away")],
      plays: [{ seq: 1, inning: 1, half: "top", text: "Doe homered.", homeRuns: 0, awayRuns: 1 }],
    });

    await mapName(admin);
    expect(await server.getJson(`/games/${gameId}`)).toMatchObject({
      box: [{ name: "Sam Doe", side: "home" }],
      plays: [{ homeRuns: 1, awayRuns: 0 }],
    });
  });

  test("keeps the edited recap of the removed record", async ({ server, admin }) => {
    const [{ gameId }] = await postGames(server, [buildFinalSnapshot()]);
    const removed = await postUnknownName(server);
    const recap = {
      title: "Edited title",
      body: "Edited body.",
      gameDataHash: "",
      publishedAt: new Date(),
      editedAt: new Date(),
    };
    await server.context.database
      .insertInto("recaps")
      .values({ ...recap, gameId: removed.gameId })
      .execute();

    await mapName(admin);
    expect((await server.getJson(`/games/${gameId}`)).recap.title).toBe("Edited title");
  });

  test("receives later posts under the id of the removed record", async ({ server, admin }) => {
    await postGames(server, [buildSnapshot({ status: "scheduled", sourceId: "a1" })]);
    const { gameId } = await postUnknownName(server);
    await mapName(admin);

    const [result] = await postGames(server, [
      buildFinalSnapshot({ sourceId: "a1", date: "2025-03-02" }),
    ]);
    expect(result).toMatchObject({ gameId, outcome: "applied" });
  });
});

test.for([
  ["its own opponent", "baseball-uc-davis"],
  ["a team of the other sport", "softball-texas"],
  ["itself", UNKNOWN_ID],
  ["no team", "baseball-atlantis"],
])("rejects mapping a name to %s, and changes nothing", async ([, teamId], { server, admin }) => {
  await postUnknownName(server);
  expect((await mapName(admin, teamId)).status).toBe(409);
  expect(await listGames(server)).toMatchObject([{ homeId: UNKNOWN_ID }]);
});

test("rejects mapping a Division I team away", async ({ admin }) => {
  expect((await mapName(admin, "baseball-texas", "baseball-lsu")).status).toBe(404);
});
