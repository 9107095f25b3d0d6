import { describe, expect, test } from "vitest";

import { buildBattingLine, buildPlay, useFeedFixture } from "../../../test/support/feedFixture";
import { postGames } from "../../../test/support/games";

const feed = useFeedFixture();
const FINAL = { status: "final", homeRuns: 3, awayRuns: 2 };

/** Source ids hold for a season, so each test needs its own. */
const buildId = (name) => `${feed.date}-${name}`;
const listGameIds = async (date) => (await feed.listGames(date)).map((game) => game.id);

describe("two sources", () => {
  test("reports of one game under different ids and names make one game", async () => {
    const first = await feed.postGame();
    const second = await feed.applyGame("pushed", {
      sourceId: buildId("b"),
      home: "Texas Longhorns",
      away: "UC Davis",
    });
    expect(second.gameId).toBe(first.gameId);
  });

  test("runs, box lines and plays stay with their team when the sides are swapped", async () => {
    const score = { homeRuns: 5, awayRuns: 2 };
    const result = await feed.postGame({
      ...score,
      box: [buildBattingLine("Tex Hitter")],
      plays: [buildPlay(1, score)],
    });
    await feed.applyGame("pushed", { home: "uc-davis", away: "texas" });
    expect(await feed.getDetail(result)).toMatchObject({
      game: { awayId: "baseball-texas", awayRuns: 5, homeRuns: 2 },
      box: [{ name: "Tex Hitter", side: "away" }],
      plays: [{ awayRuns: 5, homeRuns: 2 }],
    });
  });

  test("starts that differ by one time zone are one game", async () => {
    await feed.postGame({ startTime: feed.buildTime("18:00"), homeRuns: 1, awayRuns: 0 });
    await feed.applyGame("pushed", { ...FINAL, startTime: feed.buildTime("17:00") });
    expect(await feed.listGames()).toMatchObject([FINAL]);
  });

  test("a doubleheader is matched by the nearest start time", async () => {
    await feed.postGame({
      sourceId: buildId("a"),
      status: "scheduled",
      startTime: feed.buildTime("17:00"),
    });
    const late = await feed.postGame({
      sourceId: buildId("b"),
      status: "scheduled",
      startTime: feed.buildTime("21:00"),
    });
    const result = await feed.applyGame("pushed", { startTime: feed.buildTime("21:10") });
    expect(result.gameId).toBe(late.gameId);
  });

  test("a batch that lists game 2 first still matches game 1 to the stored game", async () => {
    const stored = await feed.applyGame("pushed");
    const [, early] = await postGames(feed.server, [
      feed.buildSnapshot({
        sourceId: buildId("b"),
        status: "scheduled",
        startTime: feed.buildTime("21:00"),
      }),
      feed.buildSnapshot({ sourceId: buildId("a"), startTime: feed.buildTime("17:00") }),
    ]);
    expect(early.gameId).toBe(stored.gameId);
    expect(await feed.listGames()).toMatchObject([{ status: "live" }, { status: "scheduled" }]);
  });

  test("a game without a number does not overwrite a stored game 2", async () => {
    const second = await feed.postGame({ ...FINAL, gameNumber: 2 });
    const first = await feed.applyGame("pushed", { ...FINAL, homeRuns: 9 });
    expect(await listGameIds()).toEqual([first.gameId, second.gameId]);
  });

  test("a rejected game 1 does not make the same source's game 2 match it", async () => {
    const first = await feed.applyGame("pushed");
    const [, second] = await postGames(feed.server, [
      feed.buildSnapshot({
        sourceId: buildId("a"),
        status: "scheduled",
        startTime: feed.buildTime("17:00"),
      }),
      feed.buildSnapshot({
        sourceId: buildId("b"),
        status: "scheduled",
        startTime: feed.buildTime("21:00"),
      }),
    ]);
    expect(await listGameIds()).toEqual([first.gameId, second.gameId]);
  });
});

describe("one source", () => {
  test("two games on one date with the same score are games 1 and 2", async () => {
    await feed.postGame({ ...FINAL, sourceId: buildId("a") });
    await feed.postGame({ ...FINAL, sourceId: buildId("b") });
    expect(await feed.listGames()).toMatchObject([{ gameNumber: 1 }, { gameNumber: 2 }]);
  });

  test("games are numbered by start time, not by arrival", async () => {
    const late = await feed.postGame({
      sourceId: buildId("b"),
      startTime: feed.buildTime("21:00"),
    });
    const early = await feed.postGame({
      sourceId: buildId("a"),
      startTime: feed.buildTime("17:00"),
    });
    expect(await listGameIds()).toEqual([early.gameId, late.gameId]);
  });

  test.each([
    ["sport", { sport: "softball" }],
    ["season", { date: "2024-03-01" }],
  ])("an id can be used again in another %s", async (_name, overrides) => {
    const first = await feed.postGame({ sourceId: buildId("a") });
    const second = await feed.postGame({ sourceId: buildId("a"), ...overrides });
    expect(second.outcome).toBe("applied");
    expect(second.gameId).not.toBe(first.gameId);
  });

  test("an id that is reused for two other teams is rejected", async () => {
    await feed.postGame({ sourceId: buildId("a") });
    const result = await feed.postGame({ sourceId: buildId("a"), home: "lsu", away: "auburn" });
    expect(result.reason).toMatch(/already names the game between/);
  });
});

describe("moved games", () => {
  test("a game postponed from Friday to Sunday is one game, on Sunday", async () => {
    const sourceId = buildId("a");
    const { gameId } = await feed.postGame({ sourceId, status: "postponed" });
    expect(await listGameIds()).toEqual([gameId]);
    await feed.postGame({ sourceId, status: "scheduled", date: feed.addDays(2) });
    expect(await listGameIds()).toEqual([]);
    expect(await listGameIds(feed.addDays(2))).toEqual([gameId]);
  });

  test("a rescheduled game that another source reported first has one final", async () => {
    const sourceId = buildId("a");
    const date = feed.addDays(2);
    await feed.postGame({ sourceId, status: "postponed" });
    const { gameId } = await feed.applyGame("pushed", { ...FINAL, date });
    await feed.postGame({ ...FINAL, sourceId, date });
    expect(await listGameIds(date)).toEqual([gameId]);
  });

  test.each(["before", "after"])(
    "a suspended game that resumes %s that day's game is posted stays apart from it",
    async (order) => {
      const date = feed.addDays(1);
      const suspended = await feed.postGame({
        sourceId: buildId("a"),
        gameNumber: 1,
        statusNote: "Suspended",
      });
      const snapshots = [
        { ...FINAL, sourceId: buildId("a"), gameNumber: 1, date },
        { ...FINAL, sourceId: buildId("b"), gameNumber: 1, date, homeRuns: 8 },
      ];
      for (const snapshot of order === "before" ? snapshots : snapshots.toReversed())
        await feed.postGame(snapshot);
      expect(await feed.listGames(date)).toMatchObject([{ gameNumber: 1 }, { gameNumber: 2 }]);
      expect(await feed.getGame(suspended)).toMatchObject({ date, homeRuns: 3 });
    },
  );

  test("a resumed game is still found under the date on which it began", async () => {
    const sourceId = buildId("a");
    const { gameId } = await feed.postGame({ sourceId, statusNote: "Suspended" });
    await feed.postGame({ sourceId, date: feed.addDays(1) });
    expect((await feed.applyGame("pushed", { ...FINAL, sourceId: undefined })).gameId).toBe(gameId);
  });
});
