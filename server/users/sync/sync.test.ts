import { randomUUID } from "node:crypto";

import { range } from "es-toolkit";
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test, vi } from "vitest";

import { followTeam } from "../../../test/support/accounts";
import { countUnfinishedJobs } from "../../../test/support/alerts";
import { buildSnapshot, postGames } from "../../../test/support/games";
import { startTestServer } from "../../../test/support/testServer";
import { grantAdminRole } from "../accounts/roles";
import { runTransaction } from "../../platform/database/transaction";

let server;
let token;
let user;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  ({ token, user } = await server.createSession(`${randomUUID()}@example.com`));
});
afterAll(() => server.stop());

/** Starts `count` polls on `target`, and resolves to their pending responses once they are held. */
async function holdPolls(count = 1, target = server, session = { token }) {
  const { cursor } = await target.getJson("/me/sync?wait=0", { token: session.token });
  const subscribe = vi.spyOn(target.context.changes, "subscribe");
  const responses = range(count).map(() =>
    target.request("GET", `/me/sync?cursor=${cursor}`, { token: session.token }),
  );
  // A poll subscribes once for its user, and again when it knows the followed teams.
  await vi.waitUntil(() => subscribe.mock.calls.length >= 2 * count, { timeout: 30_000 });
  subscribe.mockRestore();
  await target.getJson("/me/sync?wait=0", { token: session.token });
  return responses;
}

test("a poll without a cursor returns the user's state at once", async () => {
  await followTeam(server, token, "baseball-lsu");
  expect(await server.getJson("/me/sync", { token })).toMatchObject({
    user: { id: user.id },
    follows: [{ targetId: "baseball-lsu" }],
    claim: null,
    alerts: { messages: [] },
  });
});

test("a poll returns 204 when only another user's state has changed", async () => {
  const { cursor } = await server.getJson("/me/sync", { token });
  const other = await server.createSession("other@example.com");
  await followTeam(server, other.token, "baseball-lsu");
  const { status } = await server.request("GET", `/me/sync?cursor=${cursor}&wait=0`, { token });
  expect(status).toBe(204);
});

test("a poll returns a change that was made between polls", async () => {
  const { cursor } = await server.getJson("/me/sync", { token });
  await server.request("PATCH", "/me", { token, body: { theme: "cream" } });
  expect((await server.getJson(`/me/sync?cursor=${cursor}`, { token })).user.theme).toBe("cream");
});

test("a poll returns news of a followed team that was published between polls", async () => {
  await followTeam(server, token, "baseball-texas");
  const { cursor } = await server.getJson("/me/sync", { token });
  const [{ gameId }] = await postGames(server, [buildSnapshot()]);
  await vi.waitUntil(async () => (await countUnfinishedJobs(server, "game-events")) === 0, {
    timeout: 30_000,
  });
  const { alerts } = await server.getJson(`/me/sync?cursor=${cursor}`, { token });
  expect(alerts.followedGames).toMatchObject([{ id: gameId }]);
});

test("a poll returns 401 after a sign-out between polls", async () => {
  const { cursor } = await server.getJson("/me/sync", { token });
  await server.request("POST", "/auth/sign-out", { token });
  expect((await server.request("GET", `/me/sync?cursor=${cursor}`, { token })).status).toBe(401);
});

test("a poll that repeats its cursor after a lost response receives that response again", async () => {
  const { cursor } = await server.getJson("/me/sync", { token });
  await followTeam(server, token, "baseball-lsu");
  const lostResponse = await server.getJson(`/me/sync?cursor=${cursor}`, { token });
  expect(await server.getJson(`/me/sync?cursor=${cursor}`, { token })).toEqual(lostResponse);
});

test("a poll with another user's cursor returns its own user's state", async () => {
  const other = await server.createSession(`${randomUUID()}@example.com`);
  const { cursor } = await server.getJson("/me/sync", { token: other.token });
  expect((await server.getJson(`/me/sync?cursor=${cursor}`, { token })).user.id).toBe(user.id);
});

test("a waiting poll returns 204 after its wait", async () => {
  const { cursor } = await server.getJson("/me/sync", { token });
  const { status } = await server.request("GET", `/me/sync?cursor=${cursor}&wait=0.05`, { token });
  expect(status).toBe(204);
});

test("a waiting poll returns a follow made on another device", async () => {
  const otherDevice = await server.createSession(user.email);
  const [response] = await holdPolls();
  await followTeam(server, otherDevice.token, "baseball-lsu");
  expect((await response).body.follows).toMatchObject([{ targetId: "baseball-lsu" }]);
});

test("a waiting poll returns a change made through another server process", async () => {
  const otherServer = await startTestServer({ settings: { DATABASE_URL: server.databaseUrl } });
  onTestFinished(() => otherServer.stop());
  const [response] = await holdPolls();
  await grantAdminRole(otherServer.context, user.email);
  expect((await response).body.user.role).toBe("admin");
});

test("a waiting poll returns a bulk write", async () => {
  const [response] = await holdPolls();
  await runTransaction(server.context, async (transaction) => {
    const follow = { userId: user.id, targetType: "team", targetId: "softball-texas" };
    await transaction.database.insertInto("follows").values(follow).execute();
    transaction.publish("all");
  });
  expect((await response).body.follows).toMatchObject([{ targetId: "softball-texas" }]);
});

test.each([
  ["sign-out", "POST", "/auth/sign-out"],
  ["account deletion", "DELETE", "/me"],
])("a waiting poll returns 401 after %s", async (_name, method, path) => {
  const [response] = await holdPolls();
  await server.request(method, path, { token });
  expect((await response).status).toBe(401);
});

test("an ended session fails only its own poll among those that wake together", async () => {
  const other = await server.createSession(`${randomUUID()}@example.com`);
  await followTeam(server, token, "baseball-rice");
  await followTeam(server, other.token, "baseball-rice");
  const responses = [...(await holdPolls()), ...(await holdPolls(1, server, other))];
  await runTransaction(server.context, async ({ database, publish }) => {
    await database.deleteFrom("sessions").where("userId", "=", user.id).execute();
    await database
      .updateTable("users")
      .set({ theme: "dark" })
      .where("id", "=", other.user.id)
      .execute();
    publish("followers:baseball-rice");
  });
  expect(await Promise.all(responses)).toMatchObject([
    { status: 401 },
    { status: 200, body: { user: { id: other.user.id, theme: "dark" } } },
  ]);
});

test("more polls than pool connections can be held while a write goes through", async () => {
  const responses = await holdPolls(19);
  await followTeam(server, token, "baseball-lsu");
  const statuses = (await Promise.all(responses)).map(({ status }) => status);
  expect(statuses).toEqual(Array(19).fill(200));
});

test("an account's polls beyond 20 are rejected until the others end", async () => {
  const { cursor } = await server.getJson("/me/sync?wait=0", { token });
  const statuses = [];
  const polls = range(30).map(async () => {
    statuses.push((await server.request("GET", `/me/sync?cursor=${cursor}`, { token })).status);
  });
  await expect.poll(() => statuses, { timeout: 30_000 }).toEqual(Array(10).fill(429));
  await followTeam(server, token, "baseball-lsu");
  await Promise.all(polls);
  expect((await server.request("GET", "/me/sync", { token })).status).toBe(200);
});

test("stopping a server releases its held polls", async () => {
  const stoppingServer = await startTestServer({ settings: { DATABASE_URL: server.databaseUrl } });
  const [response] = await holdPolls(1, stoppingServer);
  await stoppingServer.stop();
  const { status, headers } = await response;
  expect([status, headers.get("connection")]).toEqual([204, "close"]);
});
