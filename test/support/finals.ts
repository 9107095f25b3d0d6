/** A final as the rating and standings rules read it. `score` is home runs, then away runs. */
export function buildFinal(homeId, awayId, [homeRuns, awayRuns], overrides = {}) {
  return {
    date: "2025-03-01",
    startTime: null,
    gameNumber: 1,
    neutral: false,
    dayOrder: 1,
    conferenceGame: false,
    homeId,
    awayId,
    homeRuns,
    awayRuns,
    ...overrides,
  };
}
