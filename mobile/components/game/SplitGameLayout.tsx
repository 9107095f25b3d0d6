import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { GameLayoutProps } from "@/components/game/gameLayoutProps";
import { RefreshableScroll } from "@/components/ui/RefreshableScroll";
import { SPACING } from "@/constants/layout";

const MAX_WIDTH = 1400;

interface SplitGameLayoutProps extends GameLayoutProps {
  /** A second tab's content, shown beside the selected tab's. */
  companion: ReactNode;
}

/** Up to three columns that scroll separately, so that the score stays beside the box and the plays. */
export function SplitGameLayout({
  overview,
  tabs,
  tab,
  content,
  companion,
  onRefresh,
}: SplitGameLayoutProps) {
  const renderColumn = (children: ReactNode) => (
    <View style={styles.column}>
      <RefreshableScroll onRefresh={onRefresh} contentContainerStyle={styles.columnContent}>
        {children}
      </RefreshableScroll>
    </View>
  );
  return (
    <View style={[styles.row, styles.frame]}>
      {renderColumn(overview)}
      <View style={styles.main}>
        <View style={styles.tabs}>{tabs}</View>
        <View key={tab} style={styles.row}>
          {renderColumn(content)}
          {companion ? renderColumn(companion) : null}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: "100%",
    maxWidth: MAX_WIDTH,
    alignSelf: "center",
    paddingTop: SPACING.gap,
    paddingHorizontal: SPACING.gap,
  },
  row: { flex: 1, flexDirection: "row" },
  main: { flex: 2 },
  tabs: { padding: SPACING.gap },
  column: { flex: 1 },
  columnContent: { gap: SPACING.medium, padding: SPACING.gap, paddingBottom: SPACING.section },
});
