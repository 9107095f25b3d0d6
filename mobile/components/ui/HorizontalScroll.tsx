import { LinearGradient } from "expo-linear-gradient";
import { type ReactNode, useRef, useState } from "react";
import { ScrollView, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { MIN_TOUCH_SIZE, RADII } from "@/constants/layout";
import { createThemedStyles, useTheme } from "@/hooks/useTheme";
import { addOpacity } from "@/utils/color";

/** Less than this is rounding or padding. */
const MIN_HIDDEN_WIDTH = 4;
const ARROW_SIZE = 18;
const FADE_DIRECTION = { start: { x: 0, y: 0 }, end: { x: 1, y: 0 } };

/** Scrolls a table on a card sideways. While more is hidden, its edge fades and shows an arrow. */
export function HorizontalScroll({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const metrics = useRef({ frameWidth: Infinity, contentWidth: 0, offset: 0 });
  const [hasMore, setHasMore] = useState(false);

  function updateMetrics(change: Partial<typeof metrics.current>) {
    const { frameWidth, contentWidth, offset } = Object.assign(metrics.current, change);
    setHasMore(contentWidth - frameWidth - offset >= MIN_HIDDEN_WIDTH);
  }

  return (
    <View style={styles.frame}>
      <ScrollView
        horizontal
        tabIndex={0}
        bounces={false}
        scrollEventThrottle={16}
        onLayout={({ nativeEvent }) => updateMetrics({ frameWidth: nativeEvent.layout.width })}
        onContentSizeChange={(contentWidth) => updateMetrics({ contentWidth })}
        onScroll={({ nativeEvent }) => updateMetrics({ offset: nativeEvent.contentOffset.x })}
        contentContainerStyle={styles.grow}
      >
        <View style={styles.grow}>{children}</View>
      </ScrollView>
      {hasMore && (
        <LinearGradient
          testID="scroll-hint"
          {...FADE_DIRECTION}
          colors={[addOpacity(colors.card, 0), colors.card]}
          style={styles.fade}
        >
          <View style={styles.arrow}>
            <Icon name="chevron-forward" size={12} color="card" />
          </View>
        </LinearGradient>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { flex: 1 },
  grow: { flexGrow: 1 },
  fade: {
    position: "absolute",
    top: 0,
    right: 0,
    bottom: 0,
    width: 24,
    alignItems: "center",
    pointerEvents: "none",
  },
  arrow: {
    width: ARROW_SIZE,
    height: ARROW_SIZE,
    marginTop: (MIN_TOUCH_SIZE - ARROW_SIZE) / 2,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: colors.secondary,
  },
}));
