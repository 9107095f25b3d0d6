import { afterEach, beforeAll, expect, test } from "vitest";

import { getHostId } from "@chalkline/core/games/stages";

import { buildField, putField } from "../../../test/support/bracket";
import { buildSnapshot, postGames } from "../../../test/support/games";
import { importContents } from "../../../test/support/imports";
import { startTestServer } from "../../../test/support/testServer";

const QUERY = "sport=baseball&season=2025";
const buildIds = (slugs) => slugs.split(" ").map((slug) => `baseball-${slug}`);
const REGIONAL = { stage: "regional", teamIds: buildIds("binghamton georgia oklahoma-st duke") };
const OTHER_REGIONAL = {
  stage: "regional",
  teamIds: buildIds("ualr lsu rhode-island dallas-baptist"),
};
let server;
let token;

beforeAll(async () => {
  server = await startTestServer();
  ({ token } = await server.createSession("admin@example.com", "admin"));
  const opener = { date: "2025-05-30", status: "scheduled", postseason: true };
  await postGames(server, [
    buildSnapshot({ ...opener, away: "binghamton", home: "georgia" }),
    buildSnapshot({ ...opener, away: "oklahoma-st", home: "duke" }),
  ]);
  return server.stop;
});

const getTournament = async () => {
  await server.context.runPendingJobs();
  return server.getJson(`/tournament?${QUERY}`);
};
const putSite = (site) =>
  server.request("PUT", "/admin/tournament/sites", {
    token,
    body: { sport: "baseball", season: 2025, site },
  });

afterEach(async () => {
  const { stated } = await server.getJson(`/admin/tournament?${QUERY}`, { token });
  for (const { stage, teamIds } of stated.sites) {
    const path = `/admin/tournament/sites?${QUERY}&stage=${stage}&teamId=${teamIds[0]}`;
    await server.request("DELETE", path, { token });
  }
});

test("a stated regional names its games' stakes", async () => {
  await putSite({ ...REGIONAL, city: "Macon" });
  const [{ nodes }] = (await getTournament()).regionals;
  expect(nodes[0].game.stakes).toEqual({ event: "Macon Regional" });
});

test("a stated host is at home in its game, and the other opener is neutral", async () => {
  await putSite({ ...REGIONAL, hasOpeners: true, hostId: "baseball-oklahoma-st" });
  const [{ nodes }] = (await getTournament()).regionals;
  expect(nodes.slice(0, 2).map(({ game }) => getHostId(game))).toEqual([
    null,
    "baseball-oklahoma-st",
  ]);
});

test("without a stated regional, two unlinked openers are unassigned", async () => {
  expect((await getTournament()).unassignedGames).toHaveLength(2);
});

test("a pairing replaces one that was stated through other teams of its regionals", async () => {
  await putSite(REGIONAL);
  await putSite(OTHER_REGIONAL);
  await putSite({ stage: "super_regional", teamIds: buildIds("duke lsu"), city: "Durham" });
  await putSite({ stage: "super_regional", teamIds: buildIds("georgia ualr"), city: "Macon" });
  expect((await getTournament()).superRegionals).toMatchObject([{ name: "Macon Super Regional" }]);
});

test.each([
  [{ teamIds: buildIds("lsu texas") }, "A regional has four teams"],
  [{ teamIds: buildIds("lsu lsu texas rice") }, "A team can be listed only once."],
  [{ teamIds: buildIds("lsu nowhere texas rice") }, "baseball-nowhere is not a Division I"],
  [{ hostId: "baseball-texas" }, "The host and the winner must be among"],
  [{ nationalSeed: 17 }, "A national seed is a whole number from 1 to 16."],
  [{ nationalSeed: 7 }, "Two regionals cannot both have national seed 7."],
  [{ stage: "super_regional", teamIds: buildIds("duke georgia") }, "two different regionals"],
])("a site with %j is rejected", async (overrides, expectedMessage) => {
  await putSite({ ...REGIONAL, nationalSeed: 7 });
  const { status, body } = await putSite({ ...OTHER_REGIONAL, ...overrides });
  expect([status, body.error.message]).toEqual([400, expect.stringContaining(expectedMessage)]);
});

test("deleted openers leave the World Series to the games", async () => {
  await putField(server, buildField("2025-06-13"));
  await server.request("DELETE", `/admin/bracket?${QUERY}`, { token });
  expect((await getTournament()).worldSeries).toBeNull();
});

test("a field file with an incomplete regional imports none of its regionals", async () => {
  const lines = [
    "regional,team",
    "Athens,georgia",
    "Athens,duke",
    "Athens,rice",
    "Athens,yale",
    "Austin,texas",
  ];
  await importContents(server, { "field.csv": lines.join("\n") });
  expect((await getTournament()).regionals).toEqual([]);
});
