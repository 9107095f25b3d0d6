import { useIsFocused } from "@react-navigation/native";
import { LinearGradient } from "expo-linear-gradient";
import { StatusBar } from "expo-status-bar";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { buildLink } from "@/app/screenLink";
import { AccountBadge } from "@/components/account/AccountBadge";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { Wordmark } from "@/components/ui/Wordmark";
import { CONTENT_WIDTHS, MIN_TOUCH_SIZE, RADII, SPACING } from "@/constants/layout";
import { BRAND } from "@/constants/theme";

export const HERO_HEIGHT = 64;

const GRADIENT_PROPS = {
  colors: [BRAND.navy, BRAND.navyLight],
  start: { x: 0.2, y: 0 },
  end: { x: 1, y: 0 },
} as const;

/** Stays behind the status bar while the hero slides under it. It is navy in every theme. */
export const StatusBarBackground = memo(function StatusBarBackground() {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <LinearGradient {...GRADIENT_PROPS} style={[styles.statusBar, { height: insets.top }]}>
      {isFocused && <StatusBar style="light" />}
    </LinearGradient>
  );
});

function HeroButton({ icon, screen }: { icon: IconName; screen: "News" | "Search" }) {
  return (
    <Touchable aria-label={screen} link={buildLink(screen)} style={styles.button}>
      <Icon name={icon} size={22} style={styles.icon} />
    </Touchable>
  );
}

export const ScoresHero = memo(function ScoresHero() {
  return (
    <LinearGradient {...GRADIENT_PROPS} style={styles.hero}>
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
  statusBar: { zIndex: 2 },
  hero: {
    backgroundColor: BRAND.navy,
    borderBottomLeftRadius: RADII.sheet,
    borderBottomRightRadius: RADII.sheet,
  },
  row: {
    width: "100%",
    maxWidth: CONTENT_WIDTHS.wide,
    minHeight: HERO_HEIGHT,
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
