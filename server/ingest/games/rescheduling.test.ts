import { expect, test } from "vitest";

import { useFeedFixture } from "../../../test/support/feedFixture";
import { postGames } from "../../../test/support/games";

const feed = useFeedFixture();
const FINAL = { status: "final", homeRuns: 3, awayRuns: 2 };

/** The game that was first scheduled for `feed.date`, reported `dayCount` days after that. */
function buildReport(dayCount, overrides = {}) {
  return { sourceId: feed.date, date: feed.addDays(dayCount), status: "scheduled", ...overrides };
}

async function listSeries() {
  return [...(await feed.listGames()), ...(await feed.listGames(feed.addDays(2)))];
}

test("a game moved without a new start time does not keep its old one", async () => {
  await feed.postGame(buildReport(0, { startTime: feed.buildTime("23:00") }));
  expect((await feed.getGame(await feed.postGame(buildReport(2)))).startTime).toBeNull();
});

test.each(["pushed", "pulled", "import"])(
  "a second source (%s) that still lists the old date does not move the game back",
  async (kind) => {
    await feed.applyGame(kind, buildReport(0));
    await feed.postGame(buildReport(0, { status: "postponed" }));
    await feed.postGame(buildReport(2));
    expect((await feed.applyGame(kind, buildReport(0))).reason).toMatch("has moved the game");
    expect(await listSeries()).toMatchObject([{ date: feed.addDays(2) }]);
  },
);

test("a schedule without ids does not add the moved game again", async () => {
  await feed.postGame(buildReport(0));
  await feed.postGame(buildReport(2));
  await feed.applyGame("import", buildReport(0, { sourceId: undefined }));
  expect(await listSeries()).toMatchObject([{ date: feed.addDays(2) }]);
});

test("a second source's late report of the postponement adds no game", async () => {
  await feed.postGame(buildReport(0));
  await feed.postGame(buildReport(2));
  await feed.applyGame("pushed", buildReport(0, { status: "postponed" }));
  expect(await listSeries()).toMatchObject([{ date: feed.addDays(2), status: "scheduled" }]);
});

test("the source that moved a game can move it back", async () => {
  for (const dayCount of [0, 2, 0]) await feed.postGame(buildReport(dayCount));
  expect(await listSeries()).toMatchObject([{ date: feed.date }]);
});

test("another game that is played on the old date stays apart from the moved one", async () => {
  await feed.postGame(buildReport(0));
  await feed.postGame(buildReport(2));
  await feed.applyGame("pushed", buildReport(0, { ...FINAL, sourceId: undefined }));
  expect(await listSeries()).toMatchObject([FINAL, { status: "scheduled" }]);
});

test("a game that a second source listed on the new date first is counted once", async () => {
  await feed.postGame(buildReport(0, { status: "postponed" }));
  await feed.applyGame("pushed", buildReport(2));
  await listSeries();
  await feed.postGame(buildReport(2));
  await feed.postGame(buildReport(2, FINAL));
  await feed.applyGame("pushed", buildReport(2, FINAL));
  expect(await listSeries()).toMatchObject([{ ...FINAL, date: feed.addDays(2) }]);
});

test("every result of a post that moves a game onto its duplicate names the kept game", async () => {
  const { gameId } = await feed.applyGame("pushed", buildReport(2));
  const snapshots = [buildReport(0), buildReport(2)].map(feed.buildSnapshot);
  expect(await postGames(feed.server, snapshots)).toMatchObject([{ gameId }, { gameId }]);
});

test("a game moved to the date of another game of the schedule makes a doubleheader", async () => {
  await feed.applyGame("import", buildReport(0));
  await feed.applyGame("import", buildReport(2, { sourceId: feed.addDays(2) }));
  await feed.postGame(buildReport(0, { status: "postponed" }));
  await feed.postGame(buildReport(2));
  expect(await listSeries()).toMatchObject([{ gameNumber: 1 }, { gameNumber: 2 }]);
});
