import { useIsFocused, useNavigation } from "@react-navigation/native";
import { LinearGradient } from "expo-linear-gradient";
import { StatusBar } from "expo-status-bar";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AccountBadge } from "@/components/account/AccountBadge";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { Wordmark } from "@/components/ui/Wordmark";
import { CONTENT_WIDTHS, MIN_TOUCH_SIZE, RADII, SPACING } from "@/constants/layout";
import { BRAND } from "@/constants/theme";

/** The hero is navy in every theme, so the status bar is light while it shows. */
function HeroStatusBar() {
  return useIsFocused() && <StatusBar style="light" />;
}

function HeroButton({ icon, screen }: { icon: IconName; screen: "News" | "Search" }) {
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={screen}
      onPress={() => navigation.navigate(screen)}
      style={styles.button}
    >
      <Icon name={icon} size={22} style={styles.icon} />
    </Touchable>
  );
}

export const ScoresHero = memo(function ScoresHero() {
  const insets = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={[BRAND.navy, BRAND.navyLight]}
      start={[0.2, 0]}
      end={[1, 1]}
      style={[styles.hero, { paddingTop: insets.top }]}
    >
      <HeroStatusBar />
      <View style={styles.row}>
        <View role="heading" style={styles.wordmark}>
          <Wordmark />
        </View>
        <HeroButton icon="newspaper-outline" screen="News" />
        <HeroButton icon="search" screen="Search" />
        <AccountBadge />
      </View>
    </LinearGradient>
  );
});

const styles = StyleSheet.create({
  hero: {
    zIndex: 1,
    backgroundColor: BRAND.navy,
    borderBottomLeftRadius: RADII.sheet,
    borderBottomRightRadius: RADII.sheet,
  },
  row: {
    width: "100%",
    maxWidth: CONTENT_WIDTHS.wide,
    minHeight: 64,
    alignSelf: "center",
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: SPACING.gutter,
  },
  wordmark: { flex: 1, alignItems: "flex-start" },
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  icon: { color: BRAND.onNavy },
});
