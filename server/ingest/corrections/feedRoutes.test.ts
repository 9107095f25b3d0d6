import { readFileSync } from "node:fs";

import dayjs from "dayjs";
import { describe, expect } from "vitest";

import { test } from "../../../test/support/adminTest";
import { buildSnapshot, postGames } from "../../../test/support/games";
import { getSharedPath, hasSharedFiles } from "../../../test/support/sharedFiles";
import { createFeedKey, revokeFeedKeys } from "../sources/feed/feedKeys";

const getPastTime = (minuteCount) => dayjs().subtract(minuteCount, "minute").toISOString();

describe("feed health", () => {
  test("says that the national feed is off without NCAA_API_URL", async ({ admin }) => {
    expect(await admin.getJson("/feeds")).toMatchObject({
      isNationalFeedEnabled: false,
      sources: [],
    });
  });

  test("lists a feed key that has never posted", async ({ server, admin }) => {
    await createFeedKey(server.context, "Texas press box");
    const { sources } = await admin.getJson("/feeds");
    expect(sources).toMatchObject([{ name: "Texas press box", lastSuccessAt: null }]);
  });

  test("shows a source's last success and last error", async ({ server, admin }) => {
    await postGames(server, [buildSnapshot()]);
    await postGames(server, [buildSnapshot({ homeRuns: -1 })]);
    expect((await admin.getJson("/feeds")).sources).toMatchObject([
      {
        lastSuccessAt: expect.any(String),
        lastError: expect.stringContaining("homeRuns"),
        errorCount: 1,
      },
    ]);
  });

  test("a source is failing until its next success", async ({ server, admin }) => {
    const states = [];
    for (const homeRuns of [1, -1, 2]) {
      await postGames(server, [buildSnapshot({ homeRuns })]);
      states.push((await admin.getJson("/feeds")).sources[0].state);
    }
    expect(states).toEqual(["active", "failing", "active"]);
  });

  test("a revoked key is no longer failing", async ({ server, admin }) => {
    await postGames(server, [buildSnapshot({ homeRuns: -1 })]);
    await revokeFeedKeys(server.context, "test");
    expect((await admin.getJson("/feeds")).sources).toMatchObject([{ state: "off" }]);
  });

  test("lists the live games with no change for 10 minutes", async ({ server, admin }) => {
    const [silent] = await postGames(server, [
      buildSnapshot({ updatedAt: getPastTime(11) }),
      buildSnapshot({ home: "lsu", updatedAt: getPastTime(1) }),
    ]);
    expect((await admin.getJson("/feeds")).silentGames).toMatchObject([{ id: silent.gameId }]);
  });

  test("lists the games that should have begun an hour ago", async ({ server, admin }) => {
    const [overdue] = await postGames(server, [
      buildSnapshot({ status: "scheduled", startTime: getPastTime(61) }),
      buildSnapshot({ status: "scheduled", startTime: getPastTime(5), home: "lsu" }),
    ]);
    expect((await admin.getJson("/feeds")).overdueGames).toMatchObject([{ id: overdue.gameId }]);
  });
});

describe("an uploaded press-box file", () => {
  const uploadFile = (admin, xml) =>
    admin.request("POST", "/press-box-files?sport=baseball", xml, {
      "content-type": "application/xml",
    });

  test.skipIf(!hasSharedFiles)("becomes a game", async ({ server, admin }) => {
    const xml = readFileSync(getSharedPath("feeds/statcrew/tas_bb_final_ucdavis_texas.xml"));
    const { body } = await uploadFile(admin, xml);
    const { game } = await server.getJson(`/games/${body.results[0].gameId}`);
    expect(game).toMatchObject({
      homeId: "baseball-texas",
      status: "final",
      homeRuns: 9,
      awayRuns: 1,
    });
  });

  test("is rejected with a reason if it holds no game", async ({ admin }) => {
    const { status, body } = await uploadFile(admin, "<html></html>");
    expect(status).toBe(400);
    expect(body.error.message).toContain("bsgame");
  });
});
