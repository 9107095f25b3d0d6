import { beforeAll, expect, test } from "vitest";

import { importContents } from "../../../test/support/imports";
import { UNPLAYED } from "../../../test/support/reportedGames";
import { postFinals } from "../../../test/support/results";
import { startTestServer } from "../../../test/support/testServer";

let server;
beforeAll(async () => {
  server = await startTestServer();
  await postFinals(
    server,
    { date: "2025-03-01" },
    { date: "2025-10-04" },
    { ...UNPLAYED, date: "2026-02-13" },
  );
  await importContents(
    server,
    { "polls.csv": "poll,date,rank,team\nMedia,2026-01-12,1,lsu" },
    { season: 2026 },
  );
  return server.stop;
});

test.each([
  "/standings?sport=baseball",
  "/rankings?sport=baseball&system=power",
  "/teams?sport=baseball",
  "/teams/baseball-texas",
])("%s passes over a season with only an exhibition and a scheduled game", async (path) => {
  expect((await server.getJson(path)).season).toBe(2025);
});

test("the season without a result can be picked", async () => {
  expect((await server.getJson("/teams?sport=baseball")).seasons).toEqual([2026, 2025]);
});

test("its preseason poll is the latest poll", async () => {
  expect((await server.getJson("/rankings?sport=baseball&system=poll")).date).toBe("2026-01-12");
});
