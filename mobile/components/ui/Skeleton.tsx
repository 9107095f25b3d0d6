import { type ReactNode, useEffect, useState } from "react";
import {
  Animated,
  type DimensionValue,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from "react-native";

import { Card } from "@/components/ui/Card";
import { NATIVE_DRIVER } from "@/constants/animation";
import { SPACING } from "@/constants/layout";
import { useReducedMotion } from "@/hooks/useReducedMotion";
import { useTheme } from "@/hooks/useTheme";

const PULSE_DURATION_MS = 800;

/** Pulses its `SkeletonBlock` children, and reads as "Loading" to a screen reader. */
export function Skeleton({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}) {
  const prefersReducedMotion = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (prefersReducedMotion) return;
    const fadeTo = (toValue: number) =>
      Animated.timing(opacity, { toValue, duration: PULSE_DURATION_MS, ...NATIVE_DRIVER });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.5), fadeTo(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity, prefersReducedMotion]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.group, style, { opacity }]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

export function SkeletonBlock({ width = "100%", height = 14, radius = 7 }: SkeletonBlockProps) {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.border }} />;
}

/** The skeleton of a list whose rows have a mark and two lines. */
export function SkeletonRows({ rowCount = 6 }: { rowCount?: number }) {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.row}>
          <SkeletonBlock width={36} height={36} radius={18} />
          <View style={styles.lines}>
            <SkeletonBlock width="60%" />
            <SkeletonBlock width="35%" height={10} />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.gap },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.medium },
  lines: { flex: 1, gap: SPACING.gap },
});
