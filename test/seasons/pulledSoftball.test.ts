import { keyBy, meanBy } from "es-toolkit";
import { beforeAll, describe, expect, test } from "vitest";

import { listTournamentGames } from "@chalkline/core/tournaments/progress";

import { runPullCommand } from "../support/adminCommand";
import { readRelayJson, startRelaySource } from "../support/relaySeason";
import { hasSharedFiles } from "../support/sharedFiles";
import { useSeasonServer } from "./seasonServer";

async function pullRelaySeason(databaseUrl) {
  const source = await startRelaySource();
  const { exitCode, stderr } = await runPullCommand(databaseUrl, source);
  await source.stop();
  if (exitCode !== 0) throw new Error(`The pull command failed:\n${stderr}`);
}

function parseRecord(text) {
  const [wins, losses] = text.split("-").map(Number);
  return { wins, losses };
}

describe.skipIf(!hasSharedFiles)("a real season from the national feed, with no admin", () => {
  const season = useSeasonServer(pullRelaySeason);
  const getTournament = () => season.getJson("/tournament?sport=softball&season=2026");
  let teams;
  let officialRowsByName;
  beforeAll(async () => {
    const directory = await season.getJson("/teams?sport=softball&season=2026");
    teams = directory.teams.filter((team) => team.divisionOne);
    officialRowsByName = keyBy(readRelayJson("softball-rpi.json").data, (row) => row.School);
  });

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
    const { standings } = await season.getJson("/standings?sport=softball&season=2026");
    expect(standings.find((row) => row.teamId === "softball-kansas")).toMatchObject({
      wins: 36,
      losses: 21,
      confWins: 14,
      confLosses: 10,
    });
  });

  test("makes one page for each player of a team", async () => {
    const { roster } = await season.getJson("/teams/softball-kansas?season=2026");
    expect(roster.length).toBeOneOf([25, 26]);
  });

  test("finds each team's number of neutral games within 2 on average", async () => {
    const games = await season.database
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

  test("has 16 regional winners", async () => {
    const { regionals } = await getTournament();
    expect(regionals.filter(({ winnerId }) => winnerId)).toHaveLength(16);
  });

  test("has Texas as its champion", async () => {
    expect((await getTournament()).worldSeries.winnerId).toBe("softball-texas");
  });

  test("has the tournament's 133 games, without the five doubled rows", async () => {
    expect(listTournamentGames(await getTournament())).toHaveLength(133);
  });
});
