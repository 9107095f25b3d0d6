import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useIsSplitLayout } from "@/components/ui/useIsSplitLayout";
import { SPACING } from "@/constants/layout";
import { STICKY_STYLE } from "@/constants/stickyStyle";

/** Puts `sidebar` above `children`, or in a wide window, in a column beside them. */
export function SplitLayout({ sidebar, children }: { sidebar: ReactNode; children: ReactNode }) {
  const isSplitLayout = useIsSplitLayout();
  return (
    <View style={isSplitLayout ? styles.row : styles.column}>
      <View style={[styles.column, isSplitLayout && styles.sidebar]}>{sidebar}</View>
      <View style={[styles.column, isSplitLayout && styles.main]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", gap: SPACING.section },
  column: { gap: SPACING.gutter },
  sidebar: { ...STICKY_STYLE, width: "38%", minWidth: 340 },
  main: { flex: 1 },
});
