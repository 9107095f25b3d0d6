import type { GameDetail } from "../schemas/gameDetail";
import type { Game } from "../schemas/games";

const MINUTE_MS = 60_000;

export const LIVE_POLL_INTERVAL_MS = 20_000;
const IDLE_POLL_INTERVAL_MS = 5 * MINUTE_MS;

/** How long after its start time a game that no source reports as live still counts as due. */
const LATE_START_LIMIT_MS = 180 * MINUTE_MS;
export const STALE_GAME_AGE_MS = 10 * MINUTE_MS;
const RECAP_DEADLINE_MS = 10 * MINUTE_MS;

export type PolledGame = Pick<Game, "status" | "startTime">;

function isDueToStart({ status, startTime }: PolledGame, now: number): boolean {
  if (status !== "scheduled" || startTime === null) return false;
  const timeUntilStart = Date.parse(startTime) - now;
  return timeUntilStart <= IDLE_POLL_INTERVAL_MS && timeUntilStart >= -LATE_START_LIMIT_MS;
}

/** The milliseconds between refreshes of a screen that shows `games`. */
export function getPollInterval(games: readonly PolledGame[], now: number): number {
  const isActive = games.some((game) => game.status === "live" || isDueToStart(game, now));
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
