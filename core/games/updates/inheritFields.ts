import { hasStarted, isInningBreak } from "../gameStatus";
import { MIN_OFFICIAL_INNINGS } from "../sports";
import { buildSourceKey } from "./sourceLinks";
import type { FeedState, GameFields, ResolvedUpdate } from "./trackedGame";

/** A note such as "Rain delay" or "Mid 5th" ends with its status, or when play moves on. */
function isNoteOutdated(stored: GameFields, update: ResolvedUpdate): boolean {
  const { status, inning = stored.inning, half = stored.half, outs } = update;
  if (status !== stored.status) return true;
  if (status !== "live") return false;
  const endsBreak = isInningBreak(stored) && typeof outs === "number" && outs < 3;
  return endsBreak || inning !== stored.inning || half !== stored.half;
}

function changesCount(stored: GameFields, update: ResolvedUpdate): boolean {
  const { balls = stored.balls, strikes = stored.strikes } = update;
  return balls !== stored.balls || strikes !== stored.strikes;
}

/**
 * Whether a final that states no inning ended in the last inning that was reported live. It may
 * not have, if the live reports stopped early.
 */
function endsInStoredInning(stored: GameFields, update: ResolvedUpdate, state: FeedState): boolean {
  const { homeRuns = stored.homeRuns, awayRuns = stored.awayRuns } = update;
  const isSameScore = homeRuns === stored.homeRuns && awayRuns === stored.awayRuns;
  const isSameSource = state.lastSourceKey === buildSourceKey(update.source);
  const inning = stored.inning ?? 0;
  if (inning >= stored.scheduledInnings) return isSameScore || isSameSource;
  return inning >= MIN_OFFICIAL_INNINGS && isSameScore && isSameSource;
}

/** Returns the values for the fields that `update` omits: those of `stored` that are still true. */
export function inheritFields(
  stored: GameFields,
  update: ResolvedUpdate,
  state: FeedState,
): GameFields {
  const endsGame = update.status === "final" && stored.status !== "final";
  return {
    ...stored,
    ...state.sourceLabels,
    ...(isNoteOutdated(stored, update) && { statusNote: null }),
    ...(changesCount(stored, update) && { pitchSequence: null }),
    ...(update.date !== stored.date && !hasStarted(stored) && { startTime: null }),
    ...(endsGame && !endsInStoredInning(stored, update, state) && { inning: null, half: null }),
  };
}
