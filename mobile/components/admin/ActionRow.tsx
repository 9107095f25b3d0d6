import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/layout";
import { useIsWideLayout } from "@/hooks/useIsWideLayout";

/** Buttons that share a phone's width, wrapping if they must, and align right in a wide window. */
export function ActionRow({ children }: { children: ReactNode }) {
  const actionStyle = useIsWideLayout() ? styles.wideAction : styles.action;
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={actionStyle}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", gap: SPACING.gap },
  action: { flexGrow: 1, maxWidth: "100%" },
  wideAction: { minWidth: 148 },
});
