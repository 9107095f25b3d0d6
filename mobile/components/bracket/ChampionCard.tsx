import type { Team } from "@chalkline/core/schemas/teams";
import { LinearGradient } from "expo-linear-gradient";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { NODE_HEIGHT } from "@/components/bracket/layout";
import { Icon } from "@/components/ui/Icon";
import { TeamMark } from "@/components/ui/TeamMark";
import { Text } from "@/components/ui/Text";
import { MAX_COMPACT_FONT_SCALE, RADII, SPACING } from "@/constants/layout";
import { BRAND } from "@/constants/theme";

interface ChampionCardProps {
  title: string;
  champion: Team | null;
  style?: StyleProp<ViewStyle>;
}

export function ChampionCard({ title, champion, style }: ChampionCardProps) {
  return (
    <LinearGradient colors={[BRAND.navyLight, BRAND.navy]} style={[styles.card, style]}>
      <Icon name={champion ? "trophy" : "trophy-outline"} size={36} style={styles.gold} />
      <Text variant="caption" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={styles.gold}>
        {title}
      </Text>
      <View style={styles.team}>
        {champion && <TeamMark team={champion} size={32} />}
        <Text
          variant={champion ? "section" : "label"}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.name}
        >
          {champion?.short ?? "To be decided"}
        </Text>
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: NODE_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    padding: SPACING.medium,
    borderRadius: RADII.group,
    borderWidth: 2,
    borderColor: BRAND.gold,
    backgroundColor: BRAND.navy,
  },
  gold: { color: BRAND.gold },
  team: { flexDirection: "row", alignItems: "center", gap: SPACING.gap },
  name: { flexShrink: 1, color: BRAND.onNavy },
});
