import { ALERT_KINDS } from "@chalkline/core/accounts/alertKinds";

import { buildLink } from "@/app/screenLink";
import { AlertToggleRow } from "@/components/alerts/AlertToggleRow";
import { PermissionRow } from "@/components/alerts/PermissionRow";
import { SettingsGroup } from "@/components/ui/SettingsGroup";
import { SettingsRow } from "@/components/ui/SettingsRow";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useAppSelector } from "@/hooks/useStore";
import { selectEnabledKinds, selectPermission } from "@/slices/alerts";

/** The notification toggles of the account, and what keeps this device from showing them. */
export function AlertSettings() {
  const user = useCurrentUser();
  const enabledKinds = useAppSelector(selectEnabledKinds);
  const permission = useAppSelector(selectPermission);

  if (!user) {
    return (
      <SettingsGroup title="Alerts">
        <SettingsRow
          icon="notifications"
          accent="amber"
          label="Get alerts for your teams"
          hint="First pitches, runs and finals, with a free account"
          link={buildLink("SignIn")}
        />
      </SettingsGroup>
    );
  }
  return (
    <SettingsGroup title="Alerts">
      {ALERT_KINDS.map((kind) => (
        <AlertToggleRow key={kind} kind={kind} isEnabled={enabledKinds.includes(kind)} />
      ))}
      {enabledKinds.length > 0 && permission !== "granted" && (
        <PermissionRow permission={permission} />
      )}
    </SettingsGroup>
  );
}
