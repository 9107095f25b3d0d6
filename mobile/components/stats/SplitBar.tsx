import { StyleSheet, View } from "react-native";

import { RADII } from "@/constants/layout";
import type { ColorName } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

interface SplitBarProps {
  shares: { value: number; color: ColorName }[];
  height?: number;
}

/** A bar divided in proportion to `shares`. Decorative: state the figures beside it. */
export function SplitBar({ shares, height = 4 }: SplitBarProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.bar, { height }]}>
      {shares
        .filter(({ value }) => value > 0)
        .map(({ value, color }, index) => (
          <View
            key={index}
            style={[styles.share, { flex: value, backgroundColor: colors[color] }]}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", gap: 3 },
  share: { borderRadius: RADII.pill },
});
