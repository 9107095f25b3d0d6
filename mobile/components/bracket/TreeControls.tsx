import { View } from "react-native";
import Svg, { Line } from "react-native-svg";

import { LOSER_DASH_PATTERN } from "@/components/bracket/Connectors";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { MAX_COMPACT_FONT_SCALE, SPACING } from "@/constants/layout";
import { createThemedStyles, useTheme } from "@/hooks/useTheme";

export const CONTROLS_HEIGHT = 46;
const ZOOM_STEP = 1.3;

interface TreeControlsProps {
  onZoom: (factor: number) => void;
  onFit: () => void;
}

function LegendEntry({ label, dashPattern }: { label: string; dashPattern?: string }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.legendEntry}>
      <Svg width={24} height={4}>
        <Line
          x1={2}
          x2={22}
          y1={2}
          y2={2}
          stroke={colors.secondary}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeDasharray={dashPattern}
        />
      </Svg>
      <Text variant="meta" color="secondary" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {label}
      </Text>
    </View>
  );
}

/** The legend and the zoom buttons, in a bar under the tree. */
export function TreeControls({ onZoom, onFit }: TreeControlsProps) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View aria-hidden style={styles.legend}>
        <LegendEntry label="Winner" />
        <LegendEntry label="Loser" dashPattern={LOSER_DASH_PATTERN} />
      </View>
      <IconButton icon="remove" label="Zoom out" onPress={() => onZoom(1 / ZOOM_STEP)} />
      <IconButton icon="add" label="Zoom in" onPress={() => onZoom(ZOOM_STEP)} />
      <IconButton icon="scan-outline" label="Fit to screen" size={20} onPress={onFit} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    height: CONTROLS_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.gutter,
    paddingRight: SPACING.tight,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  legend: { flex: 1, flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.medium },
  legendEntry: { flexDirection: "row", alignItems: "center", gap: 6 },
}));
