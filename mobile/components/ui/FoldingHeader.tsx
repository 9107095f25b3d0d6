import { type ReactNode, useMemo, useState } from "react";
import { Animated, View } from "react-native";

import { SPACING } from "@/constants/layout";
import { createThemedStyles } from "@/hooks/useTheme";

export interface HeaderFold {
  scrollOffset: Animated.Value;
  /** The height of the part that folds away. It covers the list, which needs as much top padding. */
  height: number;
  setHeight: (height: number) => void;
}

/** The state that a `FoldingHeader` shares with the `VirtualList` below it. */
export function useHeaderFold(estimatedHeight: number): HeaderFold {
  const [scrollOffset] = useState(() => new Animated.Value(0));
  const [height, setHeight] = useState(estimatedHeight);
  return useMemo(() => ({ scrollOffset, height, setHeight }), [scrollOffset, height]);
}

interface FoldingHeaderProps {
  fold: HeaderFold;
  foldingContent: ReactNode;
  children: ReactNode;
}

/** A list's header, whose `foldingContent` scrolls away while its `children` stay. */
export function FoldingHeader({ fold, foldingContent, children }: FoldingHeaderProps) {
  const styles = useStyles();
  const { scrollOffset, height, setHeight } = fold;
  const { translateY, opacity } = useMemo(() => {
    const interpolate = (inputRange: number[], outputRange: number[]) =>
      scrollOffset.interpolate({ inputRange, outputRange, extrapolate: "clamp" });
    return {
      translateY: interpolate([0, height], [0, -height]),
      opacity: interpolate([height, height + SPACING.gutter], [0, 1]),
    };
  }, [scrollOffset, height]);

  return (
    <Animated.View style={[styles.header, { marginBottom: -height, transform: [{ translateY }] }]}>
      {/* On the web, a covered screen reports a height of 0. */}
      <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height || height)}>
        {foldingContent}
      </View>
      {children}
      <Animated.View style={[styles.border, { opacity }]} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { zIndex: 1, backgroundColor: colors.page },
  border: { height: 1, backgroundColor: colors.border },
}));
