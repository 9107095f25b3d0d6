import { View } from "react-native";

import { type Stat, StatFigure } from "@/components/stats/StatFigure";
import { StatKey } from "@/components/stats/StatKey";
import { StatToggle } from "@/components/stats/StatToggle";
import { useStatKey } from "@/components/stats/useStatKey";
import { RADII, SPACING } from "@/constants/layout";
import { createThemedStyles } from "@/hooks/useTheme";

/** A row of headline figures, for use on a card. A tile explains its abbreviation on a tap. */
export function StatTiles({ stats }: { stats: Stat[] }) {
  const styles = useStyles();
  const { getToggleProps, keyProps } = useStatKey(stats.map(({ label }) => label));
  return (
    <View style={styles.row}>
      {stats.map((stat) => (
        <StatToggle key={stat.label} {...getToggleProps([stat.label])} style={styles.tile}>
          <StatFigure {...stat} />
        </StatToggle>
      ))}
      {keyProps && <StatKey {...keyProps} style={styles.key} />}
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
  key: { width: "100%", borderRadius: RADII.control },
}));
