import type { Ref } from "react";
import { RefreshControl, ScrollView, type ScrollViewProps } from "react-native";

import { usePullToRefresh } from "@/hooks/usePullToRefresh";
import { useTheme } from "@/hooks/useTheme";

interface RefreshableScrollProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
  onRefresh: () => unknown;
}

export function RefreshableScroll({ onRefresh, ...props }: RefreshableScrollProps) {
  const { colors } = useTheme();
  const refreshProps = usePullToRefresh(onRefresh);
  return (
    <ScrollView
      {...props}
      tabIndex={0}
      refreshControl={<RefreshControl {...refreshProps} tintColor={colors.secondary} />}
    />
  );
}
