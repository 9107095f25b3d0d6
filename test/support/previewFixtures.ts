import { buildGame } from "./apiFixtures";
import { buildStanding } from "./seasonFixtures";

export function buildPreviewSide(slug, overrides = {}) {
  return {
    standing: buildStanding(slug),
    rating: 1500,
    runsPerGame: null,
    recentGames: [],
    leaders: [],
    ...overrides,
  };
}

/** `GET /games/:id/preview` for LSU at Texas, which has beaten LSU once. */
export function buildGamePreview(overrides = {}) {
  const meetings = [buildGame({ id: "game-0", status: "final" })];
  return {
    home: buildPreviewSide("texas", {
      standing: buildStanding("texas", { wins: 8, losses: 4 }),
      recentGames: meetings,
      leaders: [
        { stat: "batting.AVG", playerId: "7", name: "Sam Doe", value: 0.4, partialGameCount: null },
        { stat: "pitching.SO", playerId: "8", name: "Al Roe", value: 9, partialGameCount: 2 },
      ],
    }),
    away: buildPreviewSide("lsu", { recentGames: meetings }),
    homeWinProbability: 0.536,
    series: null,
    meetings,
    ...overrides,
  };
}
