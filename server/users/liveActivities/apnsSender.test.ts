import { generateKeyPairSync } from "node:crypto";

import { jwtVerify } from "jose";
import { afterEach, beforeEach, expect, test } from "vitest";

import { startApnsServer } from "../../../test/support/apnsServer";
import { createTestClock } from "../../../test/support/testServer";
import { createApnsSender } from "./apnsSender";

const MINUTE_MS = 60_000;
const TOKEN = "ab".repeat(80);
const PUSH = {
  token: TOKEN,
  priority: "low",
  payload: {
    aps: { timestamp: 1_800_000_000, event: "update", "content-state": { name: "A", props: "{}" } },
  },
};

let apns, clock, sender;

beforeEach(async () => {
  apns = await startApnsServer({ responseDelayMs: 20, maxConcurrentStreams: 20 });
  clock = createTestClock();
  sender = await createApnsSender(apns.settings, clock);
});

afterEach(async () => {
  sender.close();
  await apns.stop();
});

async function captureRequest(push = PUSH) {
  await sender.sendActivityPush(push);
  return apns.listRequests(TOKEN).at(-1);
}

test("sends the headers that Apple requires of an ActivityKit push", async () => {
  expect((await captureRequest()).headers).toMatchObject({
    ":method": "POST",
    ":path": `/3/device/${TOKEN}`,
    "apns-push-type": "liveactivity",
    "apns-topic": "test.chalkline.app.push-type.liveactivity",
    "apns-priority": "5",
    "apns-expiration": "1800003600",
  });
});

test("sends the payload as the JSON body", async () => {
  expect(JSON.parse((await captureRequest()).body)).toEqual(PUSH.payload);
});

test("sends high priority as 10", async () => {
  const { headers } = await captureRequest({ ...PUSH, priority: "high" });
  expect(headers["apns-priority"]).toBe("10");
});

test("authenticates with an ES256 token that names the key and the team", async () => {
  const [scheme, token] = (await captureRequest()).headers.authorization.split(" ");
  const { protectedHeader, payload } = await jwtVerify(token, apns.publicKey, {
    maxTokenAge: "1h",
  });
  expect(scheme).toBe("bearer");
  expect(protectedHeader).toEqual({ alg: "ES256", kid: "KEY1234567" });
  expect(payload).toEqual({ iss: "TEAM123456", iat: expect.any(Number) });
});

test("reuses the provider token for at least 20 minutes", async () => {
  const first = await captureRequest();
  clock.advance(21 * MINUTE_MS);
  expect((await captureRequest()).headers.authorization).toBe(first.headers.authorization);
});

test("renews the provider token within 60 minutes", async () => {
  const first = await captureRequest();
  clock.advance(55 * MINUTE_MS);
  expect((await captureRequest()).headers.authorization).not.toBe(first.headers.authorization);
});

test("renews a provider token that APNs reports as expired", async () => {
  apns.failNextRequest(TOKEN, { status: 403, reason: "ExpiredProviderToken" });
  await expect(sender.sendActivityPush(PUSH)).rejects.toThrow("ExpiredProviderToken");
  const [rejected] = apns.listRequests(TOKEN);
  expect((await captureRequest()).headers.authorization).not.toBe(rejected.headers.authorization);
});

function sendConcurrentPushes(count) {
  return Promise.all(Array.from({ length: count }, () => sender.sendActivityPush(PUSH)));
}

test("delivers 50 concurrent pushes over a new connection that starts with one stream", async () => {
  expect(await sendConcurrentPushes(50)).toEqual(Array(50).fill("accepted"));
  expect(apns.sessions).toHaveLength(1);
});

test("uses several streams once a request has authenticated", async () => {
  await sendConcurrentPushes(50);
  expect(Math.max(...apns.requests.map((request) => request.concurrentCount))).toBeGreaterThan(5);
});

test("keeps the connection when APNs resets one stream", async () => {
  apns.failNextRequest(TOKEN, "resetStream");
  await expect(sender.sendActivityPush(PUSH)).rejects.toThrow("NGHTTP2_REFUSED_STREAM");
  expect(await sender.sendActivityPush(PUSH)).toBe("accepted");
  expect(apns.sessions).toHaveLength(1);
});

test("rejects a push signed with another key", async () => {
  const { privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const APNS_KEY = privateKey.export({ type: "pkcs8", format: "pem" });
  sender = await createApnsSender({ ...apns.settings, APNS_KEY }, clock);
  await expect(sender.sendActivityPush(PUSH)).rejects.toThrow("InvalidProviderToken");
});

test("reports a payload over 4 KB as too large", async () => {
  const payload = { ...PUSH.payload, padding: "x".repeat(4096) };
  expect(await sender.sendActivityPush({ ...PUSH, payload })).toBe("payloadTooLarge");
});

test.each([
  [400, "BadDeviceToken"],
  [400, "DeviceTokenNotForTopic"],
  [410, "ExpiredToken"],
  [410, "Unregistered"],
])("reports %i %s as an invalid token", async (status, reason) => {
  apns.failNextRequest(TOKEN, { status, reason });
  expect(await sender.sendActivityPush(PUSH)).toBe("invalidToken");
});

test.each([
  [429, "TooManyRequests"],
  [503, "ServiceUnavailable"],
])("rejects on %i %s", async (status, reason) => {
  apns.failNextRequest(TOKEN, { status, reason });
  await expect(sender.sendActivityPush(PUSH)).rejects.toThrow(`${status} and reason ${reason}`);
});

test("reconnects after the connection drops", async () => {
  apns.failNextRequest(TOKEN, "disconnect");
  await expect(sender.sendActivityPush(PUSH)).rejects.toThrow();
  expect(await sendConcurrentPushes(50)).toEqual(Array(50).fill("accepted"));
});

test("rejects while the server is down", async () => {
  await apns.stop();
  await expect(sender.sendActivityPush(PUSH)).rejects.toThrow("ECONNREFUSED");
});

test("accepts a key whose line breaks are escaped", async () => {
  const APNS_KEY = apns.settings.APNS_KEY.replaceAll("\n", "\\n");
  sender = await createApnsSender({ ...apns.settings, APNS_KEY }, clock);
  expect(await sender.sendActivityPush(PUSH)).toBe("accepted");
});

test("names APNS_KEY when the key is unreadable", async () => {
  const settings = { ...apns.settings, APNS_KEY: "AuthKey.p8" };
  await expect(createApnsSender(settings, clock)).rejects.toThrow("APNS_KEY");
});

test("creates no sender without APNs settings", async () => {
  expect(await createApnsSender({}, clock)).toBeNull();
});
