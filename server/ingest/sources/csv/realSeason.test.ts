import { sumBy } from "es-toolkit";
import { afterAll, beforeAll, describe, expect, test } from "vitest";

import { REAL_SEASON_TIMEOUT_MS, startRealSeasonServer } from "../../../../test/support/realSeason";
import { getPlayerByName } from "../../../../test/support/results";
import { hasSharedFiles } from "../../../../test/support/sharedFiles";

const SEASONS = [
  {
    sport: "baseball",
    teamCount: 307,
    gameCount: 8447,
    tieCount: 3,
    champion: { id: "baseball-lsu", record: { wins: 53, losses: 15, ties: 0 } },
    leader: { teamId: "baseball-coastal-caro", rating: 1873 },
    poll: { pollName: "NCBWA", date: "2025-03-31" },
    player: { name: "Kade Anderson", line: { pitching: { G: 19, IP: "119.0", SO: 180 } } },
  },
  {
    sport: "softball",
    teamCount: 309,
    gameCount: 8098,
    tieCount: 7,
    champion: { id: "softball-texas", record: { wins: 56, losses: 12, ties: 0 } },
    leader: { teamId: "softball-texas", rating: 1932 },
    poll: { pollName: "NFCA", date: "2025-06-10" },
    player: { name: "Reese Atwood", line: { batting: { HR: 21, RBI: 89 } } },
  },
];

describe.skipIf(!hasSharedFiles).each(SEASONS)("the real 2025 $sport season", (expected) => {
  const { sport } = expected;
  let server;

  beforeAll(async () => {
    server = await startRealSeasonServer(sport);
  }, REAL_SEASON_TIMEOUT_MS);
  afterAll(() => server.stop());

  test("keeps every game apart, doubleheaders with equal scores included", async () => {
    const games = await server.context.database.selectFrom("games").select("id").execute();
    expect(games).toHaveLength(expected.gameCount);
  });

  test("gives the champion its record", async () => {
    expect((await server.getJson(`/teams/${expected.champion.id}`)).team).toMatchObject(
      expected.champion,
    );
  });

  test("has standings for every team, with the season's ties", async () => {
    const { standings } = await server.getJson(`/standings?sport=${sport}`);
    expect(standings).toHaveLength(expected.teamCount);
    expect(sumBy(standings, ({ ties }) => ties)).toBe(2 * expected.tieCount);
  });

  test("has the expected leader of the power index", async () => {
    const { rankings } = await server.getJson(`/rankings?sport=${sport}&system=power`);
    expect(rankings[0].teamId).toBe(expected.leader.teamId);
    expect(Math.abs(rankings[0].rating - expected.leader.rating)).toBeLessThan(5);
  });

  test("serves the last poll", async () => {
    expect(await server.getJson(`/rankings?sport=${sport}&system=poll`)).toMatchObject(
      expected.poll,
    );
  });

  test("sums a player's game lines", async () => {
    expect((await getPlayerByName(server, expected.player.name)).seasons).toMatchObject([
      expected.player.line,
    ]);
  });
});
