import { Screen } from "@/components/ui/Screen";
import { SettingsGroup } from "@/components/ui/SettingsGroup";
import { SettingsRow } from "@/components/ui/SettingsRow";
import { Text } from "@/components/ui/Text";

export function PrivacyScreen() {
  return (
    <Screen title="Your data">
      <Text color="secondary">
        You can read every score without an account. If you sign in, this is what Chalkline keeps.
        Other fans see none of it.
      </Text>

      <SettingsGroup title="Linked to your account">
        <SettingsRow
          icon="mail"
          label="Email address and account ID"
          hint="To send your sign-in codes and recognize you. Wrong codes are counted for a week."
        />
        <SettingsRow
          icon="star"
          accent="amber"
          label="Follows and settings"
          hint="Your teams, players, theme and notification choices."
        />
        <SettingsRow
          icon="phone-portrait"
          accent="teal"
          label="Signed-in devices"
          hint="A session and a push token for each. They end when you sign out, or after 30 days unused."
        />
        <SettingsRow
          icon="school"
          accent="green"
          label="Player claim"
          hint="Your school email address, which admins review. Fans see only the verified check."
        />
        <SettingsRow
          icon="chatbubble-ellipses"
          accent="violet"
          label="Feedback"
          hint="What you send while signed in. Admins see it with your email address."
        />
      </SettingsGroup>

      <SettingsGroup title="Not linked to you">
        <SettingsRow
          icon="bug"
          accent="slate"
          label="Crash reports"
          hint="Errors go to Bugsnag with your device model and app version, without your email address or any ID."
        />
      </SettingsGroup>

      <SettingsGroup title="Erasing it">
        <SettingsRow
          icon="trash"
          accent="red"
          label="Delete your account at any time"
          hint="Delete account, in Settings, erases everything linked to you at once."
        />
      </SettingsGroup>
    </Screen>
  );
}
