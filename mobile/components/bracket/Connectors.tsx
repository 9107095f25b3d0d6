import type { Site } from "@chalkline/core/schemas/tournament";
import { PixelRatio, StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { getRoundAccent } from "@/components/bracket/labels";
import type { TreeLayout } from "@/components/bracket/layout";
import { useTheme } from "@/hooks/useTheme";

export const LOSER_DASH_PATTERN = "2 7";

/** Android draws an SVG into one bitmap, which at full density nears its 100 MB limit. */
const RASTER_SCALE = Math.min(1, 1.5 / PixelRatio.get());

export function Connectors({ site, layout }: { site: Site; layout: TreeLayout }) {
  const { accents } = useTheme();
  // An opener leads nowhere until its pool is known.
  const connectors = layout.connectors.filter(
    ({ fromSlot }) => site.nodes[fromSlot - 1]?.nextWinNodeId,
  );
  return (
    <View aria-hidden style={styles.raster}>
      <Svg
        width={layout.size.width * RASTER_SCALE}
        height={layout.size.height * RASTER_SCALE}
        viewBox={`0 0 ${layout.size.width} ${layout.size.height}`}
      >
        {connectors.map(({ path, round, isLoser }) => (
          <Path
            key={path}
            d={path}
            fill="none"
            stroke={accents[getRoundAccent(site, round)].color}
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
