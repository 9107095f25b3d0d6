import { beforeAll, expect, test } from "vitest";

import { importContents } from "../../../test/support/imports";
import { startTestServer } from "../../../test/support/testServer";

let server;
beforeAll(async () => {
  server = await startTestServer();
  await importContents(server, {
    "rosters.csv": "team,name\nlsu,Abe Perezman\nlsu,Al Pérez\nrice,Sean O'Neil-Smith",
  });
  return server.stop;
});

function getSearchResults(query, sport = "baseball") {
  return server.getJson(`/search?q=${encodeURIComponent(query)}&sport=${sport}`);
}

test.each([
  ["ole miss", "ole-miss"],
  ["UNC", "north-carolina"],
  ["  TEXAS ", "texas"],
  ["texas a&m", "texas-am"],
  ["florida state", "florida-st"],
  ["razorbacks", "arkansas"],
  ["vander", "vanderbilt"],
])("%j finds %s first", async (query, slug) => {
  expect((await getSearchResults(query)).teams[0].id).toBe(`baseball-${slug}`);
});

test.each([
  ["perez", ["Al Pérez", "Abe Perezman"]],
  ["PÉREZ, AL", ["Al Pérez"]],
  ["oneil", ["Sean O'Neil-Smith"]],
  ["s smi", ["Sean O'Neil-Smith"]],
])("%j finds the players %j", async (query, expectedNames) => {
  expect((await getSearchResults(query)).players.map(({ name }) => name)).toEqual(expectedNames);
});

test("without a sport, both sports are searched", async () => {
  const { teams } = await server.getJson("/search?q=ole+miss");
  expect(teams.map(({ id }) => id)).toEqual(["baseball-ole-miss", "softball-ole-miss"]);
});

test("a sport excludes the other sport's players", async () => {
  expect((await getSearchResults("perez", "softball")).players).toEqual([]);
});

test.each(["", "%", "zz:* | !'\\", "\u0000"])("%j finds nothing", async (query) => {
  expect(await getSearchResults(query)).toEqual({ teams: [], players: [] });
});
