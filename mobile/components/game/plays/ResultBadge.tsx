import { BADGE_NAMES, type PlayBadge } from "@chalkline/core/plays/wording/playBadge";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { type AccentName, BRAND } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

/** The other badges are slate. */
const BADGE_ACCENTS: Partial<Record<PlayBadge, AccentName>> = {
  "1B": "green",
  "2B": "green",
  "3B": "green",
  BB: "blue",
  HBP: "blue",
  INT: "blue",
  SB: "violet",
  E: "amber",
  WP: "amber",
  PB: "amber",
  BK: "amber",
  K: "red",
  DP: "red",
  TP: "red",
  CS: "red",
};

const HOME_RUN_COLORS = { color: BRAND.navy, tint: BRAND.gold };

export function ResultBadge({ badge, isSmall }: { badge: PlayBadge | null; isSmall?: boolean }) {
  const { accents } = useTheme();
  const accent = accents[(badge && BADGE_ACCENTS[badge]) ?? "slate"];
  const { color, tint } = badge === "HR" ? HOME_RUN_COLORS : accent;
  const style = [styles.badge, isSmall ? styles.small : styles.regular, { backgroundColor: tint }];
  if (badge === null) {
    return (
      <View style={style}>
        <Icon name="baseball-outline" size={16} style={{ color }} />
      </View>
    );
  }
  return (
    <View accessible role="img" aria-label={BADGE_NAMES[badge]} style={style}>
      <Text
        allowFontScaling={false}
        style={[styles.label, isSmall && styles.smallLabel, { color }]}
      >
        {badge}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: "center", justifyContent: "center" },
  regular: { width: 36, height: 36, borderRadius: 10 },
  small: { minWidth: 24, height: 20, paddingHorizontal: 4, borderRadius: 6 },
  label: { fontSize: 12, lineHeight: 16, fontWeight: "900" },
  smallLabel: { fontSize: 11 },
});
