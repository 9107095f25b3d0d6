import { getStatLabel } from "@chalkline/core/format/statFormat";
import type { Sport } from "@chalkline/core/games/sports";
import type { SeasonLine } from "@chalkline/core/schemas/players";
import { formatFigure } from "@chalkline/core/stats/seasonFigures";

import type { StatColumn } from "@/components/ui/StatTable";
import { MIN_TOUCH_SIZE } from "@/constants/layout";

/** The figures that can have four digits and a star. */
const WIDE_KEYS = [
  "AVG",
  "OBP",
  "SLG",
  "OPS",
  "FPCT",
  "ERA",
  "WHIP",
  "SORate",
  "outs",
  "W-L",
  "AB",
  "BF",
  "PO",
];

export function getFigureWidth(key: string): number {
  return WIDE_KEYS.includes(key) ? 52 : MIN_TOUCH_SIZE;
}

/** A column for each of `keys`, for rows that hold a season line. */
export function buildFigureColumns(
  keys: readonly string[],
  sport: Sport,
): StatColumn<{ line: SeasonLine }>[] {
  return keys.map((key) => ({
    label: getStatLabel(key, sport),
    width: getFigureWidth(key),
    getValue: ({ line }) => formatFigure(line, key),
  }));
}
