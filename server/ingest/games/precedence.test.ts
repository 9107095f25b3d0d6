import { describe, expect, test } from "vitest";

import { PUSH_TIMEOUT_MS } from "@chalkline/core/games/updates/staleness";

import {
  buildBattingLine,
  buildPitchingLine,
  buildPlay,
  useFeedFixture,
} from "../../../test/support/feedFixture";
import { runTransaction } from "../../platform/database/transaction";
import { correctGame, releaseCorrection } from "../corrections/correctGame";

const feed = useFeedFixture();
const FINAL = { status: "final", homeRuns: 3, awayRuns: 2 };

describe("pushed and pulled sources", () => {
  test("pulled data is stale while a pushed source reports the game", async () => {
    await feed.postGame({ homeRuns: 2 });
    expect((await feed.applyGame("pulled", { homeRuns: 1 })).outcome).toBe("stale");
  });

  test("pulled data takes over from a silent pushed source", async () => {
    await feed.postGame({ homeRuns: 2 });
    feed.clock.advance(PUSH_TIMEOUT_MS);
    expect(await feed.getGame(await feed.applyGame("pulled", FINAL))).toMatchObject(FINAL);
  });

  test("a push stamped just before a pull is applied", async () => {
    await feed.applyGame("pulled", { updatedAt: feed.buildTime("20:10") });
    expect((await feed.postGame({ updatedAt: feed.buildTime("20:09") })).outcome).toBe("applied");
  });

  test("a live push stamped an hour before a pull is stale", async () => {
    await feed.applyGame("pulled", { updatedAt: feed.buildTime("20:10") });
    expect((await feed.postGame({ updatedAt: feed.buildTime("19:10") })).outcome).toBe("stale");
  });

  test("pulled data never changes a pushed final's score", async () => {
    await feed.postGame(FINAL);
    feed.clock.advance(PUSH_TIMEOUT_MS);
    expect(
      await feed.getGame(await feed.applyGame("pulled", { ...FINAL, homeRuns: 9 })),
    ).toMatchObject(FINAL);
  });

  test("a poorer pulled box score and plays do not replace pushed ones", async () => {
    const box = [
      buildBattingLine("Al Roe", { stats: { AB: 4, H: 2, HR: 1 } }),
      buildPitchingLine("Sam Doe"),
    ];
    const details = { box, plays: [buildPlay(1), buildPlay(2)] };
    await feed.postGame({ ...FINAL, ...details });
    feed.clock.advance(PUSH_TIMEOUT_MS);
    const result = await feed.applyGame("pulled", {
      ...FINAL,
      box: [buildBattingLine("Al Roe")],
      plays: [buildPlay(1)],
    });
    expect(result.outcome).toBe("applied");
    expect(await feed.getDetail(result)).toMatchObject(details);
  });

  test("a complete pulled box score replaces a pushed one that stopped early", async () => {
    await feed.postGame({ box: [buildBattingLine("Al Roe", { stats: { AB: 1, H: 0, HR: 0 } })] });
    feed.clock.advance(PUSH_TIMEOUT_MS);
    const result = await feed.applyGame("pulled", { ...FINAL, box: [buildBattingLine("Al Roe")] });
    expect((await feed.getDetail(result)).box[0].stats).toEqual({ AB: 4, H: 1 });
  });

  test("an empty pulled box score and play list keep the last good ones", async () => {
    const details = { box: [buildBattingLine("Al Roe")], plays: [buildPlay(1)] };
    await feed.applyGame("pulled", details);
    expect(
      await feed.getDetail(await feed.applyGame("pulled", { box: [], plays: [] })),
    ).toMatchObject(details);
  });

  test("a pulled schedule does not revive a game postponed on the same date", async () => {
    await feed.applyGame("import", { status: "postponed" });
    expect(
      (await feed.getGame(await feed.applyGame("pulled", { status: "scheduled" }))).status,
    ).toBe("postponed");
  });

  test("a schedule imported today does not make an earlier push stale", async () => {
    await feed.applyGame("import", { status: "scheduled" });
    expect((await feed.postGame({ updatedAt: feed.buildTime("20:10") })).outcome).toBe("applied");
  });
});

