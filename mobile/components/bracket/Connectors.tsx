import type { Sport } from "@chalkline/core/sports";
import Svg, { Path } from "react-native-svg";

import { getRoundAccent } from "@/components/bracket/labels";
import { listConnectors, TREE_SIZE } from "@/components/bracket/layout";
import { useTheme } from "@/hooks/useTheme";

export const LOSER_DASH_PATTERN = "2 7";

export function Connectors({ sport }: { sport: Sport }) {
  const { accents } = useTheme();
  return (
    <Svg aria-hidden {...TREE_SIZE}>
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
  );
}
