import { expect } from "vitest";

import { MINUTE_MS, SECOND_MS } from "@chalkline/core/format/durations";

import { buildSnapshot, postGames } from "../../../../test/support/games";
import {
  FINAL_ROW,
  getScoreboardPath,
  LIVE_ROW,
  test,
  TODAY,
} from "../../../../test/support/nationalFeed";
import { buildScoreboardTeam } from "../../../../test/support/ncaaApiReplies";

/** Resolves once today's scoreboard has been read and applied from start to end. */
async function waitForScoreboardRead({ source, feed }, clockStepMs) {
  const countReads = () => source.countRequests(getScoreboardPath());
  await feed.poll(countReads, clockStepMs).toBeGreaterThanOrEqual(countReads() + 2);
}

function pushGame(server, overrides) {
  const updatedAt = server.context.clock.now().toISOString();
  const matchup = { sport: "softball", date: TODAY, home: "kansas", away: "baylor" };
  return postGames(server, [buildSnapshot({ ...matchup, updatedAt, ...overrides })]);
}

test("follows one game from its schedule to its final", async ({ feed }) => {
  feed.setScoreboard([{}]);
  await feed.startServer();
  await feed.poll(feed.listGames).toMatchObject([
    {
      homeId: "softball-kansas",
      status: "scheduled",
      season: 2026,
      startTime: `${TODAY}T20:00:00.000Z`,
    },
  ]);

  feed.setScoreboard([LIVE_ROW]);
  await feed
    .poll(feed.listGames, MINUTE_MS)
    .toMatchObject([{ status: "live", inning: 2, half: "top" }]);

  feed.setScoreboard([FINAL_ROW]);
  await feed
    .poll(feed.listGames, MINUTE_MS)
    .toMatchObject([{ status: "final", homeRuns: 3, inning: null }]);
});

test("numbers the games of a doubleheader by start time", async ({ feed }) => {
  feed.setScoreboard([{ ...FINAL_ROW, id: "7000002", start: `${TODAY}T17:00:00Z` }, FINAL_ROW]);
  await feed.startServer();
  await feed.poll(feed.listGames).toMatchObject([
    { gameNumber: 1, startTime: `${TODAY}T17:00:00.000Z` },
    { gameNumber: 2, startTime: `${TODAY}T20:00:00.000Z` },
  ]);
});

test("makes one game of two ids with the same start and score", async ({ feed }) => {
  feed.setScoreboard([FINAL_ROW, { ...FINAL_ROW, id: "7000002" }]);
  await feed.startServer();
  await feed.poll(feed.listGames).toHaveLength(1);
});

test("identifies a team by its name when its slug is unknown", async ({ feed }) => {
  feed.setScoreboard([{ home: buildScoreboardTeam("kansas-renamed", "Kansas") }]);
  await feed.startServer();
  await feed.poll(feed.listGames).toMatchObject([{ homeId: "softball-kansas" }]);
});

test("deletes nothing when a scoreboard turns empty", async ({ source, feed }) => {
  feed.setScoreboard([LIVE_ROW]);
  await feed.startServer();
  await feed.poll(feed.listGames).toHaveLength(1);

  feed.setScoreboard([]);
  await waitForScoreboardRead({ source, feed }, MINUTE_MS);
  expect(await feed.listGames()).toMatchObject([{ status: "live", homeRuns: 3 }]);
});

test("keeps a final that the source lists as unplayed again", async ({ source, feed }) => {
  feed.setScoreboard([FINAL_ROW]);
  await feed.startServer();
  await feed.poll(feed.listGames).toHaveLength(1);

  feed.setScoreboard([{}]);
  await waitForScoreboardRead({ source, feed }, MINUTE_MS);
  expect(await feed.listGames()).toMatchObject([{ status: "final", homeRuns: 3 }]);
});

test("yields to a pushed source until that goes silent", async ({ feed }) => {
  const server = await feed.startServer({ NCAA_API_URL: "" });
  await pushGame(server, { homeRuns: 1, awayRuns: 0 });
  const otherGame = { id: "7000002", home: buildScoreboardTeam("texas", "Texas") };
  feed.setScoreboard([LIVE_ROW, otherGame]);
  await feed.startServer();
  const findKansasGame = async () =>
    (await feed.listGames()).find((game) => game.homeId === "softball-kansas");

  await feed.poll(feed.listGames).toHaveLength(2);
  expect(await findKansasGame()).toMatchObject({ homeRuns: 1 });

  await feed.poll(findKansasGame, MINUTE_MS).toMatchObject({ homeRuns: 3 });
});

test("yields to a correction until it is released", async ({ source, feed }) => {
  feed.setScoreboard([LIVE_ROW]);
  const server = await feed.startServer();
  await feed.poll(feed.listGames).toHaveLength(1);
  const { token } = await server.createSession("admin@chalkline.test", "admin");
  const path = `/admin/games/${(await feed.listGames())[0].id}/correction`;

  await server.request("PATCH", path, { token, body: { homeRuns: 9 } });
  feed.setScoreboard([{ ...LIVE_ROW, homeScore: 4 }]);
  await waitForScoreboardRead({ source, feed }, 10 * SECOND_MS);
  expect(await feed.listGames()).toMatchObject([{ homeRuns: 9 }]);

  await server.request("DELETE", path, { token });
  await feed.poll(feed.listGames, 10 * SECOND_MS).toMatchObject([{ homeRuns: 4 }]);
});

test("moves a team to a new conference from this season on", async ({ feed }) => {
  feed.setScoreboard([{ home: buildScoreboardTeam("kansas", "Kansas", "", "great-plains") }]);
  const server = await feed.startServer();
  async function getConferenceName(season) {
    const { teams, conferences } = await server.getJson(`/teams?sport=softball&season=${season}`);
    const { conferenceId } = teams.find((team) => team.id === "softball-kansas");
    return conferences.find((conference) => conference.id === conferenceId).name;
  }

  await feed.poll(() => getConferenceName(2026)).toBe("Great Plains");
  expect(await getConferenceName(2025)).toBe("Big 12");
});

test("admits an unknown team to Division I only if its conference is in it", async ({ feed }) => {
  const home = buildScoreboardTeam("atlantis", "Atlantis", "", "nec");
  const away = buildScoreboardTeam("lemuria", "Lemuria", "", "gulf-south");
  feed.setScoreboard([{ home, away }]);
  const server = await feed.startServer();
  async function isDivisionOne(name) {
    const { teams } = await server.getJson("/teams?sport=softball&season=2026");
    return teams.find((team) => team.name === name).divisionOne;
  }

  await feed.poll(() => isDivisionOne("Atlantis")).toBe(true);
  expect(await isDivisionOne("Lemuria")).toBe(false);
});
