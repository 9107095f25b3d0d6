import { MINUTE_MS } from "../../format/durations";
import { hasStarted } from "../gameStatus";
import type { GameStatus } from "../../schemas/games";
import { hasSameScore } from "./matchGame";
import type { ResolvedUpdate, TrackedGame } from "./trackedGame";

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

function findCalledOffReason({ fields }: TrackedGame, update: ResolvedUpdate): string | null {
  const isCalledOff = fields.status === "postponed" || fields.status === "cancelled";
  const isReinstated = isCalledOff && update.status === "scheduled" && update.date === fields.date;
  return isReinstated ? `The game is known to be ${fields.status}.` : null;
}

function findStalePullReason(game: TrackedGame, update: ResolvedUpdate, now: Date): string | null {
  const { state } = game;
  if (isBefore(Date.parse(update.updatedAt), state.pulledUpdatedAt)) return OLDER_UPDATE_REASON;
  if (state.pushedStatus === "final" && !hasSameScore(game, update)) {
    return "A pushed source has reported another final score.";
  }
  if (isBefore(now.getTime() - PUSH_TIMEOUT_MS, state.pushReceivedAt)) {
    return "A pushed source is reporting this game.";
  }
  // The pulled source reports every state other than live and final as scheduled.
  return findCalledOffReason(game, update);
}

/** An import has no timestamp, so it is stale only where it would undo what a feed has reported. */
function findStaleImportReason(game: TrackedGame, update: ResolvedUpdate): string | null {
  const { pushedUpdatedAt, pulledUpdatedAt, importedRuns } = game.state;
  if (!pushedUpdatedAt && !pulledUpdatedAt) return null;
  const repeatsScore =
    importedRuns && importedRuns[0] === update.homeRuns && importedRuns[1] === update.awayRuns;
  if (repeatsScore && !hasSameScore(game, update)) {
    return "The score has been corrected since this row was imported.";
  }
  return findCalledOffReason(game, update);
}

function findStaleReason(game: TrackedGame, update: ResolvedUpdate, now: Date): string | null {
  const { kind, name } = update.source;
  const { date: previousDate, rescheduledBy = name } = game.state.movedFrom ?? {};
  if (update.date === previousDate && rescheduledBy !== name && !hasStarted(update)) {
    return `Another source has moved the game to ${game.fields.date}.`;
  }
  switch (kind) {
    case "pushed":
      return findStalePushReason(game, update);
    case "pulled":
      return findStalePullReason(game, update, now);
    case "import":
      return findStaleImportReason(game, update);
    case "correction":
      return null;
  }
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
export function checkUpdate(game: TrackedGame, update: ResolvedUpdate, now: Date): Refusal | null {
  if (Date.parse(update.updatedAt) > now.getTime() + MAX_CLOCK_SKEW_MS) {
    const reason = "updatedAt is more than 10 minutes in the future. Check the sender's clock.";
    return { outcome: "rejected", reason };
  }
  const { homeId, awayId } = game.fields;
  if (![homeId, awayId].some((teamId) => teamId === update.homeId || teamId === update.awayId)) {
    const reason = `sourceId already names the game between ${awayId} and ${homeId}.`;
    return { outcome: "rejected", reason };
  }
  const staleReason = findStaleReason(game, update, now);
  if (staleReason) return { outcome: "stale", reason: staleReason };
  const reason = findStatusError(game, update.status) ?? findScoreError(game, update);
  return reason ? { outcome: "rejected", reason } : null;
}
