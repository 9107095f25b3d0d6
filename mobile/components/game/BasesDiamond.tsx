import { describeBases } from "@chalkline/core/games/gameStatus";
import type { Bases } from "@chalkline/core/schemas/games";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { BRAND } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

/** The top corners of first, second and third base in a 44×32 view box. */
const BASE_ORIGINS = ["33 13", "22 2", "11 13"];

export function BasesDiamond({ bases, width = 40 }: { bases: Bases; width?: number }) {
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={describeBases(bases)}>
      <Svg width={width} height={(width * 32) / 44} viewBox="0 0 44 32">
        {BASE_ORIGINS.map((origin, index) => (
          <Path
            key={origin}
            d={`M${origin} l8.5 8.5 l-8.5 8.5 l-8.5 -8.5 z`}
            fill={bases[index] ? BRAND.gold : "none"}
            stroke={bases[index] ? colors.warning : colors.outline}
            strokeWidth={1.3}
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
}
