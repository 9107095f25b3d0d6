import { range, sumBy } from "es-toolkit";

import type { PlayUpdate } from "@chalkline/core/schemas/plays";
import type { LineScore, Side } from "@chalkline/core/schemas/games";

import type { Score } from "./gameState";

type Innings = LineScore[Side]["innings"];

function sumRuns(innings: Innings): number {
  return sumBy(innings, (runs) => runs ?? 0);
}

function rebuildInnings(plays: PlayUpdate[], side: Side): Innings {
  const getRunsAfter = (inning: number) =>
    plays.findLast((play) => play.inning <= inning)?.[`${side}Runs`] ?? 0;
  const inningCount = plays.at(-1)?.inning ?? 0;
  return range(1, inningCount + 1).map((inning) => getRunsAfter(inning) - getRunsAfter(inning - 1));
}

function matchesRuns(innings: Innings, totalRuns: number): boolean {
  const hasNegativeInning = innings.some((runs) => runs !== null && runs < 0);
  return innings.length > 0 && !hasNegativeInning && sumRuns(innings) === totalRuns;
}

/** Returns `reported` if it adds up to `score`, else the innings of `plays` if they do, else null. */
export function reconcileLineScore(
  reported: LineScore,
  plays: PlayUpdate[],
  score: Score,
): LineScore | null {
  const rebuilt = {
    home: { ...reported.home, innings: rebuildInnings(plays, "home") },
    away: { ...reported.away, innings: rebuildInnings(plays, "away") },
  };
  const matchesScore = ({ home, away }: LineScore) =>
    matchesRuns(home.innings, score.home) && matchesRuns(away.innings, score.away);
  return [reported, rebuilt].find(matchesScore) ?? null;
}

/** The source often writes 0 for a bottom half that the home side did not bat. */
export function clearLastBottomHalf({ home, away }: LineScore): LineScore {
  if (home.innings.at(-1) !== 0) return { home, away };
  return { home: { ...home, innings: home.innings.with(-1, null) }, away };
}
