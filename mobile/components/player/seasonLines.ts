import type { StatCategory } from "@chalkline/core/stats/playerRole";
import type { SeasonStats } from "@chalkline/core/schemas/players";
import { formatStat } from "@chalkline/core/format/statFormat";

import type { Stat } from "@/components/stats/StatFigure";

// Each inner list is one row of the grid.
const BATTING_ROWS = [
  ["AVG", "OBP", "SLG", "OPS"],
  ["G", "AB", "R", "H"],
  ["2B", "3B", "HR", "RBI"],
  ["BB", "IBB", "HBP", "SO"],
  ["SB", "CS", "SF", "SH"],
] as const;

const PITCHING_ROWS = [
  ["W-L", "SV", "ERA", "WHIP"],
  ["G", "GS", "IP", "BF"],
  ["H", "R", "ER", "HR"],
  ["SO", "BB", "HBP", "WP"],
] as const;

const FIELDING_ROWS = [
  ["PO", "A", "E", "FPCT"],
  ["G", "DP", "PB", "CSB"],
] as const;

const HEADLINE_LABELS: Record<StatCategory, string[]> = {
  batting: ["AVG", "HR", "RBI", "OPS"],
  pitching: ["ERA", "IP", "SO", "WHIP"],
  fielding: ["PO", "A", "E", "FPCT"],
};

function formatRows<Key extends string>(
  rows: readonly (readonly Key[])[],
  line: Record<NoInfer<Key>, number | string | null>,
): Stat[][] {
  return rows.map((keys) => keys.map((key) => ({ label: key, value: formatStat(key, line[key]) })));
}

/** A season's full line in `category`, as rows of formatted figures. */
export function buildStatRows(stats: SeasonStats, category: StatCategory): Stat[][] {
  if (category === "batting") return formatRows(BATTING_ROWS, stats.batting);
  if (category === "fielding") return formatRows(FIELDING_ROWS, stats.fielding);
  const { W, L } = stats.pitching;
  const record = W === null || L === null ? null : `${W}-${L}`;
  return formatRows(PITCHING_ROWS, { ...stats.pitching, "W-L": record });
}

export function listHeadlineStats(stats: SeasonStats, category: StatCategory): Stat[] {
  const line = buildStatRows(stats, category).flat();
  return HEADLINE_LABELS[category].flatMap((label) => line.filter((stat) => stat.label === label));
}
