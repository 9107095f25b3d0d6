import { pick } from "es-toolkit";
import { describe, expect, test } from "vitest";

import { useAdminFixture } from "../../../test/support/adminFixture";
import { buildBattingLine, buildPlay, useFeedFixture } from "../../../test/support/feedFixture";
import { postGames } from "../../../test/support/games";
import { buildStatcrewFile } from "../../../test/support/statcrewFiles";
import { runTransaction } from "../../platform/database/transaction";
import { voidGames } from "../games/voidGames";

const feed = useFeedFixture();
const admin = useAdminFixture(feed);
const FINAL = { status: "final", homeRuns: 3, awayRuns: 2 };

async function postVoidedFinal(overrides) {
  const result = await feed.postGame({ ...FINAL, ...overrides });
  await admin.voidGame(result);
  return result;
}

async function countWins(teamId) {
  await feed.server.context.runPendingJobs();
  const { standings } = await feed.server.getJson("/standings?sport=baseball&season=2025");
  return standings.find((row) => row.teamId === teamId).wins;
}

describe("a voided game", () => {
  test("is not found", async () => {
    const result = await feed.postGame(FINAL);
    await feed.getGame(result);
    await admin.voidGame(result);
    expect((await feed.server.request("GET", `/games/${result.gameId}`)).status).toBe(404);
  });

  test("leaves the standings, and returns when it is restored", async () => {
    const result = await feed.postGame({ ...FINAL, home: "rice" });
    expect(await countWins("baseball-rice")).toBe(1);
    await admin.voidGame(result);
    expect(await countWins("baseball-rice")).toBe(0);
    await admin.restoreGame(result);
    expect(await countWins("baseball-rice")).toBe(1);
  });

  test("leaves its players' season stats", async () => {
    const game = { ...FINAL, home: "duke", box: [buildBattingLine("Al Roe")] };
    const { box } = await feed.getDetail(await feed.postGame({ ...game, date: feed.addDays(1) }));
    const result = await feed.postGame(game);
    await feed.server.context.runPendingJobs();
    await admin.voidGame(result);
    await feed.server.context.runPendingJobs();
    const { seasons } = await feed.server.getJson(`/players/${box[0].playerId}`);
    expect(seasons).toMatchObject([{ batting: { AB: 4 } }]);
  });

  test("takes the players of a file under the wrong sport off the roster until it is restored", async () => {
    const countPlayers = async () =>
      (await feed.server.getJson("/teams/softball-texas?season=2025")).roster.length;
    const result = await admin.uploadFile(buildStatcrewFile(), "softball");
    await admin.voidGame(result);
    expect(await countPlayers()).toBe(0);
    await admin.restoreGame(result);
    expect(await countPlayers()).toBe(3);
  });

  test("is listed for admins, with who voided it", async () => {
    const { gameId } = await postVoidedFinal();
    expect((await admin.getJson("/voided-games?sport=baseball")).games[0].id).toBe(gameId);
    expect(await admin.getJson(`/games/${gameId}`)).toMatchObject({
      voidedAt: expect.any(String),
      history: [{ action: "voided" }],
    });
  });

  test("is rejected under its id, even on another date", async () => {
    await postVoidedFinal({ sourceId: feed.date });
    const result = await feed.postGame({ ...FINAL, sourceId: feed.date, date: feed.addDays(1) });
    expect(result).toMatchObject({ outcome: "rejected", reason: "An admin has voided this game." });
  });

  test.each(["pushed", "pulled", "import"])(
    "is not brought back by another %s source",
    async (kind) => {
      await postVoidedFinal();
      await feed.applyGame(kind, FINAL);
      expect(await feed.listGames()).toEqual([]);
    },
  );

  test("does not overwrite the other game of its doubleheader", async () => {
    await feed.applyGame("import", { ...FINAL, homeRuns: 9, gameNumber: 1 });
    await postVoidedFinal({ gameNumber: 2 });
    await feed.applyGame("pushed", { ...FINAL, sourceId: undefined });
    expect(await feed.listGames()).toMatchObject([{ homeRuns: 9 }]);
  });

  test("gives its number to the game that remains", async () => {
    const first = await feed.postGame({ ...FINAL, sourceId: `${feed.date}-a` });
    await feed.postGame({ ...FINAL, sourceId: `${feed.date}-b` });
    await admin.voidGame(first);
    expect(await feed.listGames()).toMatchObject([{ gameNumber: 1 }]);
  });

  test("lets its source report the game that an admin adds in its place", async () => {
    await postVoidedFinal();
    const teams = { homeId: "baseball-texas", awayId: "baseball-uc-davis" };
    await admin.request("POST", "/games", { ...teams, date: feed.date, status: "scheduled" });
    await feed.postGame({ homeRuns: 1, awayRuns: 0 });
    expect(await feed.listGames()).toMatchObject([{ status: "live", homeRuns: 1 }]);
  });
});

