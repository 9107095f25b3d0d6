export const SPORTS = ["baseball", "softball"] as const;
export type Sport = (typeof SPORTS)[number];

export const SPORT_LABELS: Record<Sport, string> = { baseball: "Baseball", softball: "Softball" };

export const REGULATION_INNINGS: Record<Sport, number> = { baseball: 9, softball: 7 };

/** A game that stops sooner is suspended or abandoned. */
export const MIN_OFFICIAL_INNINGS = 5;

/** The margin that may end a game early, and the first inning in which it does. */
export const RUN_RULES: Record<Sport, { inning: number; margin: number }> = {
  baseball: { inning: 7, margin: 10 },
  softball: { inning: 5, margin: 8 },
};

export function buildTeamId(sport: Sport, slug: string): string {
  return `${sport}-${slug}`;
}

export function getTeamSport(teamId: string): Sport {
  return teamId.startsWith("softball-") ? "softball" : "baseball";
}

/** The season of a game on `date` (YYYY-MM-DD), unless its source names another. */
export function getSeasonOfDate(date: string): number {
  return Number(date.slice(0, 4));
}
