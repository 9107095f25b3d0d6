import { LIVE_POLL_INTERVAL_MS } from "@chalkline/core/games/polling";

import type { AppStore, AppThunk, RootState } from "@/app/store";
import {
  getNotificationPermission,
  requestNotificationPermission,
  showAlert,
} from "@/services/notifications/notifications";
import type { PushGateway } from "@/services/push/pushGateway";
import { repeatWhile, watchStore } from "@/services/watchStore";
import { fetchAccountChanges } from "@/slices/accountSync";
import {
  permissionChecked,
  type PermissionStatus,
  selectEnabledKinds,
  selectPermission,
} from "@/slices/alerts";
import { selectIsForeground } from "@/slices/device";
import { selectCurrentUser } from "@/slices/session";
import { createTaskQueue } from "@/utils/taskQueue";

const RETRY_DELAY_MS = 15_000;

/** The user whose alerts this device can show, if any. */
function selectRecipientId(state: RootState): string | undefined {
  return selectPermission(state) === "granted" ? selectCurrentUser(state)?.id : undefined;
}

/** The long poll stops in the background, but a hidden tab or Android's pin service keeps running. */
function selectNeedsPolling(state: RootState): boolean {
  const expectsAlerts =
    selectRecipientId(state) !== undefined && selectEnabledKinds(state).length > 0;
  return expectsAlerts && !selectIsForeground(state);
}

export function requestAlertPermission(): AppThunk<Promise<PermissionStatus>> {
  return async (dispatch) => {
    const permission = await requestNotificationPermission();
    dispatch(permissionChecked(permission));
    return permission;
  };
}

/** Keeps `gateway` registered while a signed-in user allows notifications, and shows its messages. */
export function startAlerts(store: AppStore, gateway: PushGateway): void {
  const enqueueTask = createTaskQueue();
  let registeredId: string | undefined;

  function syncRegistration(): Promise<void> {
    return enqueueTask(async () => {
      const recipientId = selectRecipientId(store.getState());
      if (recipientId === registeredId) return;
      try {
        await (recipientId === undefined ? gateway.unregister() : gateway.register());
        registeredId = recipientId;
      } catch {
        setTimeout(() => void syncRegistration(), RETRY_DELAY_MS);
      }
    });
  }

  async function checkPermission(): Promise<void> {
    store.dispatch(permissionChecked(await getNotificationPermission()));
  }

  gateway.onMessage((message) => void showAlert(message));
  watchStore(store, selectRecipientId, syncRegistration);
  // The user may come back from the system's settings with another permission.
  watchStore(store, selectIsForeground, checkPermission);
  repeatWhile(store, selectNeedsPolling, LIVE_POLL_INTERVAL_MS, () =>
    // The next interval retries a failed request.
    store.dispatch(fetchAccountChanges()).catch(() => undefined),
  );
  void syncRegistration();
  void checkPermission();
}