describe("a restored game", () => {
  test("has its id, box score and plays", async () => {
    const result = await feed.postGame({
      box: [buildBattingLine("Al Roe")],
      plays: [buildPlay(1)],
    });
    const { game, box, plays } = await feed.getDetail(result);
    await admin.voidGame(result);
    await admin.restoreGame(result);
    expect(await feed.getDetail(result)).toMatchObject({
      game: pick(game, ["id", "status"]),
      box,
      plays,
    });
  });

  test("has its edited recap", async () => {
    const result = await feed.postGame(FINAL);
    const recap = {
      title: "Edited",
      body: "Edited.",
      gameDataHash: "",
      publishedAt: new Date(),
      editedAt: new Date(),
    };
    await feed.server.context.database
      .insertInto("recaps")
      .values({ ...recap, gameId: result.gameId })
      .execute();
    await admin.voidGame(result);
    await admin.restoreGame(result);
    expect((await feed.getDetail(result)).recap.title).toBe("Edited");
  });

  test("keeps its correction against the feed", async () => {
    const result = await feed.postGame(FINAL);
    await admin.correctGame(result, { homeRuns: 8 });
    await admin.voidGame(result);
    await admin.restoreGame(result);
    await feed.postGame({ ...FINAL, awayRuns: 1 });
    expect(await feed.listGames()).toMatchObject([{ homeRuns: 8, awayRuns: 1 }]);
  });

  test("gives the lines of a player who was merged meanwhile to the kept page", async () => {
    const postLine = async (name, date) => {
      const result = await feed.postGame({
        ...FINAL,
        home: "lsu",
        date,
        box: [buildBattingLine(name)],
      });
      return { ...result, playerId: (await feed.getDetail(result)).box[0].playerId };
    };
    const kept = await postLine("Kit Moe", feed.addDays(2));
    await postLine("Tip Zoe", feed.addDays(1));
    const duplicate = await postLine("Tip Zoe", feed.date);
    await admin.voidGame(duplicate);
    await admin.request("POST", "/players/merge", {
      keptId: kept.playerId,
      duplicateId: duplicate.playerId,
    });
    await admin.restoreGame(duplicate);
    expect((await feed.getDetail(duplicate)).box).toMatchObject([{ playerId: kept.playerId }]);
  });

  test("belongs to the team that its own was mapped to meanwhile", async () => {
    const result = await postVoidedFinal({
      home: "Owls of Houston",
      box: [buildBattingLine("Al Roe")],
    });
    await admin.request("POST", "/team-names/baseball-owls-of-houston/map", {
      teamId: "baseball-houston",
    });
    await admin.restoreGame(result);
    expect((await feed.getGame(result)).homeId).toBe("baseball-houston");
  });
});

test("voids many games in one call", async () => {
  const snapshots = Array.from({ length: 150 }, (_, index) =>
    feed.buildSnapshot({ ...FINAL, away: `Club ${index}` }),
  );
  const gameIds = (await postGames(feed.server, snapshots)).map((result) => result.gameId);
  const voidedIds = await runTransaction(feed.server.context, (transaction) =>
    voidGames(transaction, gameIds),
  );
  expect(voidedIds).toHaveLength(150);
  expect(await feed.listGames()).toEqual([]);
});

test("voiding twice records one void", async () => {
  const { body } = await admin.voidGame(await postVoidedFinal());
  expect(body.history).toHaveLength(1);
});

test.each(["voidGame", "restoreGame"])(
  "%s responds with 404 for an unknown game",
  async (action) => {
    expect((await admin[action]({ gameId: "404404" })).status).toBe(404);
  },
);
