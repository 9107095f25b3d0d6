import { afterAll, beforeAll, describe, expect, test } from "vitest";

import { requestCode, signInByMail } from "../../../test/support/accounts";
import { createTestClock, startTestServer } from "../../../test/support/testServer";
import { deleteExpiredCredentials } from "./cleanUp";

const DAY_MS = 24 * 60 * 60_000;
const clock = createTestClock();
let server;

beforeAll(async () => {
  server = await startTestServer({ clock });
});
afterAll(() => server.stop());

async function getAccountStatus(token) {
  return (await server.request("GET", "/me", { token })).status;
}

function listRows(table) {
  return server.context.database.selectFrom(table).selectAll().execute();
}

describe("a session", () => {
  test.each([
    ["GET", "/me"],
    ["PATCH", "/me", { theme: "dark" }],
    ["DELETE", "/me"],
    ["GET", "/me/sync"],
    ["GET", "/follows"],
    ["GET", "/follows/games"],
    ["PUT", "/follows", { targetType: "team", targetId: "baseball-lsu" }],
    ["DELETE", "/follows", { targetType: "team", targetId: "baseball-lsu" }],
  ])("is required for %s %s", async (method, path, body = undefined) => {
    expect((await server.request(method, path, { body })).status).toBe(401);
  });

  test("is stored without its token", async () => {
    const { token } = await signInByMail(server, "hashed@example.com");
    expect(JSON.stringify(await listRows("sessions"))).not.toContain(token);
  });

  test("ends at sign-out on that device only", async () => {
    const phone = await server.createSession("devices@example.com");
    const browser = await server.createSession("devices@example.com");
    await server.request("POST", "/auth/sign-out", { token: phone.token });
    expect(await getAccountStatus(phone.token)).toBe(401);
    expect(await getAccountStatus(browser.token)).toBe(200);
  });

  test("expires after 30 days unused", async () => {
    const { token } = await server.createSession("idle@example.com");
    clock.advance(30 * DAY_MS);
    expect(await getAccountStatus(token)).toBe(401);
  });

  test("is renewed by use", async () => {
    const { token } = await server.createSession("regular@example.com");
    clock.advance(29 * DAY_MS);
    await getAccountStatus(token);
    clock.advance(29 * DAY_MS);
    expect(await getAccountStatus(token)).toBe(200);
  });
});

describe("PATCH /me", () => {
  async function patchAccount(token, body) {
    await server.request("PATCH", "/me", { token, body });
    return (await server.getJson("/me", { token })).user;
  }

  test("saves the theme of that user only", async () => {
    const { token } = await server.createSession("cream@example.com");
    const other = await server.createSession("plain@example.com");
    expect((await patchAccount(token, { theme: "cream", id: other.user.id })).theme).toBe("cream");
    expect((await server.getJson("/me", { token: other.token })).user.theme).toBe("system");
  });

  test("refuses an unknown theme", async () => {
    const { token } = await server.createSession("pink@example.com");
    const { status } = await server.request("PATCH", "/me", { token, body: { theme: "pink" } });
    expect(status).toBe(400);
  });

  test("cannot change the role", async () => {
    const { token } = await server.createSession("role@example.com");
    expect((await patchAccount(token, { theme: "dark", role: "admin" })).role).toBe("fan");
  });
});

test("the clean-up keeps only unexpired codes and sessions", async () => {
  await signInByMail(server, "old@example.com");
  clock.advance(30 * DAY_MS);
  const { user } = await server.createSession("new@example.com");
  await requestCode(server, "new@example.com");

  await deleteExpiredCredentials(server.context);

  expect(await listRows("sessions")).toMatchObject([{ userId: user.id }]);
  expect(await listRows("oneTimeCodes")).toMatchObject([{ status: "sent" }]);
});
