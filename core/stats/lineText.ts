import { formatInningsPitched } from "../format/innings";
import type { BattingStats, PitchingStats } from "../schemas/stats";

const BATTING_STAT_NAMES = ["HR", "RBI", "R", "BB", "SB"] as const;
const PITCHING_STAT_NAMES = ["H", "ER", "BB", "SO"] as const;

/** "2-for-4, 1 HR, 3 RBI", or "" for a player who neither batted nor ran. */
export function formatBattingLine(stats: BattingStats): string {
  const counts = BATTING_STAT_NAMES.filter((name) => stats[name]).map(
    (name) => `${stats[name]} ${name}`,
  );
  const hasAtBats = Boolean(stats.AB) && stats.H !== undefined;
  return (hasAtBats ? [`${stats.H}-for-${stats.AB}`, ...counts] : counts).join(", ");
}

/** "6.2 IP, 3 H, 1 ER, 2 BB, 9 SO", without the statistics that are unknown. */
export function formatPitchingLine(stats: PitchingStats): string {
  const counts = PITCHING_STAT_NAMES.filter((name) => stats[name] !== undefined).map(
    (name) => `${stats[name]} ${name}`,
  );
  if (stats.outs !== undefined) counts.unshift(`${formatInningsPitched(stats.outs)} IP`);
  return counts.join(", ");
}
