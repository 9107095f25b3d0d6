import { sumBy } from "es-toolkit";
import { expect, test } from "vitest";

import { importFiles } from "../../server/ingest/sources/csv/importFiles";
import { openDataContext } from "../../server/openDataContext";
import { systemClock } from "../../server/platform/clock";
import { createLogger } from "../../server/platform/logger";
import { getPlayerByName } from "../support/results";
import { getSharedPath } from "../support/sharedFiles";
import { useSeasonServer } from "./seasonServer";

/** Serves the real 2025 season of `sport`. The suite fails if the import reports a problem. */
export function useImportedSeason(sport) {
  return useSeasonServer(async (databaseUrl) => {
    const logger = createLogger("error");
    const { context, close } = await openDataContext(databaseUrl, systemClock, logger);
    await importFiles(context, {
      sport,
      season: 2025,
      paths: [getSharedPath("season-2025", sport)],
      onProblem({ path, line, cause }) {
        throw new Error(`${path}, line ${line}: ${cause}`);
      },
    }).finally(close);
  });
}

/** Declares the tests that both sports share. `season` is a result of `useImportedSeason`. */
export function declareSeasonTests(season, expected) {
  const { sport } = expected;

  test("keeps every game apart, doubleheaders with equal scores included", async () => {
    const games = await season.database.selectFrom("games").select("id").execute();
    expect(games).toHaveLength(expected.gameCount);
  });

  test("gives the champion its record", async () => {
    const { team } = await season.getJson(`/teams/${expected.champion.id}`);
    expect(team).toMatchObject(expected.champion);
  });

  test("follows the World Series openers to the champion", async () => {
    const { nodes, championId } = await season.getJson(`/bracket?sport=${sport}`);
    expect(nodes.filter((node) => node.gameId)).toHaveLength(expected.worldSeriesGameCount);
    expect(championId).toBe(expected.champion.id);
  });

  test("has standings for every team, with the season's ties", async () => {
    const { standings } = await season.getJson(`/standings?sport=${sport}`);
    expect(standings).toHaveLength(expected.teamCount);
    expect(sumBy(standings, ({ ties }) => ties)).toBe(2 * expected.tieCount);
  });

  test("has the expected leader of the power index", async () => {
    const { rankings } = await season.getJson(`/rankings?sport=${sport}&system=power`);
    expect(rankings[0].teamId).toBe(expected.leader.teamId);
    expect(Math.abs(rankings[0].rating - expected.leader.rating)).toBeLessThan(5);
  });

  test("serves the last poll", async () => {
    const poll = await season.getJson(`/rankings?sport=${sport}&system=poll`);
    expect(poll).toMatchObject(expected.poll);
  });

  test("sums a player's game lines", async () => {
    const { seasons } = await getPlayerByName(season, expected.player.name);
    expect(seasons).toMatchObject([expected.player.line]);
  });
}
