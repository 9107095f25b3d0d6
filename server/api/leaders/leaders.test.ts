import { beforeEach, expect, test } from "vitest";

import { buildOneRunFinal } from "../../../test/support/oneRunGame";
import { getPlayerByName, postFinals } from "../../../test/support/results";
import { startTestServer } from "../../../test/support/testServer";

let server;
beforeEach(async () => {
  server = await startTestServer();
  return server.stop;
});

const buildBatter = (name, stats, side = "home") => ({ side, type: "bat", name, stats });
const buildPitcher = (name, stats) => ({ side: "home", type: "pitch", name, stats });

/** Posts one final a day from March 1, with each of `boxes` as its box score. */
function postBoxes(...boxes) {
  return postFinals(server, ...boxes.map((box, index) => ({ date: `2025-03-0${index + 1}`, box })));
}

function getLeaders(stat, query = {}) {
  return server.getJson(`/leaders?${new URLSearchParams({ sport: "baseball", stat, ...query })}`);
}

async function listLeaderNames(stat, query) {
  return (await getLeaders(stat, query)).leaders.map((leader) => leader.name);
}

test("ties share a rank, and a total of 0 is not listed", async () => {
  const homeRuns = { "Sam Doe": 2, "Al Roe": 2, "Jo Poe": 1, "Ty Coe": 0 };
  await postBoxes(Object.entries(homeRuns).map(([name, HR]) => buildBatter(name, { AB: 4, HR })));
  expect((await getLeaders("batting.HR")).leaders).toMatchObject([
    { rank: 1, name: "Al Roe", teamId: "baseball-texas", value: 2, playerId: expect.any(String) },
    { rank: 1, name: "Sam Doe" },
    { rank: 3, name: "Jo Poe" },
  ]);
});

test("the lowest ERA leads, 0.00 included", async () => {
  await postBoxes([
    buildPitcher("Al Roe", { IP: "5", ER: 2 }),
    buildPitcher("Sam Doe", { IP: "4", ER: 0 }),
  ]);
  expect(await listLeaderNames("pitching.ERA")).toEqual(["Sam Doe", "Al Roe"]);
});

test("a batter leaves the rates when the team plays on without them", async () => {
  const regular = buildBatter("Al Roe", { AB: 4, H: 1 });
  const opener = [regular, buildBatter("Sam Doe", { AB: 4, H: 4 })];
  await postBoxes(opener);
  expect(await listLeaderNames("batting.AVG")).toEqual(["Sam Doe", "Al Roe"]);
  await postBoxes(opener, [regular]);
  expect(await listLeaderNames("batting.AVG")).toEqual(["Al Roe"]);
});

test("where pitching lines stop early, no one leads ERA and the response gives the date", async () => {
  await postBoxes(
    [buildPitcher("Sam Doe", { IP: "9", ER: 0, SO: 12 })],
    [buildBatter("Al Roe", { AB: 4 })],
  );
  expect(await getLeaders("pitching.ERA")).toMatchObject({
    leaders: [],
    coverage: { pitching: { stopDate: "2025-03-01" } },
  });
  expect((await getLeaders("pitching.SO")).leaders).toMatchObject([{ value: 12, isPartial: true }]);
});

test("a box score that stops before its game did gives no rate leader", async () => {
  const box = [buildBatter("Sam Doe", { AB: 2, H: 2, R: 0 })];
  await postFinals(server, { status: "live", inning: 3, homeRuns: 0, box });
  await postFinals(server, {});
  expect(await listLeaderNames("batting.H")).toEqual(["Sam Doe"]);
  expect(await listLeaderNames("batting.AVG")).toEqual([]);
});

test("a conference's leaders are ranked among its own players", async () => {
  await postBoxes([buildBatter("Sam Doe", { H: 1 }), buildBatter("Al Roe", { H: 3 }, "away")]);
  const { leaders } = await getLeaders("batting.H", { conferenceId: "baseball-sec" });
  expect(leaders).toMatchObject([{ rank: 1, name: "Sam Doe" }]);
});

