import { hasStarted } from "../gameStatus";
import { isRepeatedPush } from "./staleness";
import { buildSourceKey } from "./sourceLinks";
import { LABEL_NAMES, type FeedState, type ResolvedUpdate, type TrackedGame } from "./trackedGame";

/** Returns the state of `game` once `update` has put it on `newDate`. */
function recordDate(game: TrackedGame, update: ResolvedUpdate, newDate: string): FeedState {
  const { kind, name } = update.source;
  const { date, gameNumber, status } = game.fields;
  const state = { ...game.state };
  if (newDate !== date) {
    delete state.reportedGameNumber;
    const wasLive = status === "live";
    const isRescheduling = !hasStarted(game.fields) && kind !== "correction";
    if (state.movedFrom?.rescheduledBy) delete state.movedFrom;
    if (isRescheduling) state.movedFrom ??= { date, gameNumber, wasLive, rescheduledBy: name };
    else if (wasLive || kind === "correction") state.movedFrom ??= { date, gameNumber, wasLive };
    if (state.movedFrom?.date === newDate) delete state.movedFrom;
  }
  if (update.gameNumber && update.date === newDate) state.reportedGameNumber = update.gameNumber;
  if (update.localStartTime) state.localStartTime = update.localStartTime;
  return state;
}

function buildPushState(state: FeedState, update: ResolvedUpdate, now: Date): FeedState {
  const { updatedAt, status, box, scoresheet, digests, source } = update;
  return {
    pushedUpdatedAt: updatedAt,
    pushLeadMs: Math.max(0, Date.parse(updatedAt) - now.getTime()),
    pushedStatus: status,
    ...(!isRepeatedPush(state, update) && { pushReceivedAt: now.toISOString() }),
    ...(digests && { pushDigests: { ...state.pushDigests, [source.name]: digests.content } }),
    ...(box && { hasPushedBox: box.length > 0 }),
    ...(scoresheet && { scoresheet }),
  };
}

/** Returns what the sources report for each label of `game` that an admin overrides. */
function collectSourceLabels(
  { fields, state, overrides }: TrackedGame,
  update: ResolvedUpdate,
): FeedState["sourceLabels"] {
  const storedLabels = { ...fields, ...state.sourceLabels };
  return Object.fromEntries(
    LABEL_NAMES.filter((name) => overrides?.[name] !== undefined).map((name) => [
      name,
      update[name] === undefined ? storedLabels[name] : update[name],
    ]),
  );
}

export function mergeFeedState(game: TrackedGame, update: ResolvedUpdate, now: Date): FeedState {
  const { source, homeRuns, awayRuns } = update;
  const { kind } = source;
  const state = recordDate(game, update, game.overrides?.date ?? update.date);
  if (game.overrides) state.sourceLabels = collectSourceLabels(game, update);
  else delete state.sourceLabels;
  if (game.fields.status === "live" && update.status !== "live") {
    state.liveEndedAt = now.toISOString();
  }
  if (kind !== "correction") {
    state.lastSourceKey = buildSourceKey(source);
    if (source.keyId === undefined) delete state.lastKeyId;
    else state.lastKeyId = source.keyId;
  }
  if (kind === "pushed") Object.assign(state, buildPushState(state, update, now));
  if (kind === "import" && homeRuns != null && awayRuns != null) {
    state.importedRuns = [homeRuns, awayRuns];
  }
  if (kind === "pulled") state.pulledUpdatedAt = update.updatedAt;
  else if (update.box ?? update.plays) state.detailStatus = update.status;
  return state;
}
