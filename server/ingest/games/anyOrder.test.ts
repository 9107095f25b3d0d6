import { range } from "es-toolkit";
import fc from "fast-check";
import { expect, test } from "vitest";

import { buildScheduledSnapshot, simulateGame } from "../../../dev/server/simulator/simulateGame";
import { buildBattingLine, useFeedFixture } from "../../../test/support/feedFixture";
import { postGames } from "../../../test/support/games";
import { readGameFields } from "./gameRows";

const feed = useFeedFixture();

/** Full snapshots of one simulated game, a minute apart: its schedule, then one per pitch count. */
function simulateHistory(seed, pitchCounts) {
  const matchup = {
    sourceId: String(seed),
    sport: "baseball",
    date: "2025-03-01",
    home: "texas",
    away: "lsu",
  };
  const buildTime = (minute) => new Date(Date.UTC(2025, 2, 1, 19, minute));
  return [
    buildScheduledSnapshot(matchup, buildTime(0)),
    ...pitchCounts
      .toSorted((a, b) => a - b)
      .map((pitchCount, index) =>
        simulateGame(matchup, { pitchCount, updatedAt: buildTime(index + 1) }),
      ),
  ];
}

/** Reads what the writer stored. The served game also has what background jobs derive from it. */
async function loadWrittenData(gameId) {
  const selectRows = (table, column = "gameId") =>
    feed.server.context.database.selectFrom(table).selectAll().where(column, "=", gameId);
  return {
    fields: readGameFields(await selectRows("games", "id").executeTakeFirst()),
    box: await selectRows("boxLines").orderBy("playerId").orderBy("type").execute(),
    plays: await selectRows("gamePlays").execute(),
  };
}

/** Delivers `snapshots` as a new game, and resolves to its data without what is unique to it. */
async function deliverGame(snapshots, deliver) {
  feed.date = feed.addDays(1);
  await deliver(
    snapshots.map((snapshot) => ({ ...snapshot, date: feed.date, sourceId: feed.date })),
  );
  const games = await feed.listGames();
  expect(games).toHaveLength(1);
  const ignoredKeys = ["gameId", "date"];
  return JSON.parse(JSON.stringify(await loadWrittenData(games[0].id)), (key, value) =>
    ignoredKeys.includes(key) ? undefined : value,
  );
}

const postAsBatch = (snapshots) => postGames(feed.server, snapshots);
const postConcurrently = (snapshots) =>
  Promise.all(snapshots.map((snapshot) => postAsBatch([snapshot])));
async function postSequentially(snapshots) {
  for (const snapshot of snapshots) await postAsBatch([snapshot]);
}

const deliveries = fc
  .tuple(fc.nat(), fc.array(fc.integer({ min: 1, max: 450 }), { minLength: 1, maxLength: 4 }))
  .map(([seed, pitchCounts]) => simulateHistory(seed, pitchCounts))
  .chain((history) =>
    fc.record({
      newest: fc.constant(history.at(-1)),
      shuffled: fc.shuffledSubarray([...history, ...history], { minLength: history.length * 2 }),
    }),
  );

test.each([
  ["one after another", postSequentially],
  ["in one batch", postAsBatch],
  ["concurrently", postConcurrently],
])(
  "any order and repetition of a game's snapshots, posted %s, ends as the newest alone does",
  async (_name, deliver) => {
    await fc.assert(
      fc.asyncProperty(deliveries, async ({ newest, shuffled }) => {
        expect(await deliverGame(shuffled, deliver)).toEqual(
          await deliverGame([newest], postAsBatch),
        );
      }),
      { numRuns: 15 },
    );
  },
);

test("concurrent batches that list the same new games in opposite orders store each once", async () => {
  const snapshots = range(30).map((index) =>
    feed.buildSnapshot({
      home: `College ${index}`,
      away: `College ${index + 1}`,
      box: [buildBattingLine("Al Roe")],
    }),
  );
  const batches = range(8).map((index) => (index % 2 ? snapshots : snapshots.toReversed()));
  const results = (await Promise.all(batches.map(postAsBatch))).flat();
  expect(new Set(results.map((result) => result.outcome))).toEqual(new Set(["applied"]));
  expect(await feed.listGames()).toHaveLength(30);
});