test("a player outside Division I leads only their own team", async () => {
  const box = [buildBatter("Al Roe", { H: 3 }, "away")];
  await postFinals(server, { away: "Tiny College", box });
  const { teamId } = (await getPlayerByName(server, "Al Roe")).player;
  expect(await listLeaderNames("batting.H")).toEqual([]);
  expect(await listLeaderNames("batting.H", { teamId })).toEqual(["Al Roe"]);
});

test("each season has its own leaders, and the latest is the default", async () => {
  await postFinals(
    server,
    { date: "2024-03-01", box: [buildBatter("Al Roe", { H: 3 })] },
    { box: [buildBatter("Sam Doe", { H: 1 })] },
  );
  expect(await listLeaderNames("batting.H")).toEqual(["Sam Doe"]);
  expect(await listLeaderNames("batting.H", { season: 2024 })).toEqual(["Al Roe"]);
});

test("teams are ranked by the sums of their players' lines", async () => {
  await postBoxes([
    buildBatter("Sam Doe", { AB: 4, H: 4 }),
    buildBatter("Jo Poe", { AB: 6, H: 0 }),
    buildBatter("Al Roe", { AB: 4, H: 2 }, "away"),
  ]);
  expect((await getLeaders("batting.AVG", { subject: "teams" })).leaders).toMatchObject([
    { teamId: "baseball-uc-davis", playerId: null, value: 0.5 },
    { name: "Texas", value: 0.4 },
  ]);
});

test.each([
  ["national", ""],
  ["conference", "&conferenceId=baseball-sec"],
])("the %s summary lists five and counts the others who tie the fifth", async (_scope, filter) => {
  const names = ["Abel", "Bart", "Cole", "Dunn", "Egan", "Ford", "Gray"];
  await postBoxes(names.map((name) => buildBatter(`Jo ${name}`, { SB: 1 })));
  const { boards } = await server.getJson(`/leaders/summary?sport=baseball${filter}`);
  expect(boards.find(({ stat }) => stat === "batting.SB")).toMatchObject({
    leaders: names.slice(0, 5).map((name) => ({ rank: 1, name: `Jo ${name}` })),
    moreTiedCount: 2,
  });
});

test("a renamed player has the new name among the leaders", async () => {
  await postBoxes([buildBatter("Sam Doe", { H: 1 })]);
  const [{ playerId }] = (await getLeaders("batting.H")).leaders;
  const { token } = await server.createSession("admin@example.com", "admin");
  await server.request("PUT", `/admin/players/${playerId}/name`, {
    token,
    body: { name: "Samuel Doe" },
  });
  expect(await listLeaderNames("batting.H")).toEqual(["Samuel Doe"]);
});

test("a player has a national rank, a conference rank and a percentile", async () => {
  await postBoxes([
    buildBatter("Sam Doe", { AB: 4, H: 1 }),
    buildBatter("Al Roe", { AB: 4, H: 3 }, "away"),
  ]);
  const { player } = await getPlayerByName(server, "Sam Doe");
  expect((await server.getJson(`/players/${player.id}/stats`)).ranks).toContainEqual({
    stat: "batting.AVG",
    nationalRank: 2,
    conferenceRank: 1,
    percentile: 50,
  });
});

test("the plays give a batter's split with runners in scoring position", async () => {
  await postFinals(server, buildOneRunFinal());
  const { player } = await getPlayerByName(server, "Jo Kemp");
  const { splits } = await server.getJson(`/players/${player.id}/stats`);
  expect(splits.batting.find(({ split }) => split === "risp").line).toMatchObject({
    AB: 1,
    H: 1,
    RBI: 1,
  });
});

test("a team without a final has no players and unknown totals", async () => {
  expect(await server.getJson("/teams/baseball-texas/stats")).toMatchObject({
    players: [],
    totals: { batting: { G: 0, AVG: null } },
  });
});

test("an unknown stat is a 400, and an unknown team or player a 404", async () => {
  const paths = [
    "/leaders?sport=baseball&stat=batting.XYZ",
    "/teams/baseball-nowhere/stats",
    "/players/nobody/stats",
  ];
  const responses = await Promise.all(paths.map((path) => server.request("GET", path)));
  expect(responses.map(({ status }) => status)).toEqual([400, 404, 404]);
});
