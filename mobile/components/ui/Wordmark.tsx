import { View } from "react-native";
import Svg, { G, Path } from "react-native-svg";

import { BRAND } from "@/constants/theme";

const LETTER_STROKES = [
  "M14 12 A7 7 0 1 0 14 22",
  "M21 2 V24 M21 16 a6 6 0 0 1 12 0 V24",
  "M53.5 10 V24 M53.5 17 a7 7 0 0 0 -14 0 a7 7 0 0 0 14 0",
  "M61 2 V24",
  "M68.5 2 V24 M78.5 10 L69 18.5 M73.5 15.5 L79.5 24",
  "M86.5 2 V24",
  "M94 10.5 V24",
  "M101.5 10 V24 M101.5 16 a6 6 0 0 1 12 0 V24",
  "M120.5 17 H134 A7 7 0 1 0 131.2 22.6",
].join(" ");

/** The dot of the "i" is a base. */
const DOT_PATH = "M94 -1.2 l3.8 3.8 l-3.8 3.8 l-3.8 -3.8 z";

export function Wordmark({
  height = 24,
  color = BRAND.onNavy,
}: {
  height?: number;
  color?: string;
}) {
  return (
    <View accessible role="img" aria-label="Chalkline">
      <Svg width={(height * 140) / 30} height={height} viewBox="-4 -2 140 30">
        <G transform="skewX(-9)">
          <Path
            d={LETTER_STROKES}
            fill="none"
            stroke={color}
            strokeWidth={4.2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Path d={DOT_PATH} fill={BRAND.gradient[0]} />
        </G>
      </Svg>
    </View>
  );
}
