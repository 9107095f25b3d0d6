import { MAX_SYNC_WAIT_SECONDS } from "@chalkline/core/accounts/accountRules";
import { shallowEqual } from "react-redux";

import type { AppStore, RootState } from "@/app/store";
import { fetchAccountChanges, saveTheme, sendFollowChange } from "@/slices/accountSync";
import { waitForAbort } from "@/utils/waitForAbort";

/** Makes a burst of changes cost one poll. */
const POLL_PAUSE_MS = 100;
const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 5000;

/** Everything that decides the loop's next request. */
function selectSyncInputs(state: RootState) {
  return {
    userId: state.session.user?.id,
    isOnline: state.device.isOnline,
    isForeground: state.device.isForeground,
    nextChange: state.followQueue.queuedChanges[0],
    unsavedTheme: state.session.unsavedTheme,
  };
}

/** Exponential backoff with jitter, so that apps do not all return to a restarted server at once. */
function getRetryDelayMs(failureCount: number): number {
  const limitMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return limitMs * (0.5 + Math.random() / 2);
}

/**
 * Sends the user's queued changes, then holds the long poll. It makes one request at a time, so
 * an older response never replaces a newer one.
 */
export async function runSyncLoop(store: AppStore): Promise<never> {
  let inputs = selectSyncInputs(store.getState());
  let interruption = new AbortController();
  let cursor: string | undefined;
  let failureCount = 0;

  store.subscribe(() => {
    if (!shallowEqual(inputs, selectSyncInputs(store.getState()))) interruption.abort();
  });

  async function pollAccount(wait: number, signal: AbortSignal): Promise<void> {
    cursor = await store.dispatch(fetchAccountChanges({ cursor, wait }, signal));
  }

  async function runStep(signal: AbortSignal): Promise<void> {
    const { userId, isOnline, isForeground, nextChange, unsavedTheme } = inputs;
    if (userId === undefined || !isOnline) return waitForAbort(signal);

    try {
      if (nextChange) return await store.dispatch(sendFollowChange(nextChange));
      if (unsavedTheme) return await store.dispatch(saveTheme(unsavedTheme));
    } catch (error) {
      // A write that keeps failing must not hold back the changes of other devices.
      if (isForeground) await pollAccount(0, signal);
      throw error;
    }

    if (!isForeground) return waitForAbort(signal);
    await pollAccount(MAX_SYNC_WAIT_SECONDS, signal);
    await waitForAbort(signal, POLL_PAUSE_MS);
  }

  for (;;) {
    // After a local change, the store may differ from the state that the cursor stands for.
    if (interruption.signal.aborted) cursor = undefined;
    inputs = selectSyncInputs(store.getState());
    interruption = new AbortController();
    try {
      await runStep(interruption.signal);
      failureCount = 0;
    } catch {
      await waitForAbort(interruption.signal, getRetryDelayMs(failureCount++));
    }
  }
}
