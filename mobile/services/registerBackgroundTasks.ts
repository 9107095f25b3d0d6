import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

import type { AppStore } from "@/app/store";
import { reportError } from "@/services/crashReports";
import { registerNotificationEvents } from "@/services/notifications/notificationEvents";
import { pinDisplay } from "@/services/pins/pinDisplay";
import { refreshPins } from "@/services/pins/pinService";
import { widgetDisplay } from "@/services/widget/widgetDisplay";
import { refreshWidget } from "@/services/widget/widgetService";
import { fetchAccountChanges } from "@/slices/accountSync";
import { loadWidgetContent } from "@/slices/widget";

const REFRESH_TASK_NAME = "refresh";
/** The shortest interval that Android allows. iOS waits until the phone is idle. */
const REFRESH_INTERVAL_MINUTES = 15;

async function refreshInBackground(store: AppStore): Promise<BackgroundTaskResult> {
  // The account comes first: it brings alerts, and the follows that order the widget.
  // If its request fails, the widget and the pins still need their refresh.
  await store.dispatch(fetchAccountChanges()).catch(() => undefined);
  try {
    await Promise.all([refreshWidget(store), store.dispatch(refreshPins())]);
    return BackgroundTaskResult.Success;
  } catch (error) {
    reportError(error);
    return BackgroundTaskResult.Failed;
  }
}

/**
 * Call this while the bundle loads: Android starts these tasks right afterwards. iOS loads the
 * bundle only when a scene connects, so there the refresh runs only while the app is in memory.
 */
export function registerBackgroundTasks(storeReady: Promise<AppStore>): void {
  registerNotificationEvents(storeReady);
  pinDisplay.registerTasks?.();
  widgetDisplay?.registerTasks?.(async () => (await storeReady).dispatch(loadWidgetContent()));
  defineTask(REFRESH_TASK_NAME, async () => refreshInBackground(await storeReady));
  void registerTaskAsync(REFRESH_TASK_NAME, { minimumInterval: REFRESH_INTERVAL_MINUTES });
}