describe("imports over fed games", () => {
  test("a repeated schedule does not reinstate a game that a feed cancelled", async () => {
    await feed.applyGame("import", { status: "scheduled" });
    await feed.postGame({ status: "cancelled" });
    await feed.applyGame("import", { status: "scheduled" });
    expect(await feed.listGames()).toMatchObject([{ status: "cancelled" }]);
  });

  test("a repeated score does not undo a feed's correction", async () => {
    await feed.applyGame("import", FINAL);
    await feed.postGame({ ...FINAL, homeRuns: 4 });
    await feed.applyGame("import", FINAL);
    expect(await feed.listGames()).toMatchObject([{ homeRuns: 4 }]);
  });

  test("an edited score corrects a feed's", async () => {
    await feed.applyGame("import", FINAL);
    await feed.postGame(FINAL);
    await feed.applyGame("import", { ...FINAL, homeRuns: 5 });
    expect(await feed.listGames()).toMatchObject([{ homeRuns: 5 }]);
  });

  test("pitching lines without decisions do not replace a pushed box score's", async () => {
    await feed.postGame({ ...FINAL, box: [buildPitchingLine("Sam Doe", { decision: "W" })] });
    const result = await feed.applyGame("import", {
      ...FINAL,
      box: [buildPitchingLine("Sam Doe")],
    });
    expect((await feed.getDetail(result)).box).toMatchObject([{ decision: "W" }]);
  });

  test("a rescored hit changes a pushed box score", async () => {
    await feed.postGame({ ...FINAL, box: [buildBattingLine("Al Roe")] });
    const box = [buildBattingLine("Al Roe", { stats: { AB: 4, H: 0 } })];
    expect(await feed.getDetail(await feed.applyGame("import", { ...FINAL, box }))).toMatchObject({
      box,
    });
  });
});

describe("corrections", () => {
  async function correctAsAdmin({ gameId }, correction) {
    const { context } = feed.server;
    await runTransaction(context, (transaction) => correctGame(transaction, gameId, correction));
  }

  test("an overridden field outranks the feed, and other fields follow it", async () => {
    const result = await feed.postGame({ homeRuns: 2, inning: 3 });
    await correctAsAdmin(result, { homeRuns: 5 });
    await feed.postGame({ homeRuns: 2, inning: 4 });
    expect(await feed.getGame(result)).toMatchObject({ homeRuns: 5, inning: 4 });
  });

  test("an overridden score stays with its team when a feed swaps the sides", async () => {
    const result = await feed.postGame({ homeRuns: 2, awayRuns: 0 });
    await correctAsAdmin(result, { homeRuns: 5 });
    await feed.applyGame("pushed", { home: "uc-davis", away: "texas", homeRuns: 1, awayRuns: 2 });
    expect(await feed.getGame(result)).toMatchObject({
      homeId: "baseball-texas",
      homeRuns: 5,
      awayRuns: 1,
    });
  });

  test("an overridden status rejects updates with another status", async () => {
    await correctAsAdmin(await feed.postGame(), { status: "cancelled" });
    expect((await feed.postGame(FINAL)).reason).toMatch(/holds this game as cancelled/);
  });

  test("a source without ids finds a game under the date that an admin replaced", async () => {
    const update = { sourceId: undefined, status: "scheduled" };
    const result = await feed.applyGame("pushed", update);
    await correctAsAdmin(result, { date: feed.addDays(2) });
    expect((await feed.applyGame("pushed", update)).gameId).toBe(result.gameId);
    expect(await feed.listGames()).toEqual([]);
  });

  test("the feed decides again after the release", async () => {
    const result = await feed.postGame({ homeRuns: 2 });
    await correctAsAdmin(result, { homeRuns: 5 });
    await runTransaction(feed.server.context, (transaction) =>
      releaseCorrection(transaction, result.gameId),
    );
    expect((await feed.getGame(await feed.postGame({ homeRuns: 2 }))).homeRuns).toBe(2);
  });

  test("a correction cannot reopen a final", async () => {
    const result = await feed.postGame(FINAL);
    await expect(correctAsAdmin(result, { status: "postponed" })).rejects.toThrow(
      "A final game stays final.",
    );
  });
});
