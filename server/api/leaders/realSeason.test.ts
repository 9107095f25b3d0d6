import { afterAll, beforeAll, describe, expect, test } from "vitest";

import { REAL_SEASON_TIMEOUT_MS, startRealSeasonServer } from "../../../test/support/realSeason";
import { hasSharedFiles } from "../../../test/support/sharedFiles";

/** Returns a function that resolves to the leaders of `sport` in a stat. */
function useRealLeaders(sport) {
  let server;
  beforeAll(async () => {
    server = await startRealSeasonServer(sport);
  }, REAL_SEASON_TIMEOUT_MS);
  afterAll(() => server.stop());
  return (stat) => server.getJson(`/leaders?sport=${sport}&stat=${stat}`);
}

describe.skipIf(!hasSharedFiles)("the real 2025 baseball leaders", () => {
  const getLeaders = useRealLeaders("baseball");

  test.each([
    ["batting.HR", "Neville", 26],
    ["batting.AVG", "Redahan", expect.closeTo(0.455, 3)],
    ["pitching.ERA", "Ohman", expect.closeTo(1.34, 2)],
    ["pitching.SO", "Anderson", 180],
  ])("agree with the NCAA's in %s", async (stat, surname, value) => {
    expect((await getLeaders(stat)).leaders).toContainEqual(
      expect.objectContaining({ rank: 1, name: expect.stringContaining(surname), value }),
    );
  });
});

describe.skipIf(!hasSharedFiles)("the real 2025 softball leaders", () => {
  const getLeaders = useRealLeaders("softball");

  test.each(["ERA", "WHIP", "SORate"])(
    "have no one in %s, as pitching stops in April",
    async (key) => {
      expect(await getLeaders(`pitching.${key}`)).toMatchObject({
        leaders: [],
        coverage: { pitching: { stopDate: "2025-04-27" } },
      });
    },
  );

  test("still rank batters in rates", async () => {
    expect((await getLeaders("batting.AVG")).leaders).toHaveLength(100);
  });
});
