import { buildScorebook } from "@chalkline/core/plays/buildScorebook";

export const THREE_OUTS = ["Xa struck out.", "Xb struck out.", "Xc struck out."];

export function listScorelessHalfInnings(count) {
  return Array.from({ length: count }, () => THREE_OUTS);
}

/** `halfInnings` starts with the top of the first. A play is its text, or its fields. */
export function buildPlays(halfInnings) {
  return halfInnings
    .flatMap((plays, index) =>
      plays.map((play) => ({
        inning: Math.floor(index / 2) + 1,
        half: index % 2 === 0 ? "top" : "bottom",
        ...(typeof play === "string" ? { text: play } : play),
      })),
    )
    .map((play, index) => ({ ...play, seq: index + 1 }));
}

/** The player's id is `name`. */
export function buildLine(side, type, name, stats = {}, overrides = {}) {
  return { side, type, name, playerId: name, stats, ...overrides };
}

export function buildTestScorebook(halfInnings, overrides = {}) {
  const plays = buildPlays(halfInnings);
  return buildScorebook({ sport: "baseball", status: "live", box: [], plays, ...overrides });
}

/** Returns the event of the last of `plays`, which are all in the top of the first. */
export function readLastEvent(plays, overrides = {}) {
  return buildTestScorebook([plays], overrides).events.at(-1);
}

export function listNames(players) {
  return players.map((player) => player?.name ?? null);
}
