import { type Pitch, PITCH_NAMES } from "@chalkline/core/plays/pitches";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui/Text";
import type { ColorName } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

const STRIKE_MARK = { color: "loss", isFilled: true, isRound: true } as const;

/** Fill and shape tell the kinds apart without colour. */
const PITCH_MARKS: Record<Pitch, { color: ColorName; isFilled: boolean; isRound: boolean }> = {
  B: { color: "win", isFilled: false, isRound: true },
  H: { color: "win", isFilled: true, isRound: false },
  K: STRIKE_MARK,
  S: STRIKE_MARK,
  U: STRIKE_MARK,
  F: { color: "loss", isFilled: false, isRound: false },
  X: { color: "text", isFilled: true, isRound: false },
};

interface PitchDotsProps {
  pitches: Pitch[];
  size: number;
  isNumbered?: boolean;
}

export function PitchDots({ pitches, size, isNumbered }: PitchDotsProps) {
  const { colors } = useTheme();
  const label = `Pitches: ${pitches.map((pitch) => PITCH_NAMES[pitch]).join(", ")}`;
  return (
    <View accessible role="img" aria-label={label} style={styles.row}>
      {pitches.map((pitch, index) => {
        const { color, isFilled, isRound } = PITCH_MARKS[pitch];
        const markStyle = {
          width: size,
          height: size,
          borderRadius: size / (isRound ? 2 : 5),
          borderColor: colors[color],
          backgroundColor: isFilled ? colors[color] : undefined,
        };
        return (
          <View key={index} style={[styles.mark, markStyle]}>
            {isNumbered && (
              <Text
                allowFontScaling={false}
                color={isFilled ? "card" : color}
                style={styles.number}
              >
                {index + 1}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: "row", flexWrap: "wrap", gap: 3 },
  mark: { alignItems: "center", justifyContent: "center", borderWidth: 1.5 },
  number: { fontSize: 11, lineHeight: 14, fontWeight: "800" },
});
