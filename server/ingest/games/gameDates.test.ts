import dayjs from "dayjs";
import { describe, expect, test } from "vitest";

import { useFeedFixture } from "../../../test/support/feedFixture";
import { postGames } from "../../../test/support/games";

const feed = useFeedFixture();
const FINAL = { status: "final", homeRuns: 3, awayRuns: 2 };

const addToToday = (count, unit) => dayjs().add(count, unit).format("YYYY-MM-DD");

describe("impossible dates", () => {
  test.each(["live", "final"])("a %s game four days ahead is rejected", async (status) => {
    const date = addToToday(4, "day");
    expect(await feed.postGame({ ...FINAL, status, date })).toEqual({
      gameId: null,
      outcome: "rejected",
      reason: expect.stringContaining(date),
    });
  });

  test("a final dated tomorrow is applied", async () => {
    expect((await feed.postGame({ ...FINAL, date: addToToday(1, "day") })).outcome).toBe("applied");
  });

  test.each([
    ["pushed", "rejected"],
    ["import", "applied"],
  ])("an eleven-year-old game from a source of kind %s is %s", async (kind, outcome) => {
    const result = await feed.applyGame(kind, { ...FINAL, date: addToToday(-11, "year") });
    expect(result.outcome).toBe(outcome);
  });

  test("a game dated outside its stated season is rejected", async () => {
    const result = await feed.postGame({ ...FINAL, date: "2024-03-01", season: 2025 });
    expect(result.reason).toBe("The date 2024-03-01 is outside the 2025 season.");
  });
});

describe("fall games", () => {
  test("one without a stage is an exhibition of the next season", async () => {
    const game = await feed.getGame(await feed.postGame({ ...FINAL, date: "2025-10-04" }));
    expect(game).toMatchObject({ season: 2026, stage: "exhibition" });
  });

  test("a stage that is stated later moves the same game back to its year", async () => {
    await feed.postGame({ date: "2025-07-01" });
    await feed.postGame({ ...FINAL, date: "2025-07-01", stage: "world_series" });
    expect(await feed.listGames("2025-07-01")).toMatchObject([
      { season: 2025, stage: "world_series" },
    ]);
  });

  test("one that reuses a spring game's id leaves that game alone", async () => {
    const spring = await feed.postGame({ ...FINAL, sourceId: "1" });
    await feed.postGame({ ...FINAL, sourceId: "1", date: "2025-09-20" });
    expect((await feed.getGame(spring)).date).toBe(feed.date);
  });
});

test("a tenth game between two teams on one date is rejected", async () => {
  const snapshots = Array.from({ length: 10 }, (_, index) =>
    feed.buildSnapshot({ sourceId: `many-${index}` }),
  );
  const results = await postGames(feed.server, snapshots);
  expect(results.map((result) => result.outcome).slice(8)).toEqual(["applied", "rejected"]);
});
