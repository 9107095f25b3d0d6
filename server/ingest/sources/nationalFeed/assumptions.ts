/**
 * Everything that the readers assume about ncaa-api without evidence from a real reply or from its
 * source. The poll slugs are unverified too, and are settings.
 */
import type { GameStatus, Half } from "@chalkline/core/schemas/games";

/** Assumes that a live `currentPeriod` reads like "Top 5th", "BOT 5", "Mid 5th", "End 5th" or "5th". */
export function parseLivePeriod(period: string): { inning: number | null; half: Half | null } {
  const inning = Number(/\d+/.exec(period)?.[0]) || null;
  if (/^(top|t\s?\d|mid)/i.test(period)) return { inning, half: "top" };
  if (/^(bot|b\s?\d|end)/i.test(period)) return { inning, half: "bottom" };
  return { inning, half: null };
}

/** Assumes that a game that is called off says so in `statusCodeDisplay`, `currentPeriod` or `finalMessage`. */
export function parseCalledOffStatus(message: string): GameStatus | null {
  if (/postponed|\bppd\b/i.test(message)) return "postponed";
  return /cancel/i.test(message) ? "cancelled" : null;
}

/** Assumes that an interrupted game says so in the same fields. */
export function parseStatusNote(message: string): string | null {
  if (/suspend/i.test(message)) return "Suspended";
  return /delay/i.test(message) ? "Delayed" : null;
}

/** Assumes that a forfeit says so in the same fields, and marks its winner. */
export function isForfeit(message: string): boolean {
  return /forfeit/i.test(message);
}

/** Assumes that an unknown start is "TBA", "TBD", blank, or a time before 6:00 near the venue. */
export function isPlaceholderStart(startLabel: string, localHour: number): boolean {
  return !/\d/.test(startLabel) || localHour < 6;
}

/** Assumes that scoreboards list games by their date in this zone. */
export const SCOREBOARD_TIME_ZONE = "America/New_York";

/** Assumes that only Hawaii's home games start after midnight in `SCOREBOARD_TIME_ZONE`. */
export function getDateTimeZone(homeSlug: string): string {
  return homeSlug === "hawaii" ? "Pacific/Honolulu" : SCOREBOARD_TIME_ZONE;
}
