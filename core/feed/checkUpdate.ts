import type { GameStatus } from "../schemas/games";
import type { FeedState, ResolvedUpdate, SourceKind, TrackedGame } from "./trackedGame";

const MAX_CLOCK_SKEW_MS = 10 * 60_000;

/** A pushed source that is silent on a game for this long no longer outranks the pulled one. */
export const PUSH_TIMEOUT_MS = 10 * 60_000;

export interface Refusal {
  outcome: "stale" | "rejected";
  reason: string;
}

function isBefore(timeMs: number, timestamp: string | undefined): boolean {
  return timestamp !== undefined && timeMs < Date.parse(timestamp);
}

/** Imports and corrections are an operator's actions, so they are never stale. */
function findStaleReason(
  state: FeedState,
  update: ResolvedUpdate,
  kind: SourceKind,
  now: Date,
): string | null {
  if (kind === "import" || kind === "correction") return null;
  if (kind === "pulled" && isBefore(now.getTime() - PUSH_TIMEOUT_MS, state.pushReceivedAt)) {
    return "A pushed source is reporting this game.";
  }
  const updatedAtMs = Date.parse(update.updatedAt);
  // Pulled data is older than its stamp, so it outdates only a long-delayed, unfinished push.
  const isOlder =
    kind === "pulled"
      ? isBefore(updatedAtMs, state.pulledUpdatedAt)
      : isBefore(updatedAtMs, state.pushedUpdatedAt) ||
        (update.status !== "final" &&
          isBefore(updatedAtMs + PUSH_TIMEOUT_MS, state.pulledUpdatedAt));
  return isOlder ? "A newer update of this game is already stored." : null;
}

function findStatusError({ fields, heldFields }: TrackedGame, status: GameStatus): string | null {
  if (fields.status === "final" && status !== "final") return "A final game stays final.";
  if (fields.status === "live" && status === "scheduled") {
    return "A live game cannot return to scheduled.";
  }
  if (heldFields?.status && heldFields.status !== status) {
    return `An admin's correction holds this game as ${heldFields.status}.`;
  }
  return null;
}

function findScoreError(
  { fields, heldFields }: TrackedGame,
  update: ResolvedUpdate,
): string | null {
  const { homeRuns = fields.homeRuns, awayRuns = fields.awayRuns } = { ...update, ...heldFields };
  const isScoreMissing = update.status === "final" && (homeRuns === null || awayRuns === null);
  return isScoreMissing ? "A final game needs both teams' runs." : null;
}

/** Returns why `update` must not be applied to `game`, or `null` if it may be. */
export function checkUpdate(
  game: TrackedGame,
  update: ResolvedUpdate,
  kind: SourceKind,
  now: Date,
): Refusal | null {
  if (Date.parse(update.updatedAt) > now.getTime() + MAX_CLOCK_SKEW_MS) {
    const reason = "updatedAt is more than 10 minutes in the future. Check the sender's clock.";
    return { outcome: "rejected", reason };
  }
  const { homeId, awayId } = game.fields;
  if (![homeId, awayId].some((teamId) => teamId === update.homeId || teamId === update.awayId)) {
    const reason = `sourceId already names the game between ${awayId} and ${homeId}.`;
    return { outcome: "rejected", reason };
  }
  const staleReason = findStaleReason(game.state, update, kind, now);
  if (staleReason) return { outcome: "stale", reason: staleReason };
  const reason = findStatusError(game, update.status) ?? findScoreError(game, update);
  return reason ? { outcome: "rejected", reason } : null;
}
