import { HOUR_MS, MINUTE_MS } from "../format/durations";
import type { GameDetail } from "../schemas/gameDetail";
import type { Game } from "../schemas/games";

export const LIVE_POLL_INTERVAL_MS = 20_000;
const IDLE_POLL_INTERVAL_MS = 5 * MINUTE_MS;

/** How long `GET /games/:id?after=` waits for a change. */
export const GAME_POLL_WAIT_MS = 20_000;

/** How long after its start time a game that no source reports as live still counts as due. */
const LATE_START_LIMIT_MS = 180 * MINUTE_MS;
export const STALE_GAME_AGE_MS = 10 * MINUTE_MS;
const RECAP_DEADLINE_MS = 10 * MINUTE_MS;

/** A date at any venue lies within these offsets from its start in UTC: from Eastern to Hawaii time. */
const VENUE_DATE_OFFSETS_MS = { start: 4 * HOUR_MS, end: 34 * HOUR_MS };

export type PolledGame = Pick<Game, "status" | "date" | "startTime">;

/** A game without a start time is due throughout its date. */
function isDueToStart({ status, date, startTime }: PolledGame, now: number): boolean {
  if (status !== "scheduled") return false;
  if (startTime === null) {
    const offsetMs = now - Date.parse(date);
    return offsetMs >= VENUE_DATE_OFFSETS_MS.start && offsetMs < VENUE_DATE_OFFSETS_MS.end;
  }
  const timeUntilStart = Date.parse(startTime) - now;
  return timeUntilStart <= IDLE_POLL_INTERVAL_MS && timeUntilStart >= -LATE_START_LIMIT_MS;
}

export function isLiveOrDue(game: PolledGame, now: number): boolean {
  return game.status === "live" || isDueToStart(game, now);
}

/** The milliseconds between refreshes of a screen that shows `games`. */
export function getPollInterval(games: readonly PolledGame[], now: number): number {
  const isActive = games.some((game) => isLiveOrDue(game, now));
  return isActive ? LIVE_POLL_INTERVAL_MS : IDLE_POLL_INTERVAL_MS;
}

/** Whether a live game has had no update for 10 minutes. */
export function isLiveGameStale(game: Pick<Game, "status" | "updatedAt">, now: number): boolean {
  return game.status === "live" && now - Date.parse(game.updatedAt) >= STALE_GAME_AGE_MS;
}

/** Whether a game has just gone final, so that its recap is about to be published. */
export function isAwaitingRecap({ game, recap }: GameDetail, now: number): boolean {
  return (
    game.status === "final" &&
    recap === null &&
    now - Date.parse(game.updatedAt) < RECAP_DEADLINE_MS
  );
}
