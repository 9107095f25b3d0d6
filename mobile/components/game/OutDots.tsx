import { StyleSheet, View } from "react-native";

import { RADII } from "@/constants/layout";

const OUT_NUMBERS = [1, 2, 3];

/** Decorative: show the number of outs beside it, or in a label around it. */
export function OutDots({ outs, size, color }: { outs: number; size: number; color: string }) {
  const dotStyle = { width: size, height: size, borderColor: color, borderWidth: size / 7 };
  return (
    <View style={[styles.row, { gap: size * 0.4 }]}>
      {OUT_NUMBERS.map((outNumber) => (
        <View
          key={outNumber}
          style={[styles.dot, dotStyle, outNumber <= outs && { backgroundColor: color }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  dot: { borderRadius: RADII.pill },
});
