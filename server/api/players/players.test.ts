import { beforeEach, expect, test } from "vitest";

import { playerDetailSchema } from "@chalkline/core/schemas/players";

import { getPlayerByName, postFinals } from "../../../test/support/results";
import { startTestServer } from "../../../test/support/testServer";

let server;
beforeEach(async () => {
  server = await startTestServer();
  return server.stop;
});

function buildLine(type, stats, overrides = {}) {
  return { side: "home", name: "Sam Doe", number: "21", type, stats, ...overrides };
}

const getDoe = () => getPlayerByName(server, "Sam Doe");

test('5 ER in "0.2" innings is an ERA of 67.50', async () => {
  await postFinals(server, { box: [buildLine("pitch", { IP: "0.2", ER: 5 })] });
  expect((await getDoe()).seasons[0].pitching).toMatchObject({ IP: "0.2", ERA: 67.5 });
});

test("in softball, 2 ER in 7 innings is an ERA of 2.00", async () => {
  await postFinals(server, { sport: "softball", box: [buildLine("pitch", { IP: "7", ER: 2 })] });
  expect((await getDoe()).seasons[0].pitching.ERA).toBe(2);
});

test("a hit that is rescored as an error leaves the season line", async () => {
  await postFinals(server, { box: [buildLine("bat", { AB: 4, H: 2 })] });
  await getDoe();
  await postFinals(server, { box: [buildLine("bat", { AB: 4, H: 1 })] });
  expect((await getDoe()).seasons[0].batting).toMatchObject({ G: 1, H: 1, AVG: 0.25 });
});

test("a player whom a correction removes from the box score has no games", async () => {
  await postFinals(server, { box: [buildLine("bat", { AB: 4 })] });
  await postFinals(server, { box: [buildLine("bat", { AB: 4 }, { name: "Al Roe", number: "4" })] });
  expect(await getDoe()).toMatchObject({ seasons: [{ batting: { G: 0, AB: null } }], gameLog: [] });
});

test('two players named "Al Pérez" have two pages, accents intact', async () => {
  const box = ["4", "17"].map((number) =>
    buildLine("bat", { AB: 1 }, { name: "Al Pérez", number }),
  );
  await postFinals(server, { box });
  const { roster } = await server.getJson("/teams/baseball-texas");
  const pages = await Promise.all(roster.map(({ id }) => server.getJson(`/players/${id}`)));
  expect(pages).toMatchObject([
    { player: { name: "Al Pérez", number: "4" }, seasons: [{ batting: { AB: 1 } }] },
    { player: { name: "Al Pérez", number: "17" }, seasons: [{ batting: { AB: 1 } }] },
  ]);
});

test("a two-way player's game is one entry of the game log", async () => {
  const box = [
    buildLine("bat", { H: 1 }, { side: "away" }),
    buildLine("pitch", { IP: "6", H: 7 }, { side: "away", decision: "L" }),
  ];
  await postFinals(server, { box });
  expect(playerDetailSchema.parse(await getDoe()).gameLog).toMatchObject([
    {
      opponentId: "baseball-texas",
      teamRuns: 2,
      opponentRuns: 5,
      batting: { H: 1 },
      pitching: { outs: 18, H: 7 },
      decision: "L",
      fielding: null,
    },
  ]);
});

test("a reliever in a game with a named winner is 0-0, not unknown", async () => {
  const winner = buildLine("pitch", {}, { name: "Al Roe", number: "4", decision: "W" });
  await postFinals(server, { box: [winner, buildLine("pitch", {})] });
  expect((await getDoe()).seasons[0].pitching).toMatchObject({ W: 0, L: 0, SV: 0 });
});

test("one page spans a career at two schools, newest season first", async () => {
  const box = [buildLine("bat", { AB: 3 }, { playerSourceId: "doe" })];
  await postFinals(server, { date: "2024-03-01", home: "lsu", box }, { box });
  expect(await getDoe()).toMatchObject({
    player: { teamId: "baseball-texas", verified: false },
    seasons: [
      { season: 2025, teamId: "baseball-texas" },
      { season: 2024, teamId: "baseball-lsu" },
    ],
    gameLog: [{ date: "2025-03-01" }, { date: "2024-03-01" }],
  });
});

test("an unknown player is a 404", async () => {
  expect((await server.request("GET", "/players/nobody")).status).toBe(404);
});

test("a live game leaves the game log once it is stated to be an exhibition", async () => {
  const game = { status: "live", box: [buildLine("bat", { AB: 1 })] };
  await postFinals(server, game);
  await getDoe();
  await postFinals(server, { ...game, stage: "exhibition" });
  expect((await getDoe()).gameLog).toEqual([]);
});

test("stats default to the latest season with a game, not to a fall roster's", async () => {
  const box = [buildLine("bat", { AB: 4 })];
  await postFinals(server, { box }, { date: "2025-10-04", box });
  const { player } = await getDoe();
  expect((await server.getJson(`/players/${player.id}/stats`)).season).toBe(2025);
});

test("a season line counts the box scores that stop before their games did", async () => {
  await postFinals(server, { status: "live", inning: 4, box: [buildLine("bat", { AB: 2 })] });
  await postFinals(server, {}, { date: "2025-03-02", box: [buildLine("bat", { AB: 4 })] });
  expect((await getDoe()).seasons[0].batting).toMatchObject({ G: 2, AB: 6, partialBoxCount: 1 });
});

test("the game log marks a box score that stops before its game did", async () => {
  await postFinals(server, { status: "live", inning: 4, box: [buildLine("bat", { AB: 2 })] });
  await postFinals(server, {});
  expect((await getDoe()).gameLog).toMatchObject([{ isBoxPartial: true }]);
});
