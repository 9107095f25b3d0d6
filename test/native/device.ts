import notifee, { AuthorizationStatus } from "@notifee/react-native";
import validateChannel from "@notifee/react-native/dist/validators/validateAndroidChannel";
import validateNotification from "@notifee/react-native/dist/validators/validateNotification";
import { act } from "@testing-library/react-native";
import { defineTask } from "expo-task-manager";
import { AppRegistry, NativeModules } from "react-native";
import "react-native-android-widget";

import { deviceServices } from "@/services/deviceServices";
import { registerBackgroundTasks } from "@/services/registerBackgroundTasks";
import { startDeviceServices } from "@/services/startDeviceServices";

import { widgetKit } from "./expoWidgets";

// Importing this module puts each test at a fixed time and on a phone in its initial state.

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));
// The library reads its native module while it loads.
jest.mock("react-native-android-widget", () => {
  const nativeModule = { getWidgetInfo: jest.fn(), drawWidgetById: jest.fn() };
  jest.requireActual("react-native").NativeModules.AndroidWidget = nativeModule;
  return jest.requireActual("react-native-android-widget");
});

const { AndroidWidget } = NativeModules;

const ANDROID_WIDGET_INFO = { widgetName: "ScoresWidget", widgetId: 1, width: 340, height: 180 };

/** The displayed notifications by id, after Notifee's own validation. */
export const notificationTray = new Map();

export function setNotificationPermission(isGranted) {
  const authorizationStatus = isGranted
    ? AuthorizationStatus.AUTHORIZED
    : AuthorizationStatus.DENIED;
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
  notifee.requestPermission.mockResolvedValue({ authorizationStatus });
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2025, 2, 1, 14, 30) });
  jest.clearAllMocks();
  jest.spyOn(AppRegistry, "registerHeadlessTask").mockImplementation();
  Object.assign(widgetKit, { areActivitiesEnabled: true, activities: [], widgetProps: null });
  AndroidWidget.getWidgetInfo.mockResolvedValue([ANDROID_WIDGET_INFO]);

  notificationTray.clear();
  setNotificationPermission(true);
  notifee.getInitialNotification.mockResolvedValue(null);
  notifee.createChannel.mockImplementation(async (channel) => validateChannel(channel).id);
  notifee.cancelDisplayedNotification.mockImplementation(async (id) => notificationTray.delete(id));
  notifee.displayNotification.mockImplementation(async (notification) =>
    notificationTray.set(notification.id, validateNotification(notification)),
  );
});

/** Runs the timers of the next `durationMs`. The default lets requests and their effects finish. */
export function advanceTime(durationMs = 200) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Starts on `store` what the entry point starts. */
export async function startDevice(store, services = deviceServices) {
  registerBackgroundTasks(Promise.resolve(store));
  await act(async () => startDeviceServices(store, services));
  await advanceTime();
}

export async function runBackgroundRefresh() {
  const [, runTask] = defineTask.mock.lastCall;
  await act(runTask);
}

/** Sends `event` to the listener that Notifee calls while the app is in the background. */
export async function emitBackgroundEvent(event) {
  const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;
  await act(() => handleEvent(event));
}

export async function runAndroidWidgetTask(taskData) {
  const [, getTask] = AppRegistry.registerHeadlessTask.mock.lastCall;
  await getTask()({ ...ANDROID_WIDGET_INFO, ...taskData });
}

/** The `{ light, dark }` trees that were last handed to the launcher. */
export function getAndroidWidgetTrees() {
  return AndroidWidget.drawWidgetById.mock.lastCall[0];
}
