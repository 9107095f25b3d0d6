import { afterAll, beforeAll, beforeEach, expect, test } from "vitest";

import { createFollower, getAlertState } from "../../../test/support/alerts";
import { createTestClock, startTestServer } from "../../../test/support/testServer";
import { runTransaction } from "../../platform/database/transaction";
import { deleteExpiredMessages, queueUserMessage } from "./messages";

const MINUTE_MS = 60_000;
const EMAIL = "fan@example.com";
const DEVICE = { token: "tablet", platform: "android" };

const clock = createTestClock();
let server, phone;

beforeAll(async () => {
  server = await startTestServer({ clock });
});

afterAll(() => server.stop());

beforeEach(async () => {
  await server.context.database.deleteFrom("users").execute();
  phone = await createFollower(server, EMAIL, { follows: [], kinds: ["scoring"] });
});

async function queueMessage(kind = "scoring") {
  await runTransaction(server.context, (transaction) =>
    queueUserMessage(transaction, phone.user.id, { kind, title: "Title", body: "Body" }),
  );
  clock.advance(MINUTE_MS);
}

function registerDevice({ token }) {
  return server.request("POST", "/me/push", { token, body: DEVICE });
}

async function countMessages(session) {
  return (await getAlertState(server, session)).messages.length;
}

function listRows(table) {
  return server.context.database.selectFrom(table).selectAll().execute();
}

test("a new account has every toggle off", async () => {
  const session = await server.createSession("new@example.com");
  expect((await getAlertState(server, session)).enabledKinds).toEqual([]);
});

test("toggles are shared by the account's devices", async () => {
  const { token } = await server.createSession(EMAIL);
  await server.request("PATCH", "/me/alerts", { token, body: { kind: "final", enabled: true } });
  await server.request("PATCH", "/me/alerts", { token, body: { kind: "scoring", enabled: false } });
  expect((await getAlertState(server, phone)).enabledKinds).toEqual(["final"]);
});

test("a message whose toggle is off is not stored", async () => {
  await queueMessage("claimDecision");
  expect(await listRows("alertMessages")).toEqual([]);
});

test("every registered device receives a message", async () => {
  const tablet = await server.createSession(EMAIL);
  await registerDevice(tablet);
  await queueMessage();
  expect([await countMessages(phone), await countMessages(tablet)]).toEqual([1, 1]);
});

test("a device receives no message from before its registration", async () => {
  await queueMessage();
  const tablet = await server.createSession(EMAIL);
  await registerDevice(tablet);
  expect(await countMessages(tablet)).toBe(0);
});

test("a repeated registration keeps the device's messages", async () => {
  await queueMessage();
  await registerDevice(phone);
  expect(await countMessages(phone)).toBe(1);
});

test("an unregistered device receives no message", async () => {
  await server.request("DELETE", "/me/push", { token: phone.token });
  await queueMessage();
  expect(await countMessages(phone)).toBe(0);
});

test("a scoring message is not delivered after 30 minutes", async () => {
  await queueMessage();
  clock.advance(30 * MINUTE_MS);
  expect(await countMessages(phone)).toBe(0);
});

test("cleanup deletes only expired messages", async () => {
  await queueMessage();
  clock.advance(30 * MINUTE_MS);
  await queueMessage();
  await runTransaction(server.context, deleteExpiredMessages);
  expect(await listRows("alertMessages")).toHaveLength(1);
});

test("sign-out removes the token of that device alone", async () => {
  await registerDevice(await server.createSession(EMAIL));
  await server.request("POST", "/auth/sign-out", { token: phone.token });
  expect(await listRows("pushDevices")).toMatchObject([DEVICE]);
});

test.each(["pushDevices", "alertSubscriptions", "alertMessages"])(
  "account deletion removes the user's %s",
  async (table) => {
    await queueMessage();
    await server.request("DELETE", "/me", { token: phone.token });
    expect(await listRows(table)).toEqual([]);
  },
);

test("a guest cannot register a device", async () => {
  expect((await registerDevice({})).status).toBe(401);
});

test.each([
  ["POST", "/me/push", { token: "", platform: "ios" }],
  ["POST", "/me/push", { token: "a", platform: "pager" }],
  ["PATCH", "/me/alerts", { kind: "weather", enabled: true }],
])("%s %s refuses %j", async (method, path, body) => {
  expect((await server.request(method, path, { token: phone.token, body })).status).toBe(400);
});
