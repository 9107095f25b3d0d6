import { sumBy } from "es-toolkit";

import type { Side } from "@chalkline/core/schemas/games";

import { OPPOSING_SIDES, type RecapInput } from "../recapInput";
import { listBatters, listPitchers, type RecapLine, type Score } from "../standouts";

const LINEUP_SIZE = 9;
const MIN_GAME_OUTS = 15;
const PLATE_APPEARANCE_STATS = ["AB", "BB", "HBP", "SF", "SH"] as const;

function sumStat(lines: RecapLine[], name: keyof RecapLine["stats"]): number {
  return sumBy(lines, ({ stats }) => stats[name] ?? 0);
}

/** Makes unknown each statistic of `line` that the final score or its own at-bats rule out. */
export function dropImpossibleStats(line: RecapLine, score: Score): RecapLine {
  const stats = { ...line.stats };
  const maxRuns = score[line.type === "bat" ? line.side : OPPOSING_SIDES[line.side]];
  for (const name of ["R", "ER", "RBI", "HR"] as const) {
    if ((stats[name] ?? 0) > maxRuns) stats[name] = undefined;
  }
  if (maxRuns === 0) stats.R = 0;
  if ((stats.H ?? 0) > (stats.AB ?? 0)) stats.AB = undefined;
  return { ...line, stats };
}

/** The number of innings played, or `null` if it is unknown or the plays or outs go past it. */
export function findInningCount({ inning, plays, lines }: RecapInput): number | null {
  const minInningCount = Math.max(
    plays.at(-1)?.inning ?? 0,
    sumStat(listPitchers(lines, "home"), "outs") / 3,
    sumStat(listPitchers(lines, "away"), "outs") / 3,
  );
  return inning !== null && inning >= minInningCount ? inning : null;
}

/**
 * Whether the listed pitchers of `side` account for three outs in every inning or, in a game of
 * unknown length, for whole innings and every batter of a full opposing lineup.
 */
export function hasCompletePitching(input: RecapInput, side: Side): boolean {
  const pitchers = listPitchers(input.lines, side);
  const outs = sumStat(pitchers, "outs");
  if (outs === (input.inning ?? input.scheduledInnings) * 3) return true;
  if (input.inning !== null || outs < MIN_GAME_OUTS || outs % 3 !== 0) return false;

  const batters = listBatters(input.lines, OPPOSING_SIDES[side]);
  const plateAppearanceCount = sumBy(PLATE_APPEARANCE_STATS, (name) => sumStat(batters, name));
  return batters.length >= LINEUP_SIZE && sumStat(pitchers, "BF") === plateAppearanceCount;
}

/** The hits of `side`, or `null` if no complete source gives them or another source has more. */
export function findTeamHits(input: RecapInput, side: Side): number | null {
  const batters = listBatters(input.lines, side);
  const pitchers = listPitchers(input.lines, OPPOSING_SIDES[side]);
  const batterHits = sumStat(batters, "H");
  const pitcherHits = sumStat(pitchers, "H");
  const isBoxComplete =
    pitchers.length > 0 &&
    pitchers.every(({ stats }) => stats.H !== undefined) &&
    (hasCompletePitching(input, OPPOSING_SIDES[side]) ||
      (batters.filter(({ stats }) => stats.AB).length >= LINEUP_SIZE &&
        batterHits === pitcherHits));

  const hits = input.lineScore?.[side].hits ?? (isBoxComplete ? pitcherHits : null);
  return hits !== null && hits >= Math.max(batterHits, pitcherHits) ? hits : null;
}
