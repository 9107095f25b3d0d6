import { readFileSync } from "node:fs";

import { beforeAll, describe, expect, test } from "vitest";

import { describeFinish } from "@chalkline/core/tournaments/describeFinish";
import { listSites } from "@chalkline/core/tournaments/progress";

import { importContents } from "../../../test/support/imports";
import { getSharedPath, hasSharedFiles } from "../../../test/support/sharedFiles";
import { startTestServer } from "../../../test/support/testServer";
import { buildPublishedGamesFile } from "../../../test/support/tournaments";
import { readSharedCsv } from "../../../test/support/unlabelledSeasons";

const IMPORT_TIMEOUT_MS = 300_000;
const QUERY = "sport=baseball&season=2025";

describe.skipIf(!hasSharedFiles)("the imported 2025 baseball tournament, with no admin", () => {
  let server;
  let tournament;
  beforeAll(async () => {
    server = await startTestServer();
    await importContents(server, { "games.csv": buildPublishedGamesFile() });
    tournament = await server.getJson(`/tournament?${QUERY}`);
    return server.stop;
  }, IMPORT_TIMEOUT_MS);

  test("names the 16 regionals after their cities", () => {
    const names = readSharedCsv("published/baseball-2025-field.csv").map(
      (row) => `${row.regional} Regional`,
    );
    expect(tournament.regionals.map(({ name }) => name)).toEqual([...new Set(names)].sort());
  });

  test("stores each of the 136 games' node on the game", () => {
    const nodes = listSites(tournament).flatMap((site) => site.nodes);
    expect(nodes.filter(({ id, game }) => game?.bracketNodeId === id)).toHaveLength(136);
  });

  test("has LSU as the World Series bracket's champion", async () => {
    expect((await server.getJson(`/bracket?${QUERY}`)).championId).toBe("baseball-lsu");
  });

  test("has a summary with its dates", async () => {
    expect(await server.getJson(`/tournament/summary?${QUERY}`)).toMatchObject({
      stage: "world_series",
      firstDate: "2025-05-30",
      lastDate: "2025-06-22",
    });
  });

  test("lists a conference's tournament with its champion", async () => {
    const { team } = await server.getJson("/teams/baseball-lsu");
    const { name, games, championId } = await server.getJson(
      `/conference-tournament?${QUERY}&conferenceId=${team.conferenceId}`,
    );
    expect([name, games.length, championId]).toEqual(["SEC Tournament", 15, "baseball-vanderbilt"]);
  });

  test.each([
    ["lsu", "National champions"],
    ["coastal-caro", "National runners-up"],
    ["arkansas", "Season ended in the Men’s College World Series"],
    ["duke", "Season ended in the Durham Super Regional"],
    ["georgia", "Season ended in the Athens Regional"],
    ["missouri", "Season ended in the SEC Tournament"],
    ["purdue", "Missed the NCAA Tournament"],
  ])("ends the season of %s as: %s", async (slug, expectedText) => {
    const postseason = await server.getJson(`/teams/baseball-${slug}/postseason`);
    expect(describeFinish(postseason, "baseball")).toBe(expectedText);
  });

  test("takes its seeds from an imported field", async () => {
    const field = readFileSync(getSharedPath("published/baseball-2025-field.csv"), "utf8");
    await importContents(server, { "field.csv": field });
    expect((await server.getJson(`/tournament?${QUERY}`)).regionals[0]).toMatchObject({
      name: "Nashville Regional",
      nationalSeed: 1,
      seeds: [1, 2, 3, 4],
      winnerId: "baseball-louisville",
    });
  });
});
