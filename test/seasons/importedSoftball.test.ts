import { describe, expect, test } from "vitest";

import { hasSharedFiles } from "../support/sharedFiles";
import { declareSeasonTests, useImportedSeason } from "./importedSeason";

describe.skipIf(!hasSharedFiles)("the real 2025 softball season", () => {
  const season = useImportedSeason("softball");
  const getLeaders = (stat) => season.getJson(`/leaders?sport=softball&stat=${stat}`);

  declareSeasonTests(season, {
    sport: "softball",
    teamCount: 309,
    gameCount: 8098,
    tieCount: 7,
    worldSeriesGameCount: 15,
    champion: { id: "softball-texas", record: { wins: 56, losses: 12, ties: 0 } },
    leader: { teamId: "softball-texas", rating: 1932 },
    poll: { pollName: "NFCA", date: "2025-06-10" },
    player: { name: "Reese Atwood", line: { batting: { HR: 21, RBI: 89 } } },
  });

  test.each(["ERA", "WHIP", "SORate"])(
    "has no leader in %s, as its pitching lines stop in April",
    async (key) => {
      expect(await getLeaders(`pitching.${key}`)).toMatchObject({
        leaders: [],
        coverage: { pitching: { stopDate: "2025-04-27" } },
      });
    },
  );

  test("still ranks batters in rates", async () => {
    expect((await getLeaders("batting.AVG")).leaders).toHaveLength(100);
  });
});
