import { describeBases } from "@chalkline/core/games/gameStatus";
import type { Bases } from "@chalkline/core/schemas/games";
import { memo } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { BRAND } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

/** The top corners of first, second and third base in a 44×32 view box. */
const BASE_ORIGINS = ["33 13", "22 2", "11 13"];

const BaseShape = memo(function BaseShape({
  origin,
  isOccupied,
}: {
  origin: string;
  isOccupied: boolean;
}) {
  const { colors } = useTheme();
  return (
    <Path
      d={`M${origin} l8.5 8.5 l-8.5 8.5 l-8.5 -8.5 z`}
      fill={isOccupied ? BRAND.gold : "none"}
      stroke={isOccupied ? colors.warning : colors.outline}
      strokeWidth={1.3}
      strokeLinejoin="round"
    />
  );
});

export function BasesDiamond({ bases, width = 40 }: { bases: Bases; width?: number }) {
  return (
    <View accessible role="img" aria-label={describeBases(bases)}>
      <Svg width={width} height={(width * 32) / 44} viewBox="0 0 44 32">
        {BASE_ORIGINS.map((origin, index) => (
          <BaseShape key={origin} origin={origin} isOccupied={bases[index] === true} />
        ))}
      </Svg>
    </View>
  );
}
