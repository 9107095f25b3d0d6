import { formatInningsPitched } from "../format/innings";
import type { BattingStats, PitchingStats } from "../schemas/stats";

const BATTING_STAT_NAMES = ["HR", "RBI", "R", "BB", "SB"] as const;
const PITCHING_STAT_NAMES = ["H", "ER", "BB", "SO"] as const;
const BRIEF_BATTING_STAT_NAMES = ["HR", "RBI", "BB"] as const;
const BRIEF_PITCHING_STAT_NAMES = ["ER", "SO"] as const;

/** "2-for-4, 1 HR, 3 RBI", or "" for a player who neither batted nor ran. */
export function formatBattingLine(
  stats: BattingStats,
  statNames: readonly (keyof BattingStats)[] = BATTING_STAT_NAMES,
): string {
  const counts = statNames.filter((name) => stats[name]).map((name) => `${stats[name]} ${name}`);
  const hasAtBats = Boolean(stats.AB) && stats.H !== undefined;
  return (hasAtBats ? [`${stats.H}-for-${stats.AB}`, ...counts] : counts).join(", ");
}

/** "6.2 IP, 3 H, 1 ER, 2 BB, 9 SO", without the statistics that are unknown. */
export function formatPitchingLine(
  stats: PitchingStats,
  statNames: readonly (keyof PitchingStats)[] = PITCHING_STAT_NAMES,
): string {
  const counts = statNames
    .filter((name) => stats[name] !== undefined)
    .map((name) => `${stats[name]} ${name}`);
  if (stats.outs !== undefined) counts.unshift(`${formatInningsPitched(stats.outs)} IP`);
  return counts.join(", ");
}

type LineFigures = { type: "bat"; stats: BattingStats } | { type: "pitch"; stats: PitchingStats };

/** The brief form that fits under a name: "2-for-3, 1 RBI" or "6.1 IP, 2 ER, 7 SO". */
export function summarizeBoxLine({ type, stats }: LineFigures): string {
  if (type === "pitch") return formatPitchingLine(stats, BRIEF_PITCHING_STAT_NAMES);
  return formatBattingLine(stats, BRIEF_BATTING_STAT_NAMES) || (stats.AB === 0 ? "0-for-0" : "");
}
