/** A line of `GET /games/:id`'s box score. `fields` gives at least its type, side, name and stats. */
export function buildBoxLine(fields) {
  return {
    gameId: "game-1",
    playerId: "1",
    number: null,
    position: null,
    starter: null,
    verified: false,
    ...fields,
  };
}

/** A play of `GET /games/:id`, in the top of the 1st, with no parsed state. */
export function buildPlay(overrides = {}) {
  return {
    id: "1",
    gameId: "game-1",
    seq: 1,
    inning: 1,
    half: "top",
    text: "Pérez walked.",
    homeRuns: null,
    awayRuns: null,
    outsBefore: null,
    basesBefore: null,
    batterId: null,
    pitcherId: null,
    result: null,
    ...overrides,
  };
}
