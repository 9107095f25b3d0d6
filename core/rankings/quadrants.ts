import type { Sport } from "../games/sports";
import type { RpiTeam } from "../schemas/rpi";
import type { TeamRecord } from "../schemas/teams";
import type { Site } from "./sites";

export const QUADRANTS = [1, 2, 3, 4];

const SOFTBALL_LIMITS = [25, 50, 100];

/** The worst opponent's rank in quadrants 1 to 3, by where the team plays. */
const RANK_LIMITS: Record<Sport, Record<Site, number[]>> = {
  baseball: { home: [25, 50, 100], neutral: [40, 80, 160], away: [60, 120, 240] },
  softball: { home: SOFTBALL_LIMITS, neutral: SOFTBALL_LIMITS, away: SOFTBALL_LIMITS },
};

export function getQuadrant(sport: Sport, site: Site, opponentRank: number): number {
  const index = RANK_LIMITS[sport][site].findIndex((limit) => opponentRank <= limit);
  return index === -1 ? QUADRANTS.length : index + 1;
}

/** The opponents' ranks in `quadrant`, as in "26–50" or "101+". */
export function formatQuadrantRange(sport: Sport, site: Site, quadrant: number): string {
  const limits = RANK_LIMITS[sport][site];
  const firstRank = (limits[quadrant - 2] ?? 0) + 1;
  const lastRank = limits[quadrant - 1];
  return lastRank ? `${firstRank}–${lastRank}` : `${firstRank}+`;
}

/** "Q2" in baseball. Softball's groups go by their ranks, as in "26–50". */
export function formatQuadrant(sport: Sport, quadrant: number): string {
  return sport === "baseball" ? `Q${quadrant}` : formatQuadrantRange(sport, "home", quadrant);
}

export function getQuadrantRecord({ quadrantRecords }: RpiTeam, quadrant: number): TeamRecord {
  const [wins, losses, ties] = quadrantRecords[quadrant - 1] ?? [0, 0, 0];
  return { wins, losses, ties };
}
