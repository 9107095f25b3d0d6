import { getStatLabel } from "@chalkline/core/format/statFormat";
import { getTeamSport } from "@chalkline/core/games/sports";
import { hasMissingGames } from "@chalkline/core/leaders/coverage";
import type { TeamCoverage } from "@chalkline/core/schemas/coverage";
import type { SeasonStats } from "@chalkline/core/schemas/players";
import { listHeadlineKeys } from "@chalkline/core/stats/headlineKeys";
import type { StatCategory } from "@chalkline/core/stats/playerRole";
import {
  formatFigure,
  getPartialGameCount,
  isPartialFigure,
} from "@chalkline/core/stats/seasonFigures";

import { PARTIAL_FIGURE_NOTE } from "@/components/stats/Footnote";
import type { Stat } from "@/components/stats/StatFigure";

/** The keys of a full season line. Each inner list is one row of its grid. */
export const SEASON_LINE_KEYS: Record<StatCategory, string[][]> = {
  batting: [
    ["AVG", "OBP", "SLG", "OPS"],
    ["G", "AB", "R", "H"],
    ["2B", "3B", "HR", "RBI"],
    ["BB", "IBB", "HBP", "SO"],
    ["SB", "CS", "SF", "SH"],
  ],
  pitching: [
    ["W-L", "ERA", "WHIP", "SORate"],
    ["G", "GS", "SV", "outs"],
    ["H", "R", "ER", "HR"],
    ["SO", "BB", "HBP", "WP"],
    ["BF", "NP", "BK"],
  ],
  fielding: [
    ["PO", "A", "E", "FPCT"],
    ["G", "DP", "PB", "CSB"],
  ],
};

interface SeasonStat extends Stat {
  isPartial: boolean;
  /** Set if the figure covers only some of the games. */
  gameCount: number | undefined;
}

export function formatSeasonStats(
  stats: SeasonStats,
  category: StatCategory,
  keys: string[],
  isBoxMissing = false,
): SeasonStat[] {
  return keys.map((key) => ({
    label: getStatLabel(key, getTeamSport(stats.teamId)),
    value: formatFigure(stats[category], key, isBoxMissing),
    isPartial: isPartialFigure(stats[category], key),
    gameCount: getPartialGameCount(stats[category], key),
  }));
}

/** The figures on a player's card, starred if the team lacks a box score. */
export function listHeadlineStats(
  stats: SeasonStats | undefined,
  category: StatCategory,
  coverage: TeamCoverage | undefined,
): Stat[] {
  if (!stats?.[category].G) return [];
  const isBoxMissing = coverage && hasMissingGames(coverage, category);
  return formatSeasonStats(
    stats,
    category,
    listHeadlineKeys(stats[category], category),
    isBoxMissing,
  );
}

/** The footnote to the starred figures: "ERA, WHIP: 3 of 20 games." Null if there are none. */
export function describePartialStats(stats: SeasonStat[], totalGameCount: number): string | null {
  if (!stats.some((stat) => stat.isPartial)) return null;
  const partialStats = stats.filter((stat) => stat.gameCount);
  const notes = [...new Set(partialStats.map((stat) => stat.gameCount))].map((gameCount) => {
    const labels = partialStats
      .filter((stat) => stat.gameCount === gameCount)
      .map((stat) => stat.label);
    return `${labels.join(", ")}: ${gameCount} of ${totalGameCount} games.`;
  });
  return [PARTIAL_FIGURE_NOTE, ...notes].join(" ");
}
