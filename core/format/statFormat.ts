import { REGULATION_INNINGS, type Sport } from "../games/sports";
import { formatInningsPitched } from "./innings";

/** Stands for a figure that is unknown, or a rate with no denominator. */
export const MISSING_FIGURE = "–";

/** `toFixed` rounds 0.2875 down, because the nearest double is slightly smaller. */
export function formatDecimal(value: number, decimalCount: number): string {
  const scale = 10 ** decimalCount;
  const scaledValue = Number((value * scale).toPrecision(12));
  return (Math.round(scaledValue) / scale).toFixed(decimalCount);
}

/** ".333", ".000" or "1.042". */
export function formatRate(rate: number): string {
  return formatDecimal(rate, 3).replace(/^0/, "");
}

const THREE_DECIMAL_STATS = ["AVG", "OBP", "SLG", "OPS", "FPCT"];
const TWO_DECIMAL_STATS = ["ERA", "WHIP", "SORate"];

/** Formats `value` as scorers write the statistic `key`. */
export function formatStat(key: string, value: number | string | null): string {
  if (value === null) return MISSING_FIGURE;
  if (typeof value === "string") return value;
  if (key === "outs") return formatInningsPitched(value);
  if (THREE_DECIMAL_STATS.includes(key)) return formatRate(value);
  return formatDecimal(value, TWO_DECIMAL_STATS.includes(key) ? 2 : 0);
}

/** The abbreviation under which the statistic `key` is shown. */
export function getStatLabel(key: string, sport: Sport): string {
  if (key === "SORate") return `K/${REGULATION_INNINGS[sport]}`;
  return key === "outs" ? "IP" : key;
}

/** "#4", or a dash for an unranked team. */
export function formatRank(rank: number | null): string {
  return rank === null ? MISSING_FIGURE : `#${rank}`;
}

export function formatRating(rating: number | null): string {
  return rating === null ? MISSING_FIGURE : formatDecimal(rating, 1);
}
