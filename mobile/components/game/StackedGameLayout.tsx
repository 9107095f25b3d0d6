import { useEffect, useRef } from "react";
import { type ScrollView, View } from "react-native";

import type { GameLayoutProps } from "@/components/game/gameLayoutProps";
import { RefreshableScroll } from "@/components/ui/RefreshableScroll";
import { CONTENT_WIDTHS, SPACING } from "@/constants/layout";
import { createThemedStyles } from "@/hooks/useTheme";

const SCROLL_THROTTLE_MS = 32;

interface StackedGameLayoutProps extends GameLayoutProps {
  onScroll: (offset: number) => void;
}

/** One column, in which the tabs stick under the screen's bar. */
export function StackedGameLayout({
  overview,
  tabs,
  content,
  tab,
  onRefresh,
  onScroll,
}: StackedGameLayoutProps) {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const offsetsRef = useRef({ scroll: 0, tabs: 0 });

  // A tab that is chosen from far down another one opens at its top.
  useEffect(() => {
    const offsets = offsetsRef.current;
    if (offsets.scroll > offsets.tabs)
      scrollRef.current?.scrollTo({ y: offsets.tabs, animated: false });
  }, [tab]);

  return (
    <RefreshableScroll
      ref={scrollRef}
      onRefresh={onRefresh}
      stickyHeaderIndices={[1]}
      scrollEventThrottle={SCROLL_THROTTLE_MS}
      onScroll={({ nativeEvent }) => {
        offsetsRef.current.scroll = nativeEvent.contentOffset.y;
        onScroll(nativeEvent.contentOffset.y);
      }}
      contentContainerStyle={styles.column}
    >
      <View
        onLayout={({ nativeEvent }) => (offsetsRef.current.tabs = nativeEvent.layout.height)}
        style={styles.overview}
      >
        {overview}
      </View>
      <View style={styles.tabs}>{tabs}</View>
      <View style={styles.content}>{content}</View>
    </RefreshableScroll>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  column: { width: "100%", maxWidth: CONTENT_WIDTHS.regular, alignSelf: "center" },
  overview: {
    gap: SPACING.medium,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.medium,
    paddingBottom: SPACING.tight,
  },
  tabs: {
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.gap,
    backgroundColor: colors.page,
  },
  content: {
    gap: SPACING.gutter,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.gap,
    paddingBottom: SPACING.section,
  },
}));
