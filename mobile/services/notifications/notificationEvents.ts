import notifee, { type Event, EventType } from "@notifee/react-native";

import type { AppStore } from "@/app/store";
import { openLinkTarget } from "@/services/links";
import { pinDisplay } from "@/services/pins/pinDisplay";
import { gameUnpinned } from "@/slices/pins";

/** Handles taps on alerts and pins, and a pin's Unpin action or dismissal. */
export function registerNotificationEvents(storeReady: Promise<AppStore>): void {
  async function handleEvent({ type, detail }: Event): Promise<void> {
    const data = detail.notification?.data ?? {};
    if (type === EventType.PRESS) return openLinkTarget(data);

    const isRemoval = type === EventType.ACTION_PRESS || type === EventType.DISMISSED;
    if (isRemoval && data.type === "pin" && typeof data.gameId === "string") {
      const store = await storeReady;
      store.dispatch(gameUnpinned(data.gameId));
      await store.dispatch(pinDisplay.syncPins());
    }
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent((event) => void handleEvent(event));
  // On Android, the event of the tap that starts the app can precede these listeners.
  void notifee.getInitialNotification().then((initial) => {
    if (initial?.notification.data) openLinkTarget(initial.notification.data);
  });
}
