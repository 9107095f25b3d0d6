import type { AlertMessage } from "@chalkline/core/schemas/alerts";

import { openLinkTarget } from "@/services/links";
import type { PermissionStatus } from "@/slices/alerts";

/** Android browsers have the constructor but throw from it: they notify only by service worker. */
const IS_SUPPORTED =
  "Notification" in window && isSecureContext && !navigator.userAgent.includes("Android");

export function getNotificationPermission(): Promise<PermissionStatus> {
  if (!IS_SUPPORTED) return Promise.resolve("unsupported");
  return Promise.resolve(Notification.permission === "granted" ? "granted" : "denied");
}

export async function requestNotificationPermission(): Promise<PermissionStatus> {
  if (IS_SUPPORTED) await Notification.requestPermission();
  return getNotificationPermission();
}

export const openNotificationSettings: (() => Promise<void>) | null = null;

export function showAlert(message: AlertMessage): Promise<void> {
  // The tag makes several open tabs show one notification.
  const notification = new Notification(message.title, {
    body: message.body,
    tag: `alert-${message.id}`,
  });
  notification.addEventListener("click", () => {
    window.focus();
    openLinkTarget(message);
    notification.close();
  });
  return Promise.resolve();
}
