import { MINUTE_MS } from "../durations";
import type { GameStatus } from "../schemas/games";
import { hasSameScore } from "./matchGame";
import type { ResolvedUpdate, SourceKind, TrackedGame } from "./trackedGame";

const MAX_CLOCK_SKEW_MS = 10 * MINUTE_MS;

/** A pushed source that is silent on a game for this long no longer outranks the pulled one. */
export const PUSH_TIMEOUT_MS = 10 * MINUTE_MS;

export interface Refusal {
  outcome: "stale" | "rejected";
  reason: string;
}

function isBefore(timeMs: number, timestamp: string | undefined): boolean {
  return timestamp !== undefined && timeMs < Date.parse(timestamp);
}

const OLDER_UPDATE_REASON = "A newer update of this game is already stored.";

function findStalePushReason({ state }: TrackedGame, update: ResolvedUpdate): string | null {
  const updatedAtMs = Date.parse(update.updatedAt);
  if (isBefore(updatedAtMs, state.pushedUpdatedAt)) return OLDER_UPDATE_REASON;
  // Pulled data is older than its stamp, so it outdates only a long-delayed, unfinished push.
  const isDelayed = isBefore(updatedAtMs + PUSH_TIMEOUT_MS, state.pulledUpdatedAt);
  return isDelayed && update.status !== "final" ? OLDER_UPDATE_REASON : null;
}

function findStalePullReason(game: TrackedGame, update: ResolvedUpdate, now: Date): string | null {
  const { fields, state } = game;
  if (isBefore(Date.parse(update.updatedAt), state.pulledUpdatedAt)) return OLDER_UPDATE_REASON;
  if (state.pushedStatus === "final" && !hasSameScore(game, update)) {
    return "A pushed source has reported another final score.";
  }
  if (isBefore(now.getTime() - PUSH_TIMEOUT_MS, state.pushReceivedAt)) {
    return "A pushed source is reporting this game.";
  }
  // The pulled source reports every state other than live and final as scheduled.
  const isCalledOff = fields.status === "postponed" || fields.status === "cancelled";
  const isRevival = isCalledOff && update.status === "scheduled" && update.date === fields.date;
  return isRevival ? `The game is known to be ${fields.status}.` : null;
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
  // Imports and corrections are an operator's actions, so they are never stale.
  const staleReason =
    (kind === "pushed" && findStalePushReason(game, update)) ||
    (kind === "pulled" && findStalePullReason(game, update, now));
  if (staleReason) return { outcome: "stale", reason: staleReason };
  const reason = findStatusError(game, update.status) ?? findScoreError(game, update);
  return reason ? { outcome: "rejected", reason } : null;
}
