import { clamp } from "es-toolkit";

import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "@chalkline/core/format/durations";
import { getGameSeason } from "@chalkline/core/games/gameSeason";
import { getPollInterval, type PolledGame } from "@chalkline/core/games/polling";
import type { GameStatus } from "@chalkline/core/schemas/games";

import { countDaysApart, getScoreboardDate } from "./calendar";

/** The source caches polls and the RPI for 30 minutes. */
export const RANKINGS_INTERVAL_MS = 30 * MINUTE_MS;
/** How long after a game's last change its details are still read again. */
export const RECHECK_WINDOW_MS = 72 * HOUR_MS;

/** Just over the source's 45 s cache, so that each reply is fresh. */
export const LIVE_DETAILS_INTERVAL_MS = 46 * SECOND_MS;
const MAX_DETAILS_FAILURE_COUNT = 12;

/** The time until the next read of the scoreboard of `date`, which has just listed `games`. */
export function getScoreboardIntervalMs(date: string, games: PolledGame[], now: Date): number {
  const today = getScoreboardDate(now);
  if (getGameSeason({ date }) < getGameSeason({ date: today })) return 7 * DAY_MS;
  const dayCount = countDaysApart(date, today);
  if (dayCount > 7) return DAY_MS;
  if (dayCount > 1) return HOUR_MS;
  return getPollInterval(games, now.getTime());
}

/** A delay that starts at `initialMs` and doubles with each further failure, up to `maxMs`. */
export function getBackoffMs(failureCount: number, initialMs: number, maxMs: number): number {
  return Math.min(initialMs * 2 ** (failureCount - 1), maxMs);
}

/**
 * The time until the next read of a game's details, or null for none. `ageMs` is the time since
 * the game last changed, and `failureCount` the number of consecutive failed or incomplete reads.
 */
export function getDetailsIntervalMs(
  status: GameStatus,
  ageMs: number,
  failureCount: number,
): number | null {
  if (status === "live" && ageMs < HOUR_MS) return LIVE_DETAILS_INTERVAL_MS;
  if (failureCount > 0 && failureCount < MAX_DETAILS_FAILURE_COUNT) {
    return getBackoffMs(failureCount, LIVE_DETAILS_INTERVAL_MS, 12 * HOUR_MS);
  }
  return ageMs < RECHECK_WINDOW_MS ? clamp(2 * ageMs, 3 * MINUTE_MS, 12 * HOUR_MS) : null;
}
