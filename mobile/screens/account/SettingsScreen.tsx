import { buildLink } from "@/app/screenLink";
import { AccountSummary } from "@/components/account/AccountSummary";
import { DeleteAccountRow } from "@/components/account/DeleteAccountRow";
import { SignOutRow } from "@/components/account/SignOutRow";
import { ThemePicker } from "@/components/account/ThemePicker";
import { AlertSettings } from "@/components/alerts/AlertSettings";
import { UpdateSchedule } from "@/components/alerts/UpdateSchedule";
import { ClaimStatusRow } from "@/components/claims/ClaimStatusRow";
import { Screen } from "@/components/ui/Screen";
import { SettingsGroup } from "@/components/ui/SettingsGroup";
import { SettingsRow } from "@/components/ui/SettingsRow";
import { WidgetSettings } from "@/components/widget/WidgetSettings";
import { useCurrentUser } from "@/hooks/useCurrentUser";

export function SettingsScreen() {
  const user = useCurrentUser();
  return (
    <Screen title="Settings">
      <SettingsGroup>
        {user ? (
          <AccountSummary user={user} />
        ) : (
          <SettingsRow
            icon="person"
            label="Sign in"
            hint="Keep your teams on every device"
            link={buildLink("SignIn")}
          />
        )}
      </SettingsGroup>
      <ClaimStatusRow />

      <SettingsGroup title="Theme">
        <ThemePicker />
      </SettingsGroup>
      <AlertSettings />
      <WidgetSettings />
      <UpdateSchedule />

      <SettingsGroup title="Support">
        <SettingsRow
          icon="chatbubble-ellipses"
          accent="violet"
          label="Send feedback"
          hint="Ideas, bugs or a wrong score"
          link={buildLink("Feedback")}
        />
        <SettingsRow
          icon="shield-checkmark"
          accent="teal"
          label="Your data"
          hint="What’s linked to your account"
          link={buildLink("Privacy")}
        />
      </SettingsGroup>

      {user && (
        <SettingsGroup title="Account">
          <SignOutRow />
          <DeleteAccountRow />
        </SettingsGroup>
      )}
    </Screen>
  );
}
