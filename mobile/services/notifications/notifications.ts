import type { AlertMessage } from "@chalkline/core/schemas/alerts";
import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  type NotificationSettings,
} from "@notifee/react-native";
import { Linking } from "react-native";

import { buildNotifeeContent } from "@/services/notifications/notifeeContent";
import type { PermissionStatus } from "@/slices/alerts";

const ALERT_CHANNEL = {
  id: "alerts",
  name: "Alerts",
  importance: AndroidImportance.HIGH,
  sound: "default",
};

function readPermission({ authorizationStatus }: NotificationSettings): PermissionStatus {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED ? "granted" : "denied";
}

export async function getNotificationPermission(): Promise<PermissionStatus> {
  return readPermission(await notifee.getNotificationSettings());
}

/** The system prompts only while the user has not decided. */
export async function requestNotificationPermission(): Promise<PermissionStatus> {
  return readPermission(await notifee.requestPermission());
}

/** Null where an app cannot open its own settings. */
export const openNotificationSettings: (() => Promise<void>) | null = () => Linking.openSettings();

export async function showAlert(message: AlertMessage): Promise<void> {
  const { gameId, playerId } = message;
  const content = buildNotifeeContent(message.title, message.body);
  await notifee.displayNotification({
    ...content,
    id: `alert-${message.id}`,
    data: { ...(gameId && { gameId }), ...(playerId && { playerId }) },
    ios: { sound: "default", threadId: gameId ?? message.kind },
    android: {
      ...content.android,
      channelId: await notifee.createChannel(ALERT_CHANNEL),
      style: { type: AndroidStyle.BIGTEXT, text: content.body },
      // A background refresh delivers late, so the notification shows the time of the event.
      timestamp: Date.parse(message.createdAt),
      showTimestamp: true,
    },
  });
}
