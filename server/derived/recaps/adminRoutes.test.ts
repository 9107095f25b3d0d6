import { afterAll, beforeAll, describe, expect, test } from "vitest";

import { buildSnapshot, postGames } from "../../../test/support/games";
import { buildFinalSnapshot, postFinal, waitForRecap } from "../../../test/support/recaps";
import { startTestServer } from "../../../test/support/testServer";
import { runTransaction } from "../../platform/database/transaction";
import { refreshRecaps } from "./refreshRecaps";

const EDIT = { title: "A night to remember", body: "Roe did it all.", version: 1 };

let server;
let admin;
beforeAll(async () => {
  server = await startTestServer();
  admin = await server.createSession("editor@example.com", "admin");
});
afterAll(() => server.stop());

function sendEdit(gameId, overrides, { token } = admin) {
  return server.request("PUT", `/admin/recaps/${gameId}`, {
    token,
    body: { ...EDIT, ...overrides },
  });
}

async function readAdminRecap(gameId) {
  return (await server.getJson(`/admin/recaps/${gameId}`, admin)).recap;
}

async function postEditedFinal(home, away, editor) {
  const { gameId } = await postFinal(server, { home, away });
  await sendEdit(gameId, {}, editor);
  return gameId;
}

async function correctAndWaitForFlag(gameId, home, away) {
  await postGames(server, [buildFinalSnapshot({ home, away, homeRuns: 4 })]);
  await expect
    .poll(() => readAdminRecap(gameId), { timeout: 30_000 })
    .toMatchObject({ needsReview: true });
  return readAdminRecap(gameId);
}

test("an edit reaches the public recap without naming its editor", async () => {
  const { recap } = await server.getJson(`/games/${await postEditedFinal("lsu", "duke")}`);
  expect(recap).toMatchObject({ title: EDIT.title, body: EDIT.body });
  expect(JSON.stringify(recap)).not.toMatch(new RegExp(`${admin.user.id}|${admin.user.email}`));
});

test("of two edits of one version, one is rejected", async () => {
  const { gameId } = await postFinal(server, { home: "akron", away: "army" });
  const responses = await Promise.all([sendEdit(gameId), sendEdit(gameId, { title: "Another" })]);
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test("a blank headline is rejected with a message for the editor", async () => {
  const { status, body } = await sendEdit("1", { title: "  " });
  expect([status, body.error.message]).toEqual([400, "Write a headline."]);
});

test("an admin writes the recap of a final that has none", async () => {
  const snapshot = buildFinalSnapshot({ home: "maine", away: "marist", box: [], plays: [] });
  const [{ gameId }] = await postGames(server, [snapshot]);
  const { version } = await readAdminRecap(gameId);
  await sendEdit(gameId, { version });
  expect((await server.getJson(`/games/${gameId}`)).recap.body).toBe(EDIT.body);
});

describe("when the next game of an edited recap is cancelled", () => {
  async function editAndCancel(home, away, editBody) {
    const nextGame = { home, away, date: "2025-03-04" };
    await postGames(server, [buildSnapshot({ ...nextGame, status: "scheduled" })]);
    const { gameId, body } = await postFinal(server, { home, away });
    await sendEdit(gameId, { body: editBody(body) });
    await postGames(server, [buildSnapshot({ ...nextGame, status: "cancelled" })]);
    await waitForRecap(server, gameId, (recap) => !recap.body.includes("Tuesday"));
    return readAdminRecap(gameId);
  }

  test("only its last paragraph changes", async () => {
    const recap = await editAndCancel("navy", "nevada", (body) => `What a night. ${body}`);
    expect(recap.body).toMatch(/^What a night\..*Neither team has another game scheduled\.$/s);
    expect(recap.needsReview).toBe(false);
  });

  test("it is flagged if the admin had reworded that paragraph", async () => {
    const recap = await editAndCancel(
      "ohio",
      "oregon",
      () => "A win.\n\nUp next: Tuesday's rematch.",
    );
    expect(recap.needsReview).toBe(true);
  });
});

test("an unknown game has no recap to edit", async () => {
  expect((await sendEdit("unknown")).status).toBe(404);
});

test("a correction flags an edited recap and keeps its text", async () => {
  const gameId = await postEditedFinal("auburn", "baylor");
  const recap = await correctAndWaitForFlag(gameId, "auburn", "baylor");
  expect(recap).toMatchObject({
    title: EDIT.title,
    generated: { title: expect.stringContaining("4-1") },
  });
});

test("a job for an unchanged game does not flag its edited recap", async () => {
  const gameId = await postEditedFinal("brown", "butler");
  await runTransaction(server.context, (transaction) => refreshRecaps(transaction, [gameId]));
  expect((await readAdminRecap(gameId)).needsReview).toBe(false);
});

test("saving a flagged recap clears the flag", async () => {
  const gameId = await postEditedFinal("clemson", "cornell");
  const { version } = await correctAndWaitForFlag(gameId, "clemson", "cornell");
  expect((await sendEdit(gameId, { version })).body.recap.needsReview).toBe(false);
});

test("a recap stays edited after its editor's account is deleted", async () => {
  const editor = await server.createSession("leaving@example.com", "admin");
  const gameId = await postEditedFinal("dayton", "elon", editor);
  await server.request("DELETE", "/me", editor);
  expect(await correctAndWaitForFlag(gameId, "dayton", "elon")).toMatchObject({
    title: EDIT.title,
    editedBy: null,
  });
});

test("restoring returns to the generated recap", async () => {
  const gameId = await postEditedFinal("florida", "georgia");
  const { version, generated } = await readAdminRecap(gameId);
  await server.request("POST", `/admin/recaps/${gameId}/restore`, {
    token: admin.token,
    body: { version },
  });
  expect((await server.getJson(`/games/${gameId}`)).recap).toMatchObject({
    ...generated,
    editedAt: null,
  });
});

test("the list puts a flagged recap before a newer one", async () => {
  const newer = await postFinal(server, { home: "harvard", away: "iowa", date: "2025-04-01" });
  const flaggedId = await postEditedFinal("harvard", "houston");
  await correctAndWaitForFlag(flaggedId, "harvard", "houston");
  const { recaps } = await server.getJson("/admin/recaps?q=HARV", admin);
  expect(recaps.map(({ gameId }) => gameId)).toEqual([flaggedId, newer.gameId]);
});
