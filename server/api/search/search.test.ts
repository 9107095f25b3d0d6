import { beforeAll, expect, test } from "vitest";

import { importContents } from "../../../test/support/imports";
import { startTestServer } from "../../../test/support/testServer";

let server;
beforeAll(async () => {
  server = await startTestServer();
  await importContents(server, {
    "rosters.csv": [
      "team,name",
      "lsu,Abe Perezman",
      "lsu,Al Pérez",
      "rice,Sean O'Neil-Smith",
      "texas-tech,A.J. Sato",
      "texas,Ike Sato",
      "rice,Kit Sato",
      ...Array.from({ length: 31 }, (_, index) => `yale,Lund ${index}`),
    ].join("\n"),
  });
  return server.stop;
});

function getSearchResults(query, sport = "baseball") {
  return server.getJson(`/search?q=${encodeURIComponent(query)}&sport=${sport}`);
}

test("a team is found by its nickname", async () => {
  expect((await getSearchResults("Vols")).teams[0].id).toBe("baseball-tennessee");
});

test.each([
  ["state", { hasMoreTeams: true, hasMorePlayers: false }],
  ["lund", { hasMoreTeams: false, hasMorePlayers: true }],
])("%j says which list was cut", async (query, expected) => {
  expect(await getSearchResults(query)).toMatchObject(expected);
});

test.each([
  ["perez", ["Al Pérez", "Abe Perezman"]],
  ["PÉREZ, AL", ["Al Pérez"]],
  ["Sato Texas", ["Ike Sato", "A.J. Sato"]],
  ["texas tech sato", ["A.J. Sato"]],
  ["kit sato owls", ["Kit Sato"]],
  ["aj sato", ["A.J. Sato"]],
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
  expect(await getSearchResults(query)).toMatchObject({ teams: [], players: [] });
});
