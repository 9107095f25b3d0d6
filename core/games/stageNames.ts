import type { Stage } from "../schemas/games";

/** The first match wins. */
const STAGE_PATTERNS: [Stage, RegExp][] = [
  ["super_regional", /super/i],
  ["regional", /regional/i],
  ["world_series", /world.?series|\b[mw]?cws\b/i],
  ["conference_tournament", /conf.*(tourn|champ)/i],
  ["exhibition", /exhib|scrimmage/i],
  ["regular", /^regular/i],
];

/** Reads a source's name of a round, such as "Super Regionals". Returns undefined if it is unclear. */
export function parseStageName(name: string): Stage | undefined {
  return STAGE_PATTERNS.find(([, pattern]) => pattern.test(name))?.[0];
}
