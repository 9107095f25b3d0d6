import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/layout";

/** Buttons that share a row's width, and wrap where their labels do not fit. */
export function ActionRow({ children }: { children: ReactNode }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.action}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.gap },
  action: { flexGrow: 1, maxWidth: "100%" },
});
