import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/layout";

/** Groups of rows: one column on a phone, and two where they fit. */
export function GroupGrid({ children }: { children: ReactNode }) {
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) => (
        <View style={styles.cell}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.gutter },
  cell: { flexGrow: 1, flexBasis: 288 },
});
