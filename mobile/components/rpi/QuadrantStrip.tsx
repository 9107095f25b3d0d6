import { formatRecord } from "@chalkline/core/format/teamRecord";
import type { Sport } from "@chalkline/core/games/sports";
import { formatQuadrant, getQuadrantRecord, QUADRANTS } from "@chalkline/core/rankings/quadrants";
import type { RpiTeam } from "@chalkline/core/schemas/rpi";
import { View } from "react-native";

import { Text } from "@/components/ui/Text";
import { MAX_COMPACT_FONT_SCALE, SPACING } from "@/constants/layout";
import { createThemedStyles } from "@/hooks/useTheme";

/** A team's record in each quadrant. Decorative: its row's label states them. */
export function QuadrantStrip({ sport, rating }: { sport: Sport; rating: RpiTeam }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.strip}>
      {QUADRANTS.map((quadrant) => (
        <View key={quadrant} style={styles.cell}>
          <Text
            variant="caption"
            color="secondary"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.label}
          >
            {formatQuadrant(sport, quadrant)}
          </Text>
          <Text variant="smallLabel" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {formatRecord(getQuadrantRecord(rating, quadrant))}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: {
    flexDirection: "row",
    paddingVertical: SPACING.tight,
    borderRadius: SPACING.gap,
    backgroundColor: colors.inset,
  },
  cell: { flex: 1, alignItems: "center" },
  label: { fontWeight: "600", letterSpacing: 0 },
}));
