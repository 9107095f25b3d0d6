import type { Sport } from "@chalkline/core/games/sports";
import { PixelRatio, StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { getRoundAccent } from "@/components/bracket/labels";
import { listConnectors, TREE_SIZE } from "@/components/bracket/layout";
import { useTheme } from "@/hooks/useTheme";

export const LOSER_DASH_PATTERN = "2 7";

/** Android draws an SVG into one bitmap, which at full density nears its 100 MB limit. */
const RASTER_SCALE = Math.min(1, 1.5 / PixelRatio.get());

export function Connectors({ sport }: { sport: Sport }) {
  const { accents } = useTheme();
  return (
    <View aria-hidden style={styles.raster}>
      <Svg
        width={TREE_SIZE.width * RASTER_SCALE}
        height={TREE_SIZE.height * RASTER_SCALE}
        viewBox={`0 0 ${TREE_SIZE.width} ${TREE_SIZE.height}`}
      >
        {listConnectors(sport).map(({ path, round, isLoser }) => (
          <Path
            key={path}
            d={path}
            fill="none"
            stroke={accents[getRoundAccent(round)].color}
            strokeOpacity={0.7}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeDasharray={isLoser ? LOSER_DASH_PATTERN : undefined}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  raster: {
    alignSelf: "flex-start",
    transformOrigin: "top left",
    transform: [{ scale: 1 / RASTER_SCALE }],
  },
});
