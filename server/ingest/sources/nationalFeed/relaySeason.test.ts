import { keyBy, meanBy } from "es-toolkit";
import { beforeAll, describe, expect, test } from "vitest";

import {
  readRelayJson,
  RELAY_SEASON_TIMEOUT_MS,
  startRelaySeasonServer,
} from "../../../../test/support/relaySeason";
import { hasSharedFiles } from "../../../../test/support/sharedFiles";

function parseRecord(text) {
  const [wins, losses] = text.split("-").map(Number);
  return { wins, losses };
}

describe.skipIf(!hasSharedFiles)("a real season from the national feed, with no admin", () => {
  let server;
  let teams;
  let officialRowsByName;
  beforeAll(async () => {
    server = await startRelaySeasonServer();
    const directory = await server.getJson("/teams?sport=softball&season=2026");
    teams = directory.teams.filter((team) => team.divisionOne);
    officialRowsByName = keyBy(readRelayJson("softball-rpi.json").data, (row) => row.School);
    return server.stop;
  }, RELAY_SEASON_TIMEOUT_MS);

  test("has the NCAA's 308 teams", () => {
    expect(teams.map((team) => team.name).sort()).toEqual(Object.keys(officialRowsByName).sort());
  });

  test("gives every team its official record", () => {
    for (const { name, record } of teams) {
      const divisionOne = parseRecord(officialRowsByName[name].Record);
      const others = parseRecord(officialRowsByName[name]["Non-Div I"]);
      expect(record, name).toMatchObject({
        wins: divisionOne.wins + others.wins,
        losses: divisionOne.losses + others.losses,
      });
    }
  });

  test("leaves the conference tournament out of a conference record", async () => {
    const { standings } = await server.getJson("/standings?sport=softball&season=2026");
    expect(standings.find((row) => row.teamId === "softball-kansas")).toMatchObject({
      wins: 36,
      losses: 21,
      confWins: 14,
      confLosses: 10,
    });
  });

  test("makes one page for each player of a team", async () => {
    const { roster } = await server.getJson("/teams/softball-kansas?season=2026");
    expect(roster.length).toBeOneOf([25, 26]);
  });

  test("finds each team's number of neutral games within 2 on average", async () => {
    const games = await server.context.database
      .selectFrom("games")
      .select(["homeId", "awayId"])
      .where((builder) => builder.and({ neutral: true, status: "final" }))
      .execute();
    const meanError = meanBy(teams, ({ id, name }) => {
      const { wins, losses } = parseRecord(officialRowsByName[name].Neutral);
      const gameCount = games.filter((game) => game.homeId === id || game.awayId === id).length;
      return Math.abs(gameCount - wins - losses);
    });
    expect(meanError).toBeLessThanOrEqual(2);
  });
});
