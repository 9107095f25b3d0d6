import { StyleSheet, View } from "react-native";

import { buildLink } from "@/app/screenLink";
import { HeadlineTiles } from "@/components/more/HeadlineTiles";
import { Screen } from "@/components/ui/Screen";
import { SettingsGroup } from "@/components/ui/SettingsGroup";
import { SettingsRow } from "@/components/ui/SettingsRow";
import { SportToggle } from "@/components/ui/SportToggle";
import { Text } from "@/components/ui/Text";
import { Wordmark } from "@/components/ui/Wordmark";
import { SPACING } from "@/constants/layout";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useSport } from "@/hooks/useSport";
import { useTheme } from "@/hooks/useTheme";
// On the web, Metro's cache keeps an earlier release's `Constants.expoConfig`.
import { version } from "@/package.json";

export function MoreScreen() {
  const { colors } = useTheme();
  const user = useCurrentUser();
  const [sport, selectSport] = useSport();
  return (
    <Screen title="More" isTab headerRight={<SportToggle value={sport} onChange={selectSport} />}>
      <HeadlineTiles sport={sport} />
      <SettingsGroup title="Explore">
        <SettingsRow
          icon="git-network"
          accent="amber"
          label="Bracket"
          hint="The College World Series"
          link={buildLink("Bracket", { round: "world_series" })}
        />
        <SettingsRow
          icon="search"
          accent="violet"
          label="Search"
          hint="Any team or player"
          link={buildLink("Search")}
        />
      </SettingsGroup>
      <SettingsGroup title="Your Chalkline">
        <SettingsRow
          icon="settings"
          accent="slate"
          label="Settings"
          hint="Account, theme and alerts"
          link={buildLink("Settings")}
        />
        <SettingsRow
          icon="apps"
          accent="teal"
          label="Widget"
          hint="Scores on your home screen"
          link={buildLink("Widget")}
        />
        {user?.role === "admin" && (
          <SettingsRow
            icon="shield-checkmark"
            accent="red"
            label="Admin"
            hint="Claims, articles, recaps and feeds"
            link={buildLink("Admin")}
          />
        )}
      </SettingsGroup>
      <SettingsGroup title="For schools">
        <SettingsRow
          icon="radio"
          accent="green"
          label="Press box"
          hint="Send your games from the scorer’s computer"
          link={buildLink("PressBox")}
        />
      </SettingsGroup>
      <View style={styles.about}>
        <Wordmark color={colors.secondary} />
        <Text variant="meta" color="secondary">
          Version {version}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  about: { alignItems: "center", gap: SPACING.gap, paddingTop: SPACING.gutter },
});
