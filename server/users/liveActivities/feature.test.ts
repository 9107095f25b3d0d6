import { randomBytes } from "node:crypto";

import { afterAll, beforeAll, beforeEach, expect, test } from "vitest";

import { countUnfinishedJobs, FIFTH_INNING } from "../../../test/support/alerts";
import { ACTIVITY_APPEARANCE, startApnsServer } from "../../../test/support/apnsServer";
import { deleteAllGames } from "../../../test/support/deleteAllGames";
import { buildSnapshot, postGames } from "../../../test/support/games";
import { startTestServer } from "../../../test/support/testServer";
import { systemClock } from "../../platform/clock";
import { createApnsSender } from "./apnsSender";
import { activityPushQueue } from "./pushQueue";

let apns, server, gameId, token;

beforeAll(async () => {
  apns = await startApnsServer({ responseDelayMs: 50 });
  const pushSender = await createApnsSender(apns.settings, systemClock);
  server = await startTestServer({ pushSender, settings: { LOG_LEVEL: "silent" } });
});

afterAll(async () => {
  await server.stop();
  await apns.stop();
});

beforeEach(async () => {
  await deleteAllGames(server);
  await server.context.database.deleteFrom("voidedGames").execute();
  [{ gameId }] = await postGames(server, [buildSnapshot(FIFTH_INNING)]);
  // The recalculation advances a new game's `updatedAt`.
  await server.context.runPendingJobs();
  token = randomBytes(80).toString("hex");
  await registerActivity();
  await waitForPushes();
});

function registerActivity(overrides = {}, target = server) {
  const body = { token, gameId, appearance: ACTIVITY_APPEARANCE, ...overrides };
  return target.request("PUT", "/live-activities", { body });
}

async function waitForPushes() {
  await expect
    .poll(() => countUnfinishedJobs(server, activityPushQueue.name), { timeout: 40_000 })
    .toBe(0);
}

/** Posts `states` in one request, and resolves to the requests that APNs then receives. */
async function capturePushes(...states) {
  const previousCount = apns.listRequests(token).length;
  await postGames(
    server,
    states.map((state) => buildSnapshot(state)),
  );
  await waitForPushes();
  return apns.listRequests(token).slice(previousCount);
}

function findGame() {
  return server.context.database.selectFrom("games").selectAll().executeTakeFirstOrThrow();
}

function toUnixSeconds(timestamp) {
  return Math.floor(Date.parse(timestamp) / 1000);
}

test("pushes the current state in expo-widgets' format when a guest registers", async () => {
  const [{ aps }] = apns.listRequests(token);
  expect(aps).toEqual({
    timestamp: expect.any(Number),
    event: "update",
    "content-state": { name: "GameActivity", props: expect.any(String) },
    "stale-date": expect.any(Number),
  });
  expect(JSON.parse(aps["content-state"].props)).toEqual({
    ...ACTIVITY_APPEARANCE,
    scorebug: {
      isLive: true,
      status: "Top 5th",
      scores: { away: "1", home: "2" },
      bases: { occupied: [false, true, false], description: "Runner on second" },
      count: "1-2",
      outs: 2,
      updatedAt: (await findGame()).updatedAt,
    },
  });
});

test("marks an update stale 10 minutes after the game's last news", async () => {
  const [{ aps }] = apns.listRequests(token);
  expect(aps["stale-date"]).toBe(toUnixSeconds((await findGame()).updatedAt) + 600);
});

test.each([
  ["a run", "10", { homeRuns: 3 }],
  ["the final", "10", { status: "final" }],
  ["a pitch", "5", { balls: 2 }],
  ["an overturned run", "5", { homeRuns: 1 }],
  ["a postponement", "5", { status: "postponed" }],
])("pushes %s with priority %s", async (_name, priority, state) => {
  const pushes = await capturePushes(state);
  expect(pushes.map(({ headers }) => headers["apns-priority"])).toEqual([priority]);
});

test("coalesces successive pitches into fewer pushes that end on the latest count", async () => {
  for (const balls of [0, 1, 2, 0, 1, 2, 3]) await postGames(server, [buildSnapshot({ balls })]);
  await waitForPushes();
  const pushes = apns.listRequests(token).slice(1);
  expect(pushes.length).toBeLessThan(4);
  expect(JSON.parse(pushes.at(-1).aps["content-state"].props).scorebug.count).toBe("3-2");
});

test("ends the activity with its dismissal 15 minutes after the final", async () => {
  const [{ aps }] = await capturePushes({ status: "final", inning: 9 });
  expect(aps).toMatchObject({
    event: "end",
    "dismissal-date": toUnixSeconds((await findGame()).finalizedAt) + 900,
    "content-state": { props: expect.stringContaining('"status":"Final"') },
  });
});

test.each(["postponed", "cancelled"])("ends the activity of a %s game", async (status) => {
  expect(await capturePushes({ status })).toMatchObject([{ aps: { event: "end" } }]);
});

