import { formatStat, getStatLabel } from "../format/statFormat";
import type { Sport } from "../games/sports";

export type LeaderCategory = "batting" | "pitching";

/** Each stat, in display order, with the figures that its table shows beside it. */
const SUPPORTING_KEYS = {
  "batting.AVG": ["G", "AB", "H", "OBP", "SLG"],
  "batting.HR": ["G", "AB", "RBI", "AVG", "SLG"],
  "batting.RBI": ["G", "AB", "HR", "H", "AVG"],
  "batting.OBP": ["G", "H", "BB", "HBP", "AVG"],
  "batting.SLG": ["G", "AB", "HR", "2B", "3B"],
  "batting.OPS": ["G", "OBP", "SLG", "AVG", "HR"],
  "batting.H": ["G", "AB", "AVG", "2B", "HR"],
  "batting.R": ["G", "H", "BB", "HR", "OBP"],
  "batting.SB": ["G", "CS", "R", "H", "OBP"],
  "pitching.ERA": ["G", "outs", "ER", "SO", "WHIP"],
  "pitching.SO": ["G", "outs", "BB", "SORate", "ERA"],
  "pitching.W": ["G", "L", "outs", "SO", "ERA"],
  "pitching.SV": ["G", "outs", "SO", "ERA", "WHIP"],
  "pitching.WHIP": ["G", "outs", "H", "BB", "ERA"],
  "pitching.SORate": ["G", "outs", "SO", "BB", "ERA"],
} satisfies Record<`${LeaderCategory}.${string}`, string[]>;

export type LeaderStat = keyof typeof SUPPORTING_KEYS;
export const LEADER_STATS = Object.keys(SUPPORTING_KEYS) as LeaderStat[];

const RATE_KEYS = ["AVG", "OBP", "SLG", "OPS", "ERA", "WHIP", "SORate"];
const LOWEST_FIRST_KEYS = ["ERA", "WHIP"];

function buildStatParts(stat: LeaderStat) {
  const [category, key] = stat.split(".") as [LeaderCategory, string];
  return { category, key, isRate: RATE_KEYS.includes(key), supportingKeys: SUPPORTING_KEYS[stat] };
}

type StatParts = ReturnType<typeof buildStatParts>;

const STAT_PARTS = Object.fromEntries(
  LEADER_STATS.map((stat) => [stat, buildStatParts(stat)]),
) as Record<LeaderStat, StatParts>;

export function parseLeaderStat(stat: LeaderStat): StatParts {
  return STAT_PARTS[stat];
}

/** A total of 0 has no rank, but a rate of 0 has. */
export function isRankedValue(stat: LeaderStat, value: number): boolean {
  return value !== 0 || parseLeaderStat(stat).isRate;
}

export function isLowestFirst(key: string): boolean {
  return LOWEST_FIRST_KEYS.includes(key);
}

/** Converts the figure `key` so that higher is always better. */
export function getSortValue(key: string, value: number): number {
  return isLowestFirst(key) ? -value : value;
}

export function getLeaderLabel(stat: LeaderStat, sport: Sport): string {
  return getStatLabel(parseLeaderStat(stat).key, sport);
}

export function formatLeaderValue(stat: LeaderStat, value: number): string {
  return formatStat(parseLeaderStat(stat).key, value);
}
