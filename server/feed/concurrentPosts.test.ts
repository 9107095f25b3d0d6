import { range } from "es-toolkit";
import { sql } from "kysely";
import { expect, test } from "vitest";

import { buildBattingLine, buildPlay, useFeedFixture } from "../../test/support/feedFixture";
import { parseUpdate } from "../games/parseUpdate";
import { storePosts } from "./storePosts";

const feed = useFeedFixture();

function storeInOneTransaction(posts, sourceName = "provider") {
  const parseSnapshot = (overrides) => parseUpdate(feed.buildSnapshot(overrides));
  return storePosts(
    feed.server.context,
    { name: sourceName, kind: "pushed" },
    posts.map((games) => games.map(parseSnapshot)),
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
  const buildPost = (names, playCount) => [
    {
      box: names.map((name) => buildBattingLine(name, { stats: { AB: playCount } })),
      plays: range(playCount).map((seq) => buildPlay(seq)),
    },
  ];
  const [[result]] = await storeInOneTransaction([buildPost(["Al Roe", "Bo Poe"], 1)]);
  await storeInOneTransaction([
    buildPost(["Al Roe", "Cy Moe"], 2),
    buildPost(["Al Roe", "Cy Moe"], 3),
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

test("each of many concurrent posts is on the scoreboard once it is applied", async () => {
  const visibilities = await Promise.all(
    range(20).map(async (index) => {
      const { gameId } = await feed.postGame({ away: `Opponent ${index}` });
      return (await feed.listGames()).some(({ id }) => id === gameId);
    }),
  );
  expect(visibilities).toEqual(Array(20).fill(true));
});

test("a post that PostgreSQL refuses does not fail concurrent posts", async () => {
  await sql`alter table games add check (venue <> 'Refused Field')`.execute(
    feed.server.context.database,
  );
  const venues = ["A Field", "B Field", "Refused Field", "C Field"];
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
