import { View } from "react-native";

import { type Stat, StatFigure } from "@/components/stats/StatFigure";
import { RADII, SPACING } from "@/constants/layout";
import { createThemedStyles } from "@/hooks/useTheme";

/** A row of headline figures, for use on a card. */
export function StatTiles({ stats }: { stats: Stat[] }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {stats.map((stat) => (
        <StatFigure key={stat.label} {...stat} style={styles.tile} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.tight },
  tile: {
    flexGrow: 1,
    minWidth: "18%",
    paddingVertical: 10,
    paddingHorizontal: 2,
    borderRadius: RADII.control,
    backgroundColor: colors.inset,
  },
}));
