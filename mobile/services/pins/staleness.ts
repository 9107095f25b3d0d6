import { getStaleDate } from "@chalkline/core/games/liveActivity";

import type { Pin } from "@/slices/pins";

const MAX_POLL_GAP_MS = 2 * 60_000;

/** When a pin that depends on the app's polling stops presenting its game as live. */
export function getPolledStaleDate({ game, fetchedAt }: Pin): Date {
  return new Date(Math.min(getStaleDate(game).getTime(), fetchedAt + MAX_POLL_GAP_MS));
}

export function isPinStale(pin: Pin, now: number): boolean {
  return pin.game.status === "live" && getPolledStaleDate(pin).getTime() <= now;
}
