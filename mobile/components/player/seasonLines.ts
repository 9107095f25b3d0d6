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

/** The figures whose number of games is listed under another key. */
const GAME_COUNT_KEYS: Partial<Record<string, string>> = { IP: "outs", "W-L": "W" };

interface SeasonStat extends Stat {
  /** Set if the figure covers only some of the games. */
  gameCount: number | undefined;
}

function formatRows<Key extends string>(
  rows: readonly (readonly Key[])[],
  line: Record<NoInfer<Key>, number | string | null> &
    Pick<SeasonStats[StatCategory], "gameCounts">,
): SeasonStat[][] {
  return rows.map((keys) =>
    keys.map((key) => {
      const gameCount = line.gameCounts?.[GAME_COUNT_KEYS[key] ?? key];
      const value = formatStat(key, line[key]);
      return { label: key, value: gameCount ? `${value}*` : value, gameCount };
    }),
  );
}

/** A season's full line in `category`, as rows of formatted figures. */
export function buildStatRows(stats: SeasonStats, category: StatCategory): SeasonStat[][] {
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

/** The footnote to the starred figures: "* ERA, WHIP: 3 of 20 games." Null if there are none. */
export function describePartialStats(stats: SeasonStats, category: StatCategory): string | null {
  const partialStats = buildStatRows(stats, category)
    .flat()
    .filter((stat) => stat.gameCount);
  if (partialStats.length === 0) return null;
  const notes = [...new Set(partialStats.map((stat) => stat.gameCount))].map((gameCount) => {
    const labels = partialStats
      .filter((stat) => stat.gameCount === gameCount)
      .map((stat) => stat.label);
    return `${labels.join(", ")}: ${gameCount} of ${stats[category].G} games.`;
  });
  return `* Not reported for every game. ${notes.join(" ")}`;
}
