import type { Series, Side } from "../schemas/games";

/** "LSU leads series 1–0" or "Series tied 1–1". Returns `null` before either side has a win. */
export function describeSeriesLead(
  { homeWins, awayWins }: Pick<Series, "homeWins" | "awayWins">,
  names: Record<Side, string>,
): string | null {
  const score = `${Math.max(homeWins, awayWins)}–${Math.min(homeWins, awayWins)}`;
  if (homeWins === awayWins) return homeWins === 0 ? null : `Series tied ${score}`;
  return `${homeWins > awayWins ? names.home : names.away} leads series ${score}`;
}
