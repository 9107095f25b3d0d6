import { describeBases } from "@chalkline/core/games/gameStatus";
import type { Sport } from "@chalkline/core/games/sports";
import type { Bases } from "@chalkline/core/schemas/games";
import { StyleSheet, View } from "react-native";
import Svg, { Ellipse, G, Path } from "react-native-svg";

import { BRAND, FIELD } from "@/constants/theme";

export const INFIELD_HEIGHT = 148;

/** In points from the middle of the drawing's top edge. */
export const BASE_POSITIONS = [
  { name: "first", x: 80, y: 84 },
  { name: "second", x: 0, y: 43 },
  { name: "third", x: -80, y: 84 },
];

/** Wider than any card, which crops it at a scale of 1. */
const VIEW_BOX = `-400 0 800 ${INFIELD_HEIGHT}`;

/** The infield from behind home plate. Softball's is all dirt, with a pitcher's circle. */
export function InfieldDrawing({ sport, bases }: { sport: Sport; bases: Bases }) {
  return (
    <View accessible role="img" aria-label={describeBases(bases)} style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height={INFIELD_HEIGHT}
        viewBox={VIEW_BOX}
        preserveAspectRatio="xMidYMid slice"
      >
        <Path d="M0 132 L-230 0 H230 Z" fill={FIELD.grass} />
        <Path d="M0 139 L-119 70 C-84 4 84 4 119 70 Z" fill={FIELD.dirt} />
        {sport === "baseball" ? (
          <>
            <Path
              d="M0 120 L-60 85 L0 54 L60 85 Z"
              fill={FIELD.grass}
              stroke={FIELD.grass}
              strokeWidth={4}
              strokeLinejoin="round"
            />
            <Ellipse cy={85} rx={14} ry={8} fill={FIELD.dirt} />
          </>
        ) : (
          <Ellipse cy={85} rx={19} ry={11} fill="none" stroke={FIELD.chalk} />
        )}
        <Ellipse cy={129} rx={25} ry={14} fill={FIELD.dirt} />
        <Path
          d="M-230 0 L-12 125 M230 0 L12 125 M-4 84 H4"
          stroke={FIELD.chalk}
          strokeWidth={1.5}
        />
        <Path d="M-6 125 H6 V130 L0 134 L-6 130 Z" fill={BRAND.white} />
        {BASE_POSITIONS.map(({ x, y }, index) => (
          <G key={x} transform={`translate(${x} ${y})`}>
            {bases[index] ? (
              <Path
                d="M0 -10 L15 0 L0 10 L-15 0 Z"
                fill={BRAND.gold}
                stroke={BRAND.navy}
                strokeWidth={2}
                strokeLinejoin="round"
              />
            ) : (
              <Path d="M0 -5 L8 0 L0 5 L-8 0 Z" fill={BRAND.white} />
            )}
          </G>
        ))}
      </Svg>
    </View>
  );
}
