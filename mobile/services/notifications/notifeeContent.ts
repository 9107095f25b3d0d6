import type { Notification } from "@notifee/react-native";
import { Platform } from "react-native";

import { THEMES } from "@/constants/theme";

/** Notifee parses titles and bodies as HTML on Android, and shows them as they are on iOS. */
function escapeText(text: string): string {
  if (Platform.OS !== "android") return text;
  return text.replaceAll("&", "&amp;").replaceAll("<", "&lt;");
}

/** The options that all of the app's notifications share. */
export function buildNotifeeContent(title: string, body: string) {
  return {
    title: escapeText(title),
    body: escapeText(body),
    android: {
      // The config plugin adds this drawable.
      smallIcon: "ic_notification",
      color: THEMES.light.colors.primary,
      // Without a press action, a tap does not open the app.
      pressAction: { id: "default" },
    },
  } satisfies Notification;
}
