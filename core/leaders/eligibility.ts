import type { TeamCoverage } from "../schemas/coverage";
import type { SeasonLines } from "../schemas/players";
import { countPlateAppearances } from "../stats/playerRole";
import { getFigure, getPartialGameCount } from "../stats/seasonFigures";
import { isMostlyCovered } from "./coverage";
import { type LeaderCategory, type LeaderStat, parseLeaderStat } from "./leaderStats";

const MIN_GAME_SHARE = 0.75;
const PLATE_APPEARANCES_PER_GAME = 2;
const OUTS_PER_GAME = 3;

export const QUALIFYING_RULES: Record<LeaderCategory, string> = {
  batting:
    "To lead a rate, a batter needs 75% of the team’s games and 2 plate appearances per team game.",
  pitching: "To lead a rate, a pitcher needs 1 inning per team game.",
};

/** Whether a player has played enough for a rate, on a team with enough box scores. */
export function isQualified(
  { batting, pitching }: Pick<SeasonLines, LeaderCategory>,
  category: LeaderCategory,
  coverage: TeamCoverage,
): boolean {
  const { gameCount } = coverage.finals;
  if (!isMostlyCovered(coverage[category].gameCount, gameCount)) return false;
  if (category === "pitching") return (pitching.outs ?? 0) >= OUTS_PER_GAME * gameCount;
  return (
    batting.G >= MIN_GAME_SHARE * gameCount &&
    countPlateAppearances(batting) >= PLATE_APPEARANCES_PER_GAME * gameCount
  );
}

/** A player's figure in `stat`. Null if it is unknown, or a rate that is partial or unqualified. */
export function findPlayerValue(
  lines: Pick<SeasonLines, LeaderCategory>,
  stat: LeaderStat,
  coverage: TeamCoverage,
): number | null {
  const { category, key, isRate } = parseLeaderStat(stat);
  const isComplete = getPartialGameCount(lines[category], key) === undefined;
  const isEligible = !isRate || (isComplete && isQualified(lines, category, coverage));
  return isEligible ? getFigure(lines[category], key) : null;
}

/** A team's figure in `stat`. Null if it is unknown, or a rate that covers too few games. */
export function findTeamValue(
  totals: Pick<SeasonLines, LeaderCategory>,
  stat: LeaderStat,
  coverage: TeamCoverage,
): number | null {
  const { category, key, isRate } = parseLeaderStat(stat);
  const line = totals[category];
  const coveredCount = Math.min(
    coverage[category].gameCount,
    getPartialGameCount(line, key) ?? line.G,
  );
  return !isRate || isMostlyCovered(coveredCount, line.G) ? getFigure(line, key) : null;
}
