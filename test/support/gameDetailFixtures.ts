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
export function buildPlay({ text = "Pérez walked.", ...overrides } = {}) {
  return {
    id: "1",
    gameId: "game-1",
    seq: 1,
    inning: 1,
    half: "top",
    text,
    homeRuns: null,
    awayRuns: null,
    outsBefore: null,
    basesBefore: null,
    batterId: null,
    pitcherId: null,
    result: null,
    homeWinProbability: null,
    kind: "plate_appearance",
    description: [{ text }],
    badge: null,
    pitchSequence: null,
    runsScored: 0,
    outsAfter: null,
    basesAfter: null,
    ...overrides,
  };
}

/** The `live` field of `GET /games/:id`, in which nobody is known unless `overrides` says so. */
export function buildLiveGame(overrides = {}) {
  return {
    homeWinProbability: null,
    isInningBreak: false,
    runners: [null, null, null],
    batter: null,
    pitcher: null,
    dueUp: [],
    pitchSequence: null,
    ...overrides,
  };
}
