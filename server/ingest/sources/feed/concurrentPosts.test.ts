import { range, sortBy } from "es-toolkit";
import { sql } from "kysely";
import { describe, expect, onTestFinished, test } from "vitest";

import { buildBattingLine, buildPlay, useFeedFixture } from "../../../../test/support/feedFixture";
import { parseUpdate } from "../../games/parseUpdate";
import { storePosts } from "./storePosts";

const feed = useFeedFixture();

function buildPost(source, games) {
  return {
    source: { kind: "pushed", ...source },
    games: games.map((overrides) => parseUpdate(feed.buildSnapshot(overrides))),
  };
}

function storeInOneTransaction(gameLists, name = "provider") {
  return storePosts(
    feed.server.context,
    gameLists.map((games) => buildPost({ name }, games)),
  );
}

test("each post of a shared transaction gets the results of its own games", async () => {
  const resultLists = await storeInOneTransaction([
    [{ home: "lsu" }, { inning: 0 }],
    [],
    [{ home: "rice" }],
  ]);
  expect(resultLists.map((results) => results.map(({ outcome }) => outcome))).toEqual([
    ["applied", "rejected"],
    [],
    ["applied"],
  ]);
});

test("posts of one game in a shared transaction leave the last one's details", async () => {
  const buildGames = (names, playCount) => [
    {
      box: names.map((name) => buildBattingLine(name, { stats: { AB: playCount } })),
      plays: range(playCount).map((seq) => buildPlay(seq)),
    },
  ];
  const [[result]] = await storeInOneTransaction([buildGames(["Al Roe", "Bo Poe"], 1)]);
  await storeInOneTransaction([
    buildGames(["Al Roe", "Cy Moe"], 2),
    buildGames(["Al Roe", "Cy Moe"], 3),
  ]);
  expect(await feed.getDetail(result)).toMatchObject({
    box: [
      { name: "Al Roe", stats: { AB: 3 } },
      { name: "Cy Moe", stats: { AB: 3 } },
    ],
    plays: [{ seq: 0 }, { seq: 1 }, { seq: 2 }],
  });
});

test("each rejected post of a shared transaction counts as one error of its source", async () => {
  await storeInOneTransaction([[{ inning: 0 }], [{}], [{ inning: 0 }, { inning: 0 }]], "faulty");
  const health = await feed.server.context.database
    .selectFrom("sourceHealth")
    .select("errorCount")
    .where("name", "=", "faulty")
    .executeTakeFirst();
  expect(health).toEqual({ errorCount: 2 });
});

describe("two sources in one transaction", () => {
  /** Resolves to the results of one game from each source. */
  async function storeFromTwoSources(firstGame, secondGame, secondSource = {}) {
    const resultLists = await storePosts(feed.server.context, [
      buildPost({ name: `first ${feed.date}` }, [firstGame]),
      buildPost({ name: `second ${feed.date}`, ...secondSource }, [secondGame]),
    ]);
    return resultLists.flat();
  }

  test("make one game of their reports of a new game", async () => {
    await storeFromTwoSources({ sourceId: "a", homeRuns: 1 }, { sourceId: "b", homeRuns: 2 });
    expect(await feed.listGames()).toMatchObject([{ homeRuns: 2 }]);
  });

  test("keep their own games under equal ids", async () => {
    const games = [{ sourceId: "1" }, { sourceId: "1", away: "rice" }];
    const results = await storeFromTwoSources(...games);
    const date = feed.addDays(1);
    await storeFromTwoSources(...games.map((game) => ({ ...game, date })));
    expect(sortBy(await feed.listGames(date), ["awayId"])).toMatchObject([
      { id: results[1].gameId, awayId: "baseball-rice" },
      { id: results[0].gameId, awayId: "baseball-uc-davis" },
    ]);
  });

  test("keep their own players under equal ids", async () => {
    const buildBox = (name) => [buildBattingLine(name, { playerSourceId: "1" })];
    const [, result] = await storeFromTwoSources(
      { box: buildBox("Di Loe") },
      { home: "rice", box: buildBox("Ed Noe") },
    );
    expect((await feed.getDetail(result)).box).toMatchObject([{ name: "Ed Noe" }]);
  });

  test("make one player of a name that has a different id in each", async () => {
    const buildBox = (playerSourceId) => [buildBattingLine("Flo Koe", { playerSourceId })];
    const results = await storeFromTwoSources(
      { box: buildBox("1") },
      { away: "rice", box: buildBox("2") },
    );
    const [first, second] = await Promise.all(results.map((result) => feed.getDetail(result)));
    expect(second.box[0].playerId).toBe(first.box[0].playerId);
  });

  test("are each restricted to their own team", async () => {
    const results = await storeFromTwoSources({}, {}, { teamId: "baseball-lsu" });
    expect(results.map(({ outcome }) => outcome)).toEqual(["applied", "rejected"]);
  });

  test("each get their own health", async () => {
    await storeFromTwoSources({}, { inning: 0 });
    const health = await feed.server.context.database
      .selectFrom("sourceHealth")
      .selectAll()
      .where("name", "like", `% ${feed.date}`)
      .orderBy("name")
      .execute();
    expect(health).toMatchObject([
      { lastSuccessAt: expect.any(String), errorCount: 0 },
      { lastSuccessAt: null, errorCount: 1 },
    ]);
  });
});

test("each of many concurrent posts is on the scoreboard once it is applied", async () => {
  const visibilities = await Promise.all(
    range(20).map(async (index) => {
      const { gameId } = await feed.postGame({ away: `Opponent ${index}` });
      return (await feed.listGames()).some(({ id }) => id === gameId);
    }),
  );
  expect(visibilities).toEqual(Array(20).fill(true));
});

test("a post that PostgreSQL rejects does not fail concurrent posts", async () => {
  const { database, logger, settings } = feed.server.context;
  logger.level = "silent";
  onTestFinished(() => void (logger.level = settings.LOG_LEVEL));
  await sql`alter table games add check (venue <> 'Rejected Field')`.execute(database);
  const venues = ["A Field", "B Field", "Rejected Field", "C Field"];
  const responses = await Promise.allSettled(
    venues.map((venue, index) => feed.postGame({ venue, away: `Opponent ${index}` })),
  );
  expect(responses.map(({ value, reason }) => value?.outcome ?? reason.message)).toEqual([
    "applied",
    "applied",
    expect.stringContaining("answered 500"),
    "applied",
  ]);
});
