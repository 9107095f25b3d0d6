/** Stands for a figure that is unknown, or a rate with no denominator. */
export const MISSING_FIGURE = "–";

/** ".333", ".000" or "1.042". */
export function formatRate(rate: number): string {
  return rate.toFixed(3).replace(/^0/, "");
}

const THREE_DECIMAL_STATS = ["AVG", "OBP", "SLG", "OPS", "FPCT"];
const TWO_DECIMAL_STATS = ["ERA", "WHIP"];

/** Formats `value` as scorers write the statistic `key`. */
export function formatStat(key: string, value: number | string | null): string {
  if (value === null) return MISSING_FIGURE;
  if (typeof value === "string") return value;
  if (THREE_DECIMAL_STATS.includes(key)) return formatRate(value);
  return value.toFixed(TWO_DECIMAL_STATS.includes(key) ? 2 : 0);
}

/** "#4", or a dash for an unranked team. */
export function formatRank(rank: number | null): string {
  return rank === null ? MISSING_FIGURE : `#${rank}`;
}

export function formatRating(rating: number | null): string {
  return rating === null ? MISSING_FIGURE : rating.toFixed(1);
}
