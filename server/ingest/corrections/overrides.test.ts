import { describe, expect, test } from "vitest";

import { formatGameStatus } from "@chalkline/core/games/gameStatus";

import { useAdminFixture } from "../../../test/support/adminFixture";
import { useFeedFixture } from "../../../test/support/feedFixture";

const feed = useFeedFixture();
const admin = useAdminFixture(feed);
const FINAL = { status: "final", homeRuns: 3, awayRuns: 2 };

describe("a game that an admin postponed", () => {
  async function postponeGame(overrides = { status: "scheduled" }) {
    const result = await feed.postGame({ sourceId: feed.date, ...overrides });
    await admin.correctGame(result, { status: "postponed" });
    return result;
  }

  test.each([{ status: "scheduled" }, { status: "live" }, FINAL])(
    "becomes its make-up game %j",
    async (update) => {
      const result = await postponeGame();
      await feed.postGame({ ...update, sourceId: feed.date, date: feed.addDays(2) });
      expect(await admin.getJson(`/games/${result.gameId}`)).toMatchObject({
        game: { status: update.status, date: feed.addDays(2) },
        heldFields: null,
      });
    },
  );

  test("resumes when its feed shows new play", async () => {
    const live = { homeRuns: 1, awayRuns: 0, inning: 4 };
    const result = await postponeGame(live);
    await feed.postGame({ ...live, sourceId: feed.date, inning: 5 });
    expect((await feed.getGame(result)).status).toBe("live");
  });

  test("stays postponed while a source shows the inning in which it stopped", async () => {
    const live = { homeRuns: 1, awayRuns: 0, inning: 4 };
    const result = await postponeGame(live);
    await feed.applyGame("pushed", live);
    expect((await feed.getGame(result)).status).toBe("postponed");
  });
});

describe("labels", () => {
  test("automatic returns to what the feed reported while the label was overridden", async () => {
    const result = await feed.postGame({ stage: "regular" });
    await admin.correctGame(result, { stage: "exhibition" });
    await feed.postGame({ stage: "regional" });
    const { body } = await admin.correctGame(result, { stage: null });
    expect(body).toMatchObject({ game: { stage: "regional" }, heldFields: null });
  });

  test("automatic forgets an admin's label that no feed reported", async () => {
    const result = await feed.postGame();
    await admin.correctGame(result, { neutral: true });
    expect((await admin.correctGame(result, { neutral: null })).body.game.neutral).toBe(false);
  });

  test("a stated stage takes a fall game out of the next season", async () => {
    const result = await feed.postGame({ ...FINAL, date: "2025-07-02" });
    const { body } = await admin.correctGame(result, { stage: "world_series" });
    expect(body.game).toMatchObject({ season: 2025, stage: "world_series" });
  });
});

test("an admin states a final's innings", async () => {
  const { body } = await admin.correctGame(await feed.postGame({ inning: 4 }), {
    ...FINAL,
    inning: 7,
  });
  expect(formatGameStatus(body.game)).toBe("Final/7");
});

test("a final cannot be moved into the future", async () => {
  expect((await admin.correctGame(await feed.postGame(FINAL), { date: "2099-03-01" })).status).toBe(
    409,
  );
});

describe("adding a game", () => {
  function addGame(overrides) {
    const teams = { homeId: "baseball-texas", awayId: "baseball-uc-davis" };
    return admin.request("POST", "/games", { ...teams, ...FINAL, date: feed.date, ...overrides });
  }

  test("puts it on the scoreboard", async () => {
    expect((await addGame({ neutral: true })).body.history).toMatchObject([{ action: "added" }]);
    expect(await feed.listGames()).toMatchObject([{ ...FINAL, neutral: true }]);
  });

  test("makes one game with a source's later report", async () => {
    await addGame();
    await feed.postGame({ ...FINAL, inning: 10 });
    expect(await feed.listGames()).toMatchObject([{ inning: 10 }]);
  });

  test("twice is rejected", async () => {
    await addGame();
    expect((await addGame()).body.error.code).toBe("game_exists");
  });

  test("completes a doubleheader", async () => {
    await feed.postGame(FINAL);
    await addGame({ gameNumber: 2 });
    expect(await feed.listGames()).toMatchObject([{ gameNumber: 1 }, { gameNumber: 2 }]);
  });

  test.each([
    [{ awayId: "baseball-texas" }, 400],
    [{ awayId: "softball-lsu" }, 400],
    [{ status: "scheduled" }, 400],
    [{ awayId: "baseball-atlantis" }, 404],
    [{ homeRuns: undefined }, 409],
  ])("with %j responds with %i", async (overrides, status) => {
    expect((await addGame(overrides)).status).toBe(status);
  });
});
