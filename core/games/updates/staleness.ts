import { MINUTE_MS } from "../../format/durations";
import { isCalledOff } from "../../seasons/scheduleGame";
import { hasStarted } from "../gameStatus";
import { discardFutureTimestamps, isOlderPush } from "./clockSkew";
import { hasSameScore } from "./matchGame";
import { buildSourceKey } from "./sourceLinks";
import type { FeedState, ResolvedUpdate, TrackedGame } from "./trackedGame";

/** A pushed source that reports no change for this long no longer outranks the pulled one. */
export const PUSH_TIMEOUT_MS = 10 * MINUTE_MS;

const OLDER_UPDATE_REASON = "A newer update of this game is already stored.";

function isBefore(timeMs: number, timestamp: string | undefined): boolean {
  return timestamp !== undefined && timeMs < Date.parse(timestamp);
}

/** Whether `update` differs from its sender's previous one in nothing but `updatedAt`. */
export function isRepeatedPush(state: FeedState, update: ResolvedUpdate): boolean {
  const { digests, source } = update;
  return digests !== undefined && digests.content === state.pushDigests?.[source.name];
}

/** Whether a sender repeats an unfinished game that another source has reported since. */
export function isStalledPush({ state }: TrackedGame, update: ResolvedUpdate): boolean {
  return (
    update.status !== "final" &&
    !update.source.isManual &&
    isRepeatedPush(state, update) &&
    state.lastSourceKey !== buildSourceKey(update.source)
  );
}

function findStalePushReason(game: TrackedGame, update: ResolvedUpdate, now: Date): string | null {
  if (update.source.isManual) return null;
  const state = discardFutureTimestamps(game.state, now);
  const updatedAtMs = Date.parse(update.updatedAt);
  if (isOlderPush(state, updatedAtMs, now)) return OLDER_UPDATE_REASON;
  // Pulled data is older than its stamp, so it outdates only a long-delayed, unfinished push.
  const isDelayed = isBefore(updatedAtMs + PUSH_TIMEOUT_MS, state.pulledUpdatedAt);
  return isDelayed && update.status !== "final" ? OLDER_UPDATE_REASON : null;
}

function findCalledOffReason({ fields }: TrackedGame, update: ResolvedUpdate): string | null {
  const isReinstated =
    isCalledOff(fields) && update.status === "scheduled" && update.date === fields.date;
  return isReinstated ? `The game is known to be ${fields.status}.` : null;
}

function findStalePullReason(game: TrackedGame, update: ResolvedUpdate, now: Date): string | null {
  const state = discardFutureTimestamps(game.state, now);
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

/** An import has no timestamp, so it is stale only where it would undo a later report. */
function findStaleImportReason(game: TrackedGame, update: ResolvedUpdate): string | null {
  if (update.status === "scheduled" && hasStarted(game.fields)) {
    return "The game has begun since this schedule was written.";
  }
  const { pushedUpdatedAt, pulledUpdatedAt, importedRuns } = game.state;
  if (!pushedUpdatedAt && !pulledUpdatedAt && !game.overrides?.status) return null;
  const repeatsScore =
    importedRuns && importedRuns[0] === update.homeRuns && importedRuns[1] === update.awayRuns;
  if (repeatsScore && !hasSameScore(game, update)) {
    return "The score has been corrected since this row was imported.";
  }
  return findCalledOffReason(game, update);
}

/** Returns why `update` is outdated by what is stored for `game`, or `null` if it is not. */
export function findStaleReason(
  game: TrackedGame,
  update: ResolvedUpdate,
  now: Date,
): string | null {
  const { kind, name } = update.source;
  if (kind === "correction") return null;
  const { date: previousDate, rescheduledBy = name } = game.state.movedFrom ?? {};
  if (update.date === previousDate && rescheduledBy !== name && !hasStarted(update)) {
    return `Another source has moved the game to ${game.fields.date}.`;
  }
  switch (kind) {
    case "pushed":
      return findStalePushReason(game, update, now);
    case "pulled":
      return findStalePullReason(game, update, now);
    case "import":
      return findStaleImportReason(game, update);
  }
}
