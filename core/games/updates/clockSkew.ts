import { MINUTE_MS } from "../../format/durations";
import type { FeedState } from "./trackedGame";

/** A clock that leads another by more than this is fast. */
const FAST_CLOCK_LEAD_MS = MINUTE_MS;
/** A clock that leads the server's by at most this is right. */
const CLOCK_TOLERANCE_MS = 5000;

/** Returns `state` without the timestamps that were recorded while the server's clock was fast. */
export function discardFutureTimestamps(state: FeedState, now: Date): FeedState {
  const discardIfFuture = (timestamp: string | undefined, leadMs = 0) =>
    timestamp && Date.parse(timestamp) - leadMs <= now.getTime() + FAST_CLOCK_LEAD_MS
      ? timestamp
      : undefined;
  return {
    ...state,
    pushedUpdatedAt: discardIfFuture(state.pushedUpdatedAt, state.pushLeadMs),
    pushReceivedAt: discardIfFuture(state.pushReceivedAt),
    pulledUpdatedAt: discardIfFuture(state.pulledUpdatedAt),
  };
}

/**
 * Whether a push stamped `updatedAtMs` is older than the stored one. If a fast clock stamped the
 * stored push and a right one this push, the stored push counts from its arrival.
 */
export function isOlderPush(
  { pushedUpdatedAt, pushLeadMs = 0 }: FeedState,
  updatedAtMs: number,
  now: Date,
): boolean {
  if (!pushedUpdatedAt) return false;
  const isClockCorrected =
    pushLeadMs > FAST_CLOCK_LEAD_MS && updatedAtMs <= now.getTime() + CLOCK_TOLERANCE_MS;
  return updatedAtMs < Date.parse(pushedUpdatedAt) - (isClockCorrected ? pushLeadMs : 0);
}
