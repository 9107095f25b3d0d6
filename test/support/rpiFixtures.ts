import { CURRENT_SEASON } from "./seasonFixtures";

export const RPI_DATES = {
  season: CURRENT_SEASON,
  throughDate: "2025-04-20",
  officialDate: "2025-04-13",
};

/** A row of `GET /rpi`. */
export function buildRpiTeam(slug, overrides = {}) {
  return {
    teamId: `baseball-${slug}`,
    rank: 4,
    rpi: 0.61234,
    prevRank: 6,
    record: { wins: 10, losses: 2, ties: 0 },
    scheduleRank: 12,
    quadrantRecords: [
      [3, 2, 0],
      [2, 0, 0],
      [1, 0, 0],
      [4, 0, 0],
    ],
    officialRank: 5,
    ...overrides,
  };
}

/** `GET /teams/baseball-lsu/resume` */
export function buildResume(overrides = {}) {
  return { ...RPI_DATES, rating: buildRpiTeam("lsu"), games: [], projection: null, ...overrides };
}
