import type { SeasonLines, SeasonStats } from "../schemas/players";

export type StatCategory = "batting" | "pitching" | "fielding";

/** Whether the first position in `position` is a pitcher's, as in "P", "RHP" or "P/1B". */
export function isPitcherPosition(position: string | null): boolean {
  return /^(P|[LR]HP|[SR]P|pitcher)\b/i.test(position ?? "");
}

type PlateAppearanceKey = "AB" | "BB" | "HBP" | "SF" | "SH";

/** An unknown figure counts as 0, so the result is a lower bound. */
export function countPlateAppearances({
  AB,
  BB,
  HBP,
  SF,
  SH,
}: Partial<Record<PlateAppearanceKey, number | null>>): number {
  return (AB ?? 0) + (BB ?? 0) + (HBP ?? 0) + (SF ?? 0) + (SH ?? 0);
}

/** Box scores list pitchers and defensive substitutes among the batters, with nothing but zeros. */
export function hasPlayed(lines: SeasonLines, category: StatCategory): boolean {
  const { batting } = lines;
  if (category !== "batting" || batting.AB === null) return lines[category].G > 0;
  return [countPlateAppearances(batting), batting.R, batting.SB, batting.CS].some(Boolean);
}

function countGames({ batting, pitching }: SeasonStats): number {
  return Math.max(batting.G, pitching.G);
}

/** The latest season with a game, else the latest. `seasons` are newest first. */
export function findDefaultSeason(seasons: SeasonStats[]): number | undefined {
  return (seasons.find((line) => countGames(line) > 0) ?? seasons[0])?.season;
}

/** The line of `season`. A player who transferred has several, and this one has the most games. */
export function findMainLine(
  seasons: SeasonStats[],
  season: number | undefined,
): SeasonStats | undefined {
  return seasons
    .filter((line) => line.season === season)
    .sort((first, second) => countGames(second) - countGames(first))[0];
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
