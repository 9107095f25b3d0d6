import type { SeasonStats } from "../schemas/players";

export type StatCategory = "batting" | "pitching" | "fielding";

/** Whether the first position in `position` is a pitcher's, as in "P", "RHP" or "P/1B". */
export function isPitcherPosition(position: string | null): boolean {
  return /^(P|[LR]HP|[SR]P|pitcher)\b/i.test(position ?? "");
}

/** The category that a player's page opens on: what they mostly did, else their position's. */
export function getPrimaryCategory(
  position: string | null,
  stats: Pick<SeasonStats, "batting" | "pitching"> | undefined,
): StatCategory {
  const atBatCount = stats?.batting.AB ?? 0;
  const hasPitched = (stats?.pitching.G ?? 0) > 0;
  if (isPitcherPosition(position)) return hasPitched || atBatCount === 0 ? "pitching" : "batting";
  return hasPitched && (stats?.pitching.outs ?? 0) >= atBatCount ? "pitching" : "batting";
}
