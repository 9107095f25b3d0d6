import type { AppStore, RootState } from "@/app/store";
import { watchStore } from "@/services/watchStore";
import { changeQueued, type FollowChange } from "@/slices/followQueue";
import { UNDO_WINDOW_MS } from "@/slices/follows";

function selectPendingUnfollows(state: RootState): FollowChange[] {
  return state.followQueue.heldUnfollows;
}

function includesChange(changes: FollowChange[], change: FollowChange): boolean {
  return changes.some(({ id }) => id === change.id);
}

/** Queues each unfollow when its undo window ends, also if the tab that made it has closed. */
export function startUndoTimers(store: AppStore): void {
  function queueIfPending(change: FollowChange): void {
    const isPending = includesChange(selectPendingUnfollows(store.getState()), change);
    if (isPending) store.dispatch(changeQueued(change));
  }

  // These windows were open when the app closed.
  selectPendingUnfollows(store.getState()).forEach(queueIfPending);
  watchStore(store, selectPendingUnfollows, (changes, previousChanges) => {
    const newChanges = changes.filter((change) => !includesChange(previousChanges, change));
    for (const change of newChanges) setTimeout(() => queueIfPending(change), UNDO_WINDOW_MS);
  });
}
