import { expect, test } from "vitest";

import { useFeedFixture } from "../../../test/support/feedFixture";

const feed = useFeedFixture();
const SCHEDULED = { status: "scheduled" };
const LIVE = { status: "live", homeRuns: 0, awayRuns: 0 };
const FINAL = { status: "final", homeRuns: 3, awayRuns: 2 };
const OTHER_FINAL = { ...FINAL, homeRuns: 4 };

/** Applies one source's `[id, fields]` updates in order. All have the same start time. */
async function applyUpdates(updates, sourceKind = "pushed") {
  for (const [id, fields] of updates) {
    const identity = { sourceId: `${feed.date}-${id}`, startTime: feed.buildTime("17:00") };
    await feed.applyGame(sourceKind, { ...identity, ...fields });
  }
}

test("two ids with the same start time and score are one game", async () => {
  await applyUpdates([
    ["a", FINAL],
    ["b", FINAL],
  ]);
  expect(await feed.listGames()).toMatchObject([FINAL]);
});

test.each([
  ["a", "b"],
  ["b", "a"],
])(
  "a doubleheader with one start time splits when %s is played before %s",
  async (firstId, secondId) => {
    await applyUpdates([
      ["a", SCHEDULED],
      ["b", SCHEDULED],
      [firstId, FINAL],
      [secondId, LIVE],
    ]);
    expect(await feed.listGames()).toMatchObject([FINAL, LIVE]);
  },
);

test("a repeated final of game 1 does not make the final of game 2 a correction", async () => {
  await applyUpdates([
    ["a", SCHEDULED],
    ["b", SCHEDULED],
    ["b", FINAL],
    ["b", FINAL],
    ["a", OTHER_FINAL],
  ]);
  expect(await feed.listGames()).toMatchObject([FINAL, OTHER_FINAL]);
});

test.each([
  ["a", "b"],
  ["b", "a"],
])(
  "a final under two ids counts once when %s is corrected before %s",
  async (firstId, secondId) => {
    await applyUpdates([
      ["a", FINAL],
      ["b", FINAL],
      [firstId, OTHER_FINAL],
      [secondId, OTHER_FINAL],
    ]);
    expect(await feed.listGames()).toMatchObject([OTHER_FINAL]);
  },
);

test("a final under two ids splits when one of them states another game number", async () => {
  await applyUpdates([
    ["a", FINAL],
    ["b", FINAL],
    ["b", { ...OTHER_FINAL, gameNumber: 2 }],
  ]);
  expect(await feed.listGames()).toMatchObject([FINAL, OTHER_FINAL]);
});

test("two imported rows become two games when the score of one is edited", async () => {
  await applyUpdates(
    [
      ["a", FINAL],
      ["b", FINAL],
      ["a", FINAL],
      ["b", OTHER_FINAL],
    ],
    "import",
  );
  expect(await feed.listGames()).toMatchObject([FINAL, OTHER_FINAL]);
});
