import { SettingsRow } from "@/components/ui/SettingsRow";
import { useToast } from "@/components/ui/Toast";
import { useAppDispatch } from "@/hooks/useStore";
import { openNotificationSettings } from "@/services/notifications/notifications";
import { requestAlertPermission } from "@/services/push/alertService";

export function PermissionRow({ permission }: { permission: "denied" | "unsupported" }) {
  const dispatch = useAppDispatch();
  const showToast = useToast();

  async function enableNotifications() {
    if ((await dispatch(requestAlertPermission())) === "granted") return;
    if (openNotificationSettings) await openNotificationSettings();
    else showToast({ message: "Allow notifications for this site in your browser’s settings." });
  }

  if (permission === "unsupported") {
    return (
      <SettingsRow
        icon="notifications-off"
        accent="slate"
        label="This browser can’t show alerts"
        hint="You’ll get them in the Chalkline app."
      />
    );
  }
  return (
    <SettingsRow
      icon="notifications-off"
      accent="amber"
      label="Allow notifications"
      hint="They’re off on this device, so alerts can’t reach you here."
      onPress={() => void enableNotifications()}
    />
  );
}
