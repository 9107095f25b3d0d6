import { beforeAll, describe, expect, test } from "vitest";

import { listTournamentGames } from "@chalkline/core/tournaments/progress";

import { RELAY_SEASON_TIMEOUT_MS, startRelaySeasonServer } from "../../../test/support/relaySeason";
import { hasSharedFiles } from "../../../test/support/sharedFiles";

describe.skipIf(!hasSharedFiles)("a real tournament from the national feed, with no admin", () => {
  let tournament;
  beforeAll(async () => {
    const server = await startRelaySeasonServer();
    tournament = await server.getJson("/tournament?sport=softball&season=2026");
    return server.stop;
  }, RELAY_SEASON_TIMEOUT_MS);

  test("has 16 regional winners", () => {
    expect(tournament.regionals.filter(({ winnerId }) => winnerId)).toHaveLength(16);
  });

  test("has Texas as its champion", () => {
    expect(tournament.worldSeries.winnerId).toBe("softball-texas");
  });

  test("has its 133 games, without the five doubled rows", () => {
    expect(listTournamentGames(tournament)).toHaveLength(133);
  });
});
