import { sql } from "kysely";
import { expect } from "vitest";

import { ADMIN_EMAIL, test } from "../../../test/support/adminTest";
import { buildBattingLine, buildFinalSnapshot } from "../../../test/support/corrections";
import { buildSnapshot, postGames } from "../../../test/support/games";

async function postGame(server, snapshot) {
  const [{ gameId }] = await postGames(server, [snapshot]);
  const getGame = async () => (await server.getJson(`/games/${gameId}`)).game;
  return { gameId, path: `/games/${gameId}/correction`, getGame };
}

test.for([
  { status: "postponed" },
  { status: "cancelled" },
  { status: "final", homeRuns: 2, awayRuns: 0 },
  { date: "2025-03-02", startTime: "2025-03-02T19:00:00.000Z" },
  { neutral: true },
  { conferenceGame: true },
])("overrides the feed with %j", async (correction, { server, admin }) => {
  const feedFields = { status: "scheduled", neutral: false, conferenceGame: false };
  const { path, getGame } = await postGame(server, buildSnapshot(feedFields));

  await admin.request("PATCH", path, correction);
  await postGames(server, [buildSnapshot(feedFields)]);
  expect(await getGame()).toMatchObject(correction);
});

test("lets the feed change a released field", async ({ server, admin }) => {
  const { path, getGame } = await postGame(server, buildFinalSnapshot());
  await admin.request("PATCH", path, { homeRuns: 0 });

  await admin.request("DELETE", path);
  await postGames(server, [buildFinalSnapshot()]);
  expect(await getGame()).toMatchObject({ homeRuns: 9 });
});

test("updates the standings after a corrected score", async ({ server, admin }) => {
  const { path } = await postGame(server, buildFinalSnapshot());
  await admin.request("PATCH", path, { homeRuns: 0 });

  const listStandings = async () => (await server.getJson("/standings?sport=baseball")).standings;
  await expect
    .poll(listStandings, { timeout: 30_000 })
    .toContainEqual(expect.objectContaining({ teamId: "baseball-texas", wins: 0, losses: 1 }));
});

test("rejects reopening a final, and overrides nothing", async ({ server, admin }) => {
  const { gameId, path } = await postGame(server, buildFinalSnapshot());

  const response = await admin.request("PATCH", path, { status: "postponed" });
  expect(response).toMatchObject({
    status: 409,
    body: { error: { message: "A final game stays final." } },
  });
  expect(await admin.getJson(`/games/${gameId}`)).toMatchObject({
    game: { status: "final" },
    heldFields: null,
    history: [],
  });
});

test.for([{}, { homeRuns: -1 }, { date: "2025-02-30" }])(
  "responds with 400 to %j",
  async (body, { server, admin }) => {
    const { path } = await postGame(server, buildFinalSnapshot());
    expect((await admin.request("PATCH", path, body)).status).toBe(400);
  },
);

test("responds with 404 for an unknown game", async ({ admin }) => {
  expect((await admin.request("PATCH", "/games/404/correction", { neutral: true })).status).toBe(
    404,
  );
});

test("records who corrected and who released", async ({ server, admin }) => {
  const { path } = await postGame(server, buildFinalSnapshot());
  const { token } = await server.createSession("editor@chalkline.test", "admin");
  await server.request("PATCH", `/admin${path}`, { token, body: { neutral: true } });

  const { body } = await admin.request("DELETE", path);
  expect(body.history).toMatchObject([
    { adminEmail: ADMIN_EMAIL, fields: null },
    { adminEmail: "editor@chalkline.test", fields: { neutral: true } },
  ]);
});

test("keeps a correction but forgets its author when the account is deleted", async ({
  server,
  admin,
}) => {
  const { gameId, path } = await postGame(server, buildFinalSnapshot());
  const { token } = await server.createSession("editor@chalkline.test", "admin");
  await server.request("PATCH", `/admin${path}`, { token, body: { neutral: true } });

  await server.request("DELETE", "/me", { token });
  expect(await admin.getJson(`/games/${gameId}`)).toMatchObject({
    heldFields: { neutral: true },
    history: [{ adminEmail: null }],
  });
});

test("lists only the games with overrides", async ({ server, admin }) => {
  const { gameId, path } = await postGame(server, buildFinalSnapshot());
  await postGame(server, buildFinalSnapshot({ date: "2025-03-02" }));
  await admin.request("PATCH", path, { neutral: true });

  expect((await admin.getJson("/corrections?sport=baseball")).games).toMatchObject([
    { id: gameId },
  ]);
});

test("changes nothing if the history row cannot be written", async ({ server, admin }) => {
  const { path, getGame } = await postGame(server, buildFinalSnapshot());
  await sql`alter table correction_history add check (false)`.execute(server.context.database);
  server.context.logger.level = "silent";

  expect((await admin.request("PATCH", path, { homeRuns: 0 })).status).toBe(500);
  expect(await getGame()).toMatchObject({ homeRuns: 9 });
});

test("moves a game to the season of its corrected date", async ({ server, admin }) => {
  const { path, getGame } = await postGame(server, buildFinalSnapshot());
  await admin.request("PATCH", path, { date: "2026-03-01" });
  expect(await getGame()).toMatchObject({ season: 2026 });
});

test("shows a corrected site in a game log that was read before", async ({ server, admin }) => {
  const box = [buildBattingLine("Sam Doe", "4")];
  const { gameId, path } = await postGame(server, buildSnapshot({ box }));
  const playerPath = `/players/${(await server.getJson(`/games/${gameId}`)).box[0].playerId}`;
  await server.getJson(playerPath);

  await admin.request("PATCH", path, { neutral: true });
  expect((await server.getJson(playerPath)).gameLog).toMatchObject([{ neutral: true }]);
});
