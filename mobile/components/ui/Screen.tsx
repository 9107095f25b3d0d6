import { useNavigation, useScrollToTop } from "@react-navigation/native";
import { type ReactNode, useEffect, useRef } from "react";
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { OfflineBanner } from "@/components/ui/OfflineBanner";
import { StackHeader, TabHeader } from "@/components/ui/ScreenHeader";
import { CONTENT_WIDTHS, type ContentWidth, SPACING } from "@/constants/layout";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";
import { createThemedStyles, useTheme } from "@/hooks/useTheme";
import type { QueryState } from "@/slices/api";

interface ScreenProps {
  title: string;
  /** A tab has a large title; a pushed screen has a bar with Back. */
  isTab?: boolean;
  /** Replaces the title in the bar of a pushed screen. */
  headerCenter?: ReactNode;
  headerRight?: ReactNode;
  /** The query that the offline banner describes and that a pull refreshes. */
  query?: QueryState;
  width?: ContentWidth;
  /** Pass false if `children` bring their own list or pager. They then get no padding. */
  isScrollable?: boolean;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** The frame of a screen: header, offline banner, safe areas, maximum width and keyboard avoidance. */
export function Screen({
  title,
  isTab,
  headerCenter,
  headerRight,
  query,
  width = "regular",
  isScrollable = true,
  footer,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<ScrollView>(null);
  const refreshProps = usePullToRefresh(query?.refetch);
  const columnStyle = [styles.column, { maxWidth: CONTENT_WIDTHS[width] }];

  useScrollToTop(scrollRef);
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <View style={[styles.screen, !isTab && { paddingBottom: insets.bottom }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {isTab ? (
          <TabHeader title={title} right={headerRight} width={width} />
        ) : (
          <StackHeader title={title} center={headerCenter} right={headerRight} />
        )}
        {query && <OfflineBanner query={query} />}
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            refreshControl={
              query && <RefreshControl {...refreshProps} tintColor={colors.secondary} />
            }
            contentContainerStyle={[columnStyle, styles.content, isTab && styles.tabContent]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[columnStyle, styles.fill]}>{children}</View>
        )}
        {footer && (
          <View style={styles.footer}>
            <View style={[columnStyle, styles.footerContent]}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: { width: "100%", alignSelf: "center" },
  content: {
    flexGrow: 1,
    padding: SPACING.gutter,
    paddingBottom: SPACING.section,
    gap: SPACING.gutter,
  },
  tabContent: { paddingTop: SPACING.gap },
  footer: { borderTopWidth: 1, borderTopColor: colors.border },
  footerContent: {
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.medium,
    gap: SPACING.gap,
  },
}));
