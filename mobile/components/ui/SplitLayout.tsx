import { type ReactNode, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useIsSplitLayout } from "@/components/ui/useIsSplitLayout";
import { SPACING } from "@/constants/layout";
import { STICKY_STYLE } from "@/constants/stickyStyle";

/** The screen's header and the gutter above the sidebar. */
const TOP_OFFSET = 72;

/** Puts `sidebar` above `children`, or in a wide window, in a column beside them. */
export function SplitLayout({ sidebar, children }: { sidebar: ReactNode; children: ReactNode }) {
  const isSplitLayout = useIsSplitLayout();
  const [sidebarHeight, setSidebarHeight] = useState(0);
  // The bottom of a sticky sidebar that is taller than the window would stay out of view.
  const isSticky = sidebarHeight + TOP_OFFSET <= useWindowDimensions().height;
  return (
    <View style={isSplitLayout ? styles.row : styles.column}>
      <View
        onLayout={(event) => setSidebarHeight(event.nativeEvent.layout.height)}
        style={[styles.column, isSplitLayout && [styles.sidebar, isSticky && STICKY_STYLE]]}
      >
        {sidebar}
      </View>
      <View style={[styles.column, isSplitLayout && styles.main]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", gap: SPACING.section },
  column: { gap: SPACING.gutter },
  sidebar: { width: "38%", minWidth: 340 },
  main: { flex: 1 },
});
