import type { Follow, FollowTarget } from "@chalkline/core/schemas/follows";
import { createSlice, original, type PayloadAction } from "@reduxjs/toolkit";
import { copyWithStructuralSharing } from "@reduxjs/toolkit/query";

import { accountCleared, sessionExpired, syncReceived } from "@/slices/session";

export interface NamedFollowTarget extends FollowTarget {
  name: string;
}

export interface FollowChange {
  /** For a follow, also the revision that the server stores. */
  id: string;
  target: NamedFollowTarget;
  isFollowed: boolean;
  /** The revisions of the follow that this device has seen or made. An unfollow removes no other. */
  knownRevisions: string[];
}

interface FollowQueueState {
  /** The follows that the server last reported. */
  confirmedFollows: Follow[];
  /** The last intent for each target that the server has not acknowledged, oldest first. */
  queuedChanges: FollowChange[];
  /** Unfollows inside their undo window. They show at once and are not sent yet. */
  heldUnfollows: FollowChange[];
  /** What a guest asked to follow before being sent to sign in. */
  guestTarget: NamedFollowTarget | null;
  /** Why the server rejected a change, until the user has been told. */
  refusalMessage: string | null;
}

const initialState: FollowQueueState = {
  confirmedFollows: [],
  queuedChanges: [],
  heldUnfollows: [],
  guestTarget: null,
  refusalMessage: null,
};

export function getTargetKey({ targetType, targetId }: FollowTarget): string {
  return `${targetType}:${targetId}`;
}

function excludeTarget(changes: FollowChange[], target: FollowTarget): FollowChange[] {
  return changes.filter((change) => getTargetKey(change.target) !== getTargetKey(target));
}

export const followQueueSlice = createSlice({
  name: "followQueue",
  initialState,
  reducers: {
    changeQueued(state, { payload: change }: PayloadAction<FollowChange>) {
      state.heldUnfollows = excludeTarget(state.heldUnfollows, change.target);
      state.queuedChanges = [...excludeTarget(state.queuedChanges, change.target), change];
    },
    changeAccepted(state, { payload }: PayloadAction<{ id: string; follows: Follow[] }>) {
      state.queuedChanges = state.queuedChanges.filter(({ id }) => id !== payload.id);
      state.confirmedFollows = payload.follows;
    },
    changeRejected(state, { payload }: PayloadAction<{ id: string; message: string }>) {
      state.queuedChanges = state.queuedChanges.filter(({ id }) => id !== payload.id);
      state.refusalMessage = payload.message;
    },
    rejectionShown(state) {
      state.refusalMessage = null;
    },
    unfollowStarted(state, action: PayloadAction<FollowChange>) {
      state.heldUnfollows.push(action.payload);
    },
    unfollowUndone(state, action: PayloadAction<FollowTarget>) {
      state.heldUnfollows = excludeTarget(state.heldUnfollows, action.payload);
    },
    guestTargetChanged(state, action: PayloadAction<NamedFollowTarget | null>) {
      state.guestTarget = action.payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(syncReceived, (state, action) => {
        // Most responses leave the follows alone. Keeping their identity saves a render of every star.
        const previousFollows = original(state.confirmedFollows);
        state.confirmedFollows = copyWithStructuralSharing(previousFollows, action.payload.follows);
      })
      .addCase(sessionExpired, (state) => {
        state.confirmedFollows = [];
      })
      .addCase(accountCleared, () => initialState),
});

export const {
  changeQueued,
  changeAccepted,
  changeRejected,
  rejectionShown,
  unfollowStarted,
  unfollowUndone,
  guestTargetChanged,
} = followQueueSlice.actions;
