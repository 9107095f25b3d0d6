import { MAX_UNFOLLOW_REVISION_COUNT } from "@chalkline/core/accounts/accountRules";
import type { Follow, FollowTarget, FollowTargetType } from "@chalkline/core/schemas/follows";
import { createSelector, nanoid } from "@reduxjs/toolkit";

import type { AppThunk, RootState } from "@/app/store";
import {
  changeQueued,
  getTargetKey,
  type NamedFollowTarget,
  unfollowStarted,
  unfollowUndone,
} from "@/slices/followQueue";

export const UNDO_WINDOW_MS = 4000;

export type ListedFollow = Omit<Follow, "createdAt" | "revision">;

function buildUnconfirmedFollow({ name, ...target }: NamedFollowTarget): ListedFollow {
  const player = { name, verified: false, teamId: null, number: null, position: null };
  return { ...target, player: target.targetType === "player" ? player : null };
}

/** The follows as the user sees them: the server's, with this device's unsent changes applied. */
export const selectFollows = createSelector(
  [
    (state: RootState) => state.session.user !== null,
    (state: RootState) => state.followQueue.confirmedFollows,
    (state: RootState) => state.followQueue.queuedChanges,
    (state: RootState) => state.followQueue.heldUnfollows,
  ],
  (isSignedIn, confirmedFollows, queuedChanges, heldUnfollows): ListedFollow[] => {
    if (!isSignedIn) return [];
    const followsByKey = new Map<string, ListedFollow>(
      confirmedFollows.map((follow) => [getTargetKey(follow), follow]),
    );
    for (const { target, isFollowed } of [...queuedChanges, ...heldUnfollows]) {
      const key = getTargetKey(target);
      if (!isFollowed) followsByKey.delete(key);
      else if (!followsByKey.has(key)) followsByKey.set(key, buildUnconfirmedFollow(target));
    }
    return [...followsByKey.values()];
  },
);

export const selectFollowedIds = createSelector(
  [selectFollows, (_state: RootState, targetType: FollowTargetType) => targetType],
  (follows, targetType): ReadonlySet<string> =>
    new Set(
      follows.filter((follow) => follow.targetType === targetType).map(({ targetId }) => targetId),
    ),
);

/** The followed teams, and the teams of the followed players. */
export const selectTeamIdsOfFollows = createSelector(
  [selectFollows],
  (follows): ReadonlySet<string> =>
    new Set(
      follows.flatMap(({ targetType, targetId, player }) =>
        targetType === "team" ? targetId : (player?.teamId ?? []),
      ),
    ),
);

export function selectHasFollows(state: RootState): boolean {
  return selectFollows(state).length > 0;
}

export function selectIsFollowed(state: RootState, target: FollowTarget): boolean {
  return selectFollowedIds(state, target.targetType).has(target.targetId);
}

/** A queued follow counts, because the server may have stored it without the response arriving. */
function selectKnownRevisions({ followQueue }: RootState, target: FollowTarget): string[] {
  const key = getTargetKey(target);
  const follow = followQueue.confirmedFollows.find((candidate) => getTargetKey(candidate) === key);
  const change = followQueue.queuedChanges.find((queued) => getTargetKey(queued.target) === key);
  const revisions = new Set([
    ...(follow ? [follow.revision] : []),
    ...(change?.knownRevisions ?? []),
  ]);
  return [...revisions].slice(0, MAX_UNFOLLOW_REVISION_COUNT);
}

/** Follows `target`. Inside an undo window it cancels the unfollow, so nothing is sent. */
export function followTarget(target: NamedFollowTarget): AppThunk {
  return (dispatch, getState) => {
    dispatch(unfollowUndone(target));
    // An Undo toast can outlast the session.
    if (getState().session.user === null || selectIsFollowed(getState(), target)) return;
    const id = nanoid();
    const knownRevisions = [id, ...selectKnownRevisions(getState(), target)];
    dispatch(changeQueued({ id, target, isFollowed: true, knownRevisions }));
  };
}

/** Hides `target` at once. `startUndoTimers` queues the unfollow when its undo window ends. */
export function unfollowTarget(target: NamedFollowTarget): AppThunk {
  return (dispatch, getState) => {
    const knownRevisions = selectKnownRevisions(getState(), target);
    dispatch(unfollowStarted({ id: nanoid(), target, isFollowed: false, knownRevisions }));
  };
}
