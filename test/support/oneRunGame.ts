import { range } from "es-toolkit";

import { buildPlays } from "./recaps";

const LINEUPS = {
  away: ["Abel", "Bart", "Cole", "Dunn", "Egan", "Ford", "Gray", "Hale", "Irby"],
  home: ["Judd", "Kemp", "Lane", "Moss", "Nash", "Orr", "Pike", "Quin", "Rudd"],
};
const PITCHERS = { away: "Sims", home: "Tate" };

/** The players of `buildOneRunPlays`, whose given names are all "Jo". */
export const ONE_RUN_ROSTER = ["away", "home"].flatMap((side) =>
  [...LINEUPS[side], PITCHERS[side]].map((surname) => ({ side, name: `Jo ${surname}` })),
);

/** The home side's Judd doubles and Kemp drives her in, in the first. Everyone else strikes out. */
export function buildOneRunPlays(halfInningCount = 13) {
  const batterCounts = { away: 0, home: 0 };
  const rows = range(halfInningCount).flatMap((index) => {
    const [side, half] = index % 2 === 0 ? ["away", "top"] : ["home", "bottom"];
    const hits = index === 1 ? ["doubled to left field.", "singled, RBI; Judd scored."] : [];
    return [...hits, ...Array(3).fill("struck out swinging.")].map((text) => [
      Math.floor(index / 2) + 1,
      half,
      `${LINEUPS[side][batterCounts[side]++ % 9]} ${text}`,
    ]);
  });
  return buildPlays(rows).map((play) => ({
    ...play,
    pitcher: PITCHERS[play.half === "top" ? "home" : "away"],
  }));
}

/** The fields of a seven-inning softball final, 1-0, with plays and no box score. */
export function buildOneRunFinal(overrides = {}) {
  return {
    sport: "softball",
    status: "final",
    inning: 7,
    homeRuns: 1,
    awayRuns: 0,
    roster: ONE_RUN_ROSTER,
    plays: buildOneRunPlays(),
    ...overrides,
  };
}
