import { Children, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { SPACING } from "@/constants/layout";

const MIN_COLUMN_WIDTH = 330;
const MAX_COLUMN_COUNT = 3;

export function ArticleGrid({ children }: { children: ReactNode }) {
  const fittingColumnCount = Math.floor(useWindowDimensions().width / MIN_COLUMN_WIDTH);
  const columnCount = Math.min(MAX_COLUMN_COUNT, Math.max(1, fittingColumnCount));
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) => (
        <View style={[styles.cell, { width: `${Math.floor(10_000 / columnCount) / 100}%` }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -SPACING.gap },
  cell: { padding: SPACING.gap },
});
