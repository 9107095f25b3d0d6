import type { Occasion } from "@chalkline/core/games/occasions";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { RADII, SPACING } from "@/constants/layout";
import { BRAND, OCCASION_COLORS } from "@/constants/theme";
import { joinDetails } from "@/utils/joinDetails";

const ICONS: Record<Occasion["kind"], IconName> = {
  title: "trophy",
  no_hitter: "baseball",
  walk_off: "flame",
  upset: "flash",
};

/** Along the top and bottom edges, clear of the text. The multipliers only scatter the pieces. */
const CONFETTI_STYLES = Array.from({ length: 25 }, (_, index) => ({
  left: `${index * 4}%` as const,
  [index % 2 === 0 ? "top" : "bottom"]: (index * index * 5 + index) % 11,
  transform: [{ rotate: `${(index * 67) % 180}deg` }],
}));

/** Celebrates the first of `occasions`, and names the others above it. */
export function OccasionBanner({ occasions: [occasion, ...others] }: { occasions: Occasion[] }) {
  if (!occasion) return null;
  return (
    <View style={[styles.banner, { backgroundColor: OCCASION_COLORS[occasion.kind] }]}>
      {CONFETTI_STYLES.map((style, index) => (
        <View key={index} style={[styles.confetti, style]} />
      ))}
      <View style={styles.medal}>
        <Icon
          name={ICONS[occasion.kind]}
          size={26}
          style={{ color: OCCASION_COLORS[occasion.kind] }}
        />
      </View>
      <View style={styles.words}>
        {others.length > 0 && (
          <Text variant="caption" style={styles.text}>
            {joinDetails(...others.map(({ headline }) => headline))}
          </Text>
        )}
        <Text role="heading" variant="figure" style={styles.text}>
          {occasion.headline}
        </Text>
        <Text variant="smallLabel" style={styles.text}>
          {occasion.detail}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.medium,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 18,
    overflow: "hidden",
  },
  confetti: {
    position: "absolute",
    width: 9,
    height: 4,
    borderRadius: 1,
    opacity: 0.65,
    backgroundColor: BRAND.white,
  },
  medal: {
    width: 48,
    height: 48,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: BRAND.navy,
  },
  words: { flexShrink: 1 },
  text: { color: BRAND.navy },
});
