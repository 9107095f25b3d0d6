import { expect, test } from "vitest";

import { gameDetailSchema } from "@chalkline/core/schemas/gameDetail";
import { gameSchema } from "@chalkline/core/schemas/games";

import { simulateGame } from "../../../dev/server/simulator/simulateGame";
import { useFeedFixture } from "../../../test/support/feedFixture";

const feed = useFeedFixture();
const getScoreboard = (query = "") =>
  feed.server.getJson(`/games?sport=baseball&date=${feed.date}${query}`);

test("the list and the detail follow their schemas and agree", async () => {
  const matchup = feed.buildSnapshot({ startTime: feed.buildTime("19:00") });
  const result = await feed.postGame(simulateGame(matchup, { pitchCount: 90 }));
  await feed.server.context.runPendingJobs();
  const detail = await feed.getDetail(result);
  expect(gameDetailSchema.parse(detail)).toEqual(detail);
  expect(await feed.listGames()).toEqual([gameSchema.parse(detail.game)]);
});

test("the scoreboard lists one sport's games by updatedAt", async () => {
  await feed.postGame({ sport: "softball" });
  const newer = await feed.postGame({ updatedAt: feed.buildTime("20:10") });
  const older = await feed.postGame({ home: "lsu", updatedAt: feed.buildTime("20:05") });
  expect((await getScoreboard()).games.map((game) => game.id)).toEqual([
    older.gameId,
    newer.gameId,
  ]);
});

test("a game is listed on the venue's date, whatever the date of its start in UTC", async () => {
  await feed.postGame({ startTime: `${feed.date}T20:05:00-04:00` });
  expect(await feed.listGames()).toMatchObject([{ startTime: `${feed.addDays(1)}T00:05:00.000Z` }]);
});

test("a game that is live after midnight stays on today's scoreboard at its final", async () => {
  const [yesterday, today] = [86_400_000, 0].map((offsetMs) =>
    new Date(feed.clock.now() - offsetMs).toISOString().slice(0, 10),
  );
  await feed.postGame({ date: yesterday });
  expect(await feed.listGames(today)).toMatchObject([{ date: yesterday }]);
  await feed.postGame({ date: yesterday, status: "final", homeRuns: 1, awayRuns: 0 });
  expect(await feed.listGames(today)).toMatchObject([{ date: yesterday, status: "final" }]);
});

test("a final that was never live is not an overnight game", async () => {
  await feed.postGame({ date: feed.addDays(-1), status: "final", homeRuns: 1, awayRuns: 0 });
  expect((await getScoreboard("&overnight=true")).games).toEqual([]);
});

test("a correction to an overnight final reaches the next date's scoreboard", async () => {
  const final = { date: feed.addDays(-1), status: "final", awayRuns: 0 };
  await feed.postGame({ date: final.date });
  await feed.postGame({ ...final, homeRuns: 1 });
  await getScoreboard("&overnight=true");
  await feed.postGame({ ...final, homeRuns: 2 });
  expect((await getScoreboard("&overnight=true")).games).toMatchObject([{ homeRuns: 2 }]);
});

test("other dates list the previous date's live games only on request", async () => {
  await feed.postGame({ date: feed.addDays(-1) });
  expect((await getScoreboard()).games).toHaveLength(0);
  expect((await getScoreboard("&overnight=true")).games).toHaveLength(1);
});

test("the list of dates gains a new game's date", async () => {
  const listDates = async () => (await feed.server.getJson("/games/dates?sport=baseball")).dates;
  expect(await listDates()).not.toContain(feed.date);
  await feed.postGame();
  expect(await listDates()).toContain(feed.date);
});

test.each([
  ["/games/unknown", 404],
  ["/games?sport=cricket&date=2025-03-01", 400],
  ["/games?sport=baseball&date=2025-02-30", 400],
])("GET %s answers %i with an error", async (path, status) => {
  expect(await feed.server.request("GET", path)).toMatchObject({
    status,
    body: { error: { message: expect.any(String) } },
  });
});
