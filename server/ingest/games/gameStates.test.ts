import { describe, expect, test } from "vitest";

import { formatGameStatus } from "@chalkline/core/games/gameStatus";

import { buildBattingLine, buildPlay, useFeedFixture } from "../../../test/support/feedFixture";

const feed = useFeedFixture();
const SCORE = { homeRuns: 3, awayRuns: 2 };

describe("ordering", () => {
  test("an older update is stale and changes nothing", async () => {
    await feed.postGame({ homeRuns: 2, updatedAt: feed.buildTime("20:10") });
    const result = await feed.postGame({ homeRuns: 1, updatedAt: feed.buildTime("20:09") });
    expect(result.outcome).toBe("stale");
    expect((await feed.getGame(result)).homeRuns).toBe(2);
  });

  test("timestamps with different offsets are compared as instants", async () => {
    await feed.postGame({ updatedAt: feed.buildTime("20:10") });
    const result = await feed.postGame({ updatedAt: `${feed.date}T15:11:00-05:00` });
    expect(result.outcome).toBe("applied");
  });

  test.each([
    [9, "applied"],
    [11, "rejected"],
  ])("an update stamped %i minutes ahead is %s", async (minuteCount, outcome) => {
    const updatedAt = new Date(Date.now() + minuteCount * 60_000).toISOString();
    expect((await feed.postGame({ updatedAt })).outcome).toBe(outcome);
  });

  test("updatedAt rises with a change that has the same timestamp", async () => {
    const updatedAt = feed.buildTime("20:10");
    await feed.postGame({ updatedAt, plays: [buildPlay(1)] });
    const game = await feed.getGame(await feed.postGame({ updatedAt, plays: [buildPlay(2)] }));
    expect(Date.parse(game.updatedAt)).toBeGreaterThan(Date.parse(updatedAt));
  });

  test("a repeated snapshot changes nothing, even with a newer timestamp", async () => {
    const snapshot = {
      ...SCORE,
      startTime: `${feed.date}T13:00:00-06:00`,
      box: [buildBattingLine("Al Roe")],
      plays: [buildPlay(1)],
    };
    await feed.postGame(snapshot);
    const checksum = await feed.hashStoredData();
    expect((await feed.postGame(snapshot)).outcome).toBe("applied");
    expect(await feed.hashStoredData()).toEqual(checksum);
  });
});

describe("status", () => {
  test.each([
    ["scheduled", "live", "applied"],
    ["scheduled", "final", "applied"],
    ["scheduled", "cancelled", "applied"],
    ["live", "postponed", "applied"],
    ["postponed", "scheduled", "applied"],
    ["postponed", "live", "applied"],
    ["live", "scheduled", "rejected"],
    ["final", "live", "rejected"],
    ["final", "postponed", "rejected"],
    ["final", "cancelled", "rejected"],
  ])("%s to %s is %s", async (from, to, outcome) => {
    await feed.postGame({ ...SCORE, status: from });
    const result = await feed.postGame({ ...SCORE, status: to });
    expect(result.outcome).toBe(outcome);
    expect((await feed.getGame(result)).status).toBe(outcome === "applied" ? to : from);
  });

  test("a later final corrects the score", async () => {
    await feed.postGame({ ...SCORE, status: "final" });
    const result = await feed.postGame({ status: "final", homeRuns: 1 });
    expect(await feed.getGame(result)).toMatchObject({ homeRuns: 1, awayRuns: 2 });
  });

  test("a final without a score is rejected", async () => {
    expect(await feed.postGame({ status: "final" })).toEqual({
      gameId: null,
      outcome: "rejected",
      reason: "A final game needs both teams' runs.",
    });
  });

  test("a final can be a tie", async () => {
    const result = await feed.postGame({ status: "final", homeRuns: 4, awayRuns: 4 });
    expect(await feed.getGame(result)).toMatchObject({ status: "final", homeRuns: 4, awayRuns: 4 });
  });

  test("the last out of the ninth does not make a game final", async () => {
    const result = await feed.postGame({
      homeRuns: 15,
      awayRuns: 0,
      inning: 9,
      half: "top",
      outs: 3,
    });
    expect((await feed.getGame(result)).status).toBe("live");
  });

  test.each([
    ["baseball", 7, "Final/7"],
    ["baseball", 11, "Final/11"],
    ["softball", 7, "Final"],
  ])("a %s final after %i innings reads %s", async (sport, inning, label) => {
    const result = await feed.postGame({ ...SCORE, sport, inning, status: "final" });
    expect(formatGameStatus(await feed.getGame(result))).toBe(label);
  });

  test("a final has no count, runners or delay note", async () => {
    await feed.postGame({
      ...SCORE,
      balls: 2,
      bases: [true, false, false],
      statusNote: "Rain delay",
    });
    const game = await feed.getGame(await feed.postGame({ status: "final" }));
    expect(game).toMatchObject({ balls: null, bases: null, statusNote: null });
  });
});

describe("fields", () => {
  test("what no source has said is null", async () => {
    expect(await feed.getGame(await feed.postGame())).toMatchObject({
      startTime: null,
      homeRuns: null,
      balls: null,
      strikes: null,
      outs: null,
      bases: null,
    });
  });

  test("an omitted field keeps its value, and null clears it", async () => {
    await feed.postGame({ balls: 2, outs: 1 });
    const game = await feed.getGame(await feed.postGame({ balls: null }));
    expect(game).toMatchObject({ balls: null, outs: 1 });
  });

  test("ball four, strike three and the third out are brought into range", async () => {
    const game = await feed.getGame(await feed.postGame({ balls: 4, strikes: 3, outs: 3 }));
    expect(game).toMatchObject({ balls: 3, strikes: 2, outs: 2 });
  });

  test("runs can fall", async () => {
    await feed.postGame(SCORE);
    expect((await feed.getGame(await feed.postGame({ homeRuns: 2 }))).homeRuns).toBe(2);
  });

  test("a line score is withheld once it contradicts the score", async () => {
    const row = { innings: [1, 0], hits: 2, errors: 0 };
    const lineScore = { home: row, away: row };
    const result = await feed.postGame({ homeRuns: 1, awayRuns: 1, lineScore });
    expect((await feed.getGame(result)).lineScore).toEqual(lineScore);
    await feed.postGame({ homeRuns: 2 });
    expect((await feed.getGame(result)).lineScore).toBeNull();
  });
});
