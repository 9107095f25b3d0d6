import { getDismissalDate } from "@chalkline/core/games/liveActivity";
import notifee from "@notifee/react-native";

import { requestNotificationPermission } from "@/services/notifications/notifications";
import { downloadPinIcons } from "@/services/pins/pinIcons";
import { buildPinNotification, PIN_CHANNEL } from "@/services/pins/pinNotification";
import type { PinDisplay } from "@/services/pins/types";
import { selectIsForeground } from "@/slices/device";
import { gamePinned, gameUnpinned, type Pin, selectPins } from "@/slices/pins";
import { createTaskQueue } from "@/utils/taskQueue";

const MAX_PIN_COUNT = 3;
/** Android 15 kills an app whose dataSync service runs for 6 hours in the background. */
const MAX_BACKGROUND_SERVICE_MS = 5.5 * 3_600_000;
const UNPIN_ACTION = { title: "Unpin", pressAction: { id: "unpin" } };

const enqueueTask = createTaskQueue();
/** When the foreground service has to stop, or null while it is not running. */
let serviceDeadline: number | null = null;
let finishServiceTask: (() => void) | undefined;

/** Resolves to whether the service may run. Android lets only a visible app start it. */
async function updateService(isNeeded: boolean, isForeground: boolean): Promise<boolean> {
  if (isNeeded && isForeground) serviceDeadline = Date.now() + MAX_BACKGROUND_SERVICE_MS;
  if (serviceDeadline === null) return false;
  if (isNeeded && Date.now() < serviceDeadline) return true;
  serviceDeadline = null;
  finishServiceTask?.();
  await notifee.stopForegroundService();
  return false;
}

/** Ids are by index, since the service is bound to the id of the notification that started it. */
async function showLivePins(pins: Pin[], isForeground: boolean): Promise<void> {
  const hasService = await updateService(pins.length > 0, isForeground);
  for (let index = 0; index < MAX_PIN_COUNT; index++) {
    const id = `pin-${index}`;
    const pin = pins[index];
    const options = {
      asForegroundService: hasService && index === 0,
      ongoing: true,
      autoCancel: false,
      actions: [UNPIN_ACTION],
    };
    if (pin) await notifee.displayNotification(buildPinNotification(id, pin, options));
    else await notifee.cancelDisplayedNotification(id);
  }
}

/** Leaves the result in a notification that Android removes at the dismissal date. */
async function showResult(pin: Pin): Promise<void> {
  const timeoutAfter = getDismissalDate(pin.game.updatedAt).getTime() - Date.now();
  if (timeoutAfter <= 0) return;
  await notifee.displayNotification(
    buildPinNotification(`result-${pin.game.id}`, pin, { timeoutAfter }),
  );
}

/** Shows each pin as an ongoing notification. A foreground service keeps the app polling. */
export const pinDisplay: PinDisplay = {
  maxPinCount: MAX_PIN_COUNT,

  startPin: (pin) => async (dispatch) => {
    const permission = await requestNotificationPermission();
    const channelId = await notifee.createChannel(PIN_CHANNEL);
    if (permission !== "granted" || (await notifee.isChannelBlocked(channelId))) {
      return "notificationsDisabled";
    }
    dispatch(gamePinned(pin));
    return "pinned";
  },

  syncPins: () => (dispatch, getState) =>
    enqueueTask(async () => {
      for (const pin of selectPins(getState()).filter(({ game }) => game.status !== "live")) {
        await showResult(pin);
        dispatch(gameUnpinned(pin.game.id));
      }
      const pins = selectPins(getState());
      const showPins = () => showLivePins(pins, selectIsForeground(getState()));
      // The service must start while the app is visible, so it does not wait for a download.
      await showPins();
      if (await downloadPinIcons(pins)) await showPins();
    }),

  registerTasks() {
    // React Native runs timers in the background only while a headless task is pending.
    notifee.registerForegroundService(
      () => new Promise((resolve) => (finishServiceTask = resolve)),
    );
  },
};
