import { MISSING_FIGURE } from "@chalkline/core/format/statFormat";
import { useEffect, useState } from "react";
import { Animated, StyleSheet, View } from "react-native";

import { Text, type TextProps } from "@/components/ui/Text";
import { NATIVE_DRIVER } from "@/constants/animation";
import { BRAND } from "@/constants/theme";
import { useReducedMotion } from "@/hooks/useReducedMotion";

const FLASH_DURATION_MS = 1400;

interface ScoreProps extends TextProps {
  gameId: string;
  runs: number | null;
}

function Flash() {
  const prefersReducedMotion = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(0.6));
  useEffect(() => {
    const fade = Animated.timing(opacity, {
      toValue: 0,
      duration: FLASH_DURATION_MS,
      ...NATIVE_DRIVER,
    });
    fade.start();
    return () => fade.stop();
  }, [opacity]);
  return (
    !prefersReducedMotion && (
      <Animated.View testID="score-flash" style={[styles.flash, { opacity }]} />
    )
  );
}

/** One side's runs, which flash once when they change. */
export function Score({ gameId, runs, ...textProps }: ScoreProps) {
  const [shown, setShown] = useState({ gameId, runs, hasChanged: false });
  if (shown.gameId !== gameId || shown.runs !== runs) {
    // The list recycles a card for another game, which is not a change of score.
    setShown({ gameId, runs, hasChanged: shown.gameId === gameId });
  }
  return (
    <View>
      {shown.hasChanged && <Flash key={runs} />}
      <Text {...textProps}>{runs ?? MISSING_FIGURE}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  flash: {
    position: "absolute",
    top: -2,
    bottom: -2,
    left: -6,
    right: -6,
    borderRadius: 8,
    backgroundColor: BRAND.gold,
  },
});
