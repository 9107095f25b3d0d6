import type { Half } from "../schemas/games";
import type { Play } from "../schemas/plays";
import { comparePlays } from "./halfInnings";

export interface ScoredPlay extends Play {
  /** How many runs the batting side's score rose by; 0 if it did not, or if that is unknown. */
  runsScored: number;
}

export interface HalfInning {
  inning: number;
  half: Half;
  plays: ScoredPlay[];
}

function countRunsScored(plays: readonly Play[]): ScoredPlay[] {
  // If the list starts after the first inning, the score before its first play is unknown.
  const initialRuns = plays[0]?.inning === 1 ? 0 : null;
  let awayRuns: number | null = initialRuns;
  let homeRuns: number | null = initialRuns;
  return plays.map((play) => {
    const [before, after] =
      play.half === "top" ? [awayRuns, play.awayRuns] : [homeRuns, play.homeRuns];
    awayRuns = play.awayRuns ?? awayRuns;
    homeRuns = play.homeRuns ?? homeRuns;
    return {
      ...play,
      runsScored: before === null || after === null ? 0 : Math.max(0, after - before),
    };
  });
}

/** Groups `plays` by half inning. Both the groups and the plays in them are newest first. */
export function groupPlays(plays: readonly Play[], { isScoringOnly = false } = {}): HalfInning[] {
  const halfInnings: HalfInning[] = [];
  for (const play of countRunsScored([...plays].sort(comparePlays)).reverse()) {
    if (isScoringOnly && play.runsScored === 0) continue;
    const current = halfInnings.at(-1);
    if (current?.inning === play.inning && current.half === play.half) current.plays.push(play);
    else halfInnings.push({ inning: play.inning, half: play.half, plays: [play] });
  }
  return halfInnings;
}
