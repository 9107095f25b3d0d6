import { MISSING_FIGURE } from "@chalkline/core/statFormat";
import { useEffect, useRef, useState } from "react";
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

/** One side's runs, which flash once when they change. */
export function Score({ gameId, runs, ...textProps }: ScoreProps) {
  const prefersReducedMotion = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(0));
  const previous = useRef({ gameId, runs });

  useEffect(() => {
    // The list recycles a card for another game, which is not a change of score.
    const hasChanged = previous.current.gameId === gameId && previous.current.runs !== runs;
    previous.current = { gameId, runs };
    if (!hasChanged || prefersReducedMotion) return;
    opacity.setValue(0.6);
    Animated.timing(opacity, { toValue: 0, duration: FLASH_DURATION_MS, ...NATIVE_DRIVER }).start();
    return () => opacity.setValue(0);
  }, [gameId, runs, opacity, prefersReducedMotion]);

  return (
    <View>
      <Animated.View style={[styles.flash, { opacity }]} />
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
