import { describe, expect, test } from "vitest";

import { hasSharedFiles } from "../support/sharedFiles";
import { declareSeasonTests, useImportedSeason } from "./importedSeason";

describe.skipIf(!hasSharedFiles)("the real 2025 baseball season", () => {
  const season = useImportedSeason("baseball");

  declareSeasonTests(season, {
    sport: "baseball",
    teamCount: 307,
    gameCount: 8447,
    tieCount: 3,
    worldSeriesGameCount: 14,
    champion: { id: "baseball-lsu", record: { wins: 53, losses: 15, ties: 0 } },
    leader: { teamId: "baseball-coastal-caro", rating: 1873 },
    poll: { pollName: "NCBWA", date: "2025-03-31" },
    player: { name: "Kade Anderson", line: { pitching: { G: 19, IP: "119.0", SO: 180 } } },
  });

  test.each([
    ["batting.HR", "Neville", 26],
    ["batting.AVG", "Redahan", expect.closeTo(0.455, 3)],
    ["pitching.ERA", "Ohman", expect.closeTo(1.34, 2)],
    ["pitching.SO", "Anderson", 180],
  ])("has the NCAA's leader in %s", async (stat, surname, value) => {
    const { leaders } = await season.getJson(`/leaders?sport=baseball&stat=${stat}`);
    expect(leaders).toContainEqual(
      expect.objectContaining({ rank: 1, name: expect.stringContaining(surname), value }),
    );
  });
});