test("ends an activity that registers after the final", async () => {
  await capturePushes({ status: "final" });
  const lateToken = randomBytes(80).toString("hex");
  await registerActivity({ token: lateToken });
  await waitForPushes();
  expect(apns.listRequests(lateToken)).toMatchObject([{ aps: { event: "end" } }]);
});

test("pushes nothing after the end", async () => {
  await capturePushes({ status: "postponed" });
  await capturePushes({ status: "live" });
  expect(await capturePushes({ homeRuns: 3 })).toEqual([]);
});

test("pushes nothing after the app unregisters the token", async () => {
  await server.request("DELETE", "/live-activities", { body: { token } });
  expect(await capturePushes({ homeRuns: 3 })).toEqual([]);
});

test("drops a token that APNs reports as expired", async () => {
  apns.failNextRequest(token, { status: 410, reason: "ExpiredToken" });
  await capturePushes({ homeRuns: 3 });
  expect(await capturePushes({ homeRuns: 4 })).toEqual([]);
});

test("retries a failed push without repeating the accepted ones", async () => {
  const otherToken = randomBytes(80).toString("hex");
  await registerActivity({ token: otherToken });
  await waitForPushes();
  apns.failNextRequest(token, { status: 503, reason: "ServiceUnavailable" });
  await capturePushes({ homeRuns: 3 });
  expect(apns.listRequests(token)).toHaveLength(3);
  expect(apns.listRequests(otherToken)).toHaveLength(2);
});

test.each([
  [403, "Forbidden"],
  [413, "PayloadTooLarge"],
])("does not retry %i %s, even beside a push that is retried", async (status, reason) => {
  const otherToken = randomBytes(80).toString("hex");
  await registerActivity({ token: otherToken });
  await waitForPushes();
  apns.failNextRequest(token, { status, reason });
  apns.failNextRequest(otherToken, { status: 503, reason: "ServiceUnavailable" });
  expect(await capturePushes({ homeRuns: 3 })).toHaveLength(1);
});

test("pushes the next run after a forbidden push", async () => {
  apns.failNextRequest(token, { status: 403, reason: "Forbidden" });
  await capturePushes({ homeRuns: 3 });
  expect(await capturePushes({ homeRuns: 4 })).toHaveLength(1);
});

test("pushes two games' runs concurrently", async () => {
  const otherGame = { ...FIFTH_INNING, home: "lsu", away: "rice" };
  const [{ gameId: otherGameId }] = await postGames(server, [buildSnapshot(otherGame)]);
  await registerActivity({ token: randomBytes(80).toString("hex"), gameId: otherGameId });
  await waitForPushes();
  await capturePushes({ homeRuns: 3 }, { ...otherGame, homeRuns: 3 });
  expect(apns.requests.at(-1).concurrentCount).toBe(2);
});

async function voidGame() {
  const admin = await server.createSession("admin@chalkline.test", "admin");
  await server.request("POST", `/admin/games/${gameId}/void`, { token: admin.token });
  await waitForPushes();
}

test("ends the activity of a voided game and removes it at once", async () => {
  await voidGame();
  const { aps } = apns.listRequests(token).at(-1);
  expect(aps.event).toBe("end");
  expect(aps["dismissal-date"]).toBeLessThan(aps.timestamp);
});

test("retries the end of a voided game's activity", async () => {
  apns.failNextRequest(token, { status: 503, reason: "ServiceUnavailable" });
  await voidGame();
  expect(apns.listRequests(token).map(({ aps }) => aps.event)).toEqual(["update", "end", "end"]);
});

test("keeps the largest valid content under 4 KB", async () => {
  // JSON escapes a control character twice here, to 7 bytes.
  const buildText = (length) => "\u0001".repeat(length);
  const badge = {
    ...ACTIVITY_APPEARANCE.home,
    name: buildText(120),
    initials: buildText(8),
    logoUri: "a".repeat(300),
  };
  await registerActivity({ appearance: { ...ACTIVITY_APPEARANCE, home: badge, away: badge } });
  const [{ body }] = await capturePushes({ homeRuns: 199, statusNote: buildText(80) });
  expect(Buffer.byteLength(body)).toBeGreaterThan(3000);
  expect(Buffer.byteLength(body)).toBeLessThan(4096);
});

test("rejects a token that is not hexadecimal", async () => {
  expect((await registerActivity({ token: "not-a-token" })).status).toBe(400);
});

test("rejects an unknown game", async () => {
  expect((await registerActivity({ gameId: "0" })).status).toBe(404);
});

test("tells the app whether the server can push", async ({ onTestFinished }) => {
  const serverWithoutApns = await startTestServer();
  onTestFinished(() => serverWithoutApns.stop());
  expect((await registerActivity()).body).toEqual({ isPushEnabled: true });
  expect((await registerActivity({}, serverWithoutApns)).body).toEqual({ isPushEnabled: false });
});
