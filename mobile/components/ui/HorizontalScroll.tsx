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
const HINT_EDGES = {
  left: { icon: "chevron-back", start: { x: 1, y: 0 }, end: { x: 0, y: 0 } },
  right: { icon: "chevron-forward", start: { x: 0, y: 0 }, end: { x: 1, y: 0 } },
} as const;

type HintEdge = keyof typeof HINT_EDGES;

function ScrollHint({ edge, headerHeight }: { edge: HintEdge; headerHeight: number }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { icon, ...direction } = HINT_EDGES[edge];
  return (
    <LinearGradient
      testID="scroll-hint"
      {...direction}
      colors={[addOpacity(colors.card, 0), colors.card]}
      style={[styles.fade, { [edge]: 0 }]}
    >
      <View style={[styles.arrow, { marginTop: (headerHeight - ARROW_SIZE) / 2 }]}>
        <Icon name={icon} size={12} color="card" />
      </View>
    </LinearGradient>
  );
}

interface HorizontalScrollProps {
  /** The height of the table's first row, in which the arrow is centred. */
  headerHeight?: number;
  /** Keeps the last column in view as columns are added. The hint then points to the first. */
  startsAtEnd?: boolean;
  children: ReactNode;
}

/** Scrolls a table on a card sideways. While more is hidden, its edge fades and shows an arrow. */
export function HorizontalScroll({
  headerHeight = MIN_TOUCH_SIZE,
  startsAtEnd,
  children,
}: HorizontalScrollProps) {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const metrics = useRef({ frameWidth: Infinity, contentWidth: 0, offset: 0 });
  const [hintEdge, setHintEdge] = useState<HintEdge | null>(null);

  function updateMetrics(change: Partial<typeof metrics.current>) {
    const { frameWidth, contentWidth, offset } = Object.assign(metrics.current, change);
    if (contentWidth - frameWidth - offset >= MIN_HIDDEN_WIDTH) setHintEdge("right");
    else setHintEdge(startsAtEnd && offset >= MIN_HIDDEN_WIDTH ? "left" : null);
  }

  function handleContentSizeChange(contentWidth: number) {
    updateMetrics({ contentWidth });
    if (startsAtEnd) scrollRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <View style={styles.frame}>
      <ScrollView
        ref={scrollRef}
        horizontal
        tabIndex={0}
        bounces={false}
        scrollEventThrottle={16}
        onLayout={({ nativeEvent }) => updateMetrics({ frameWidth: nativeEvent.layout.width })}
        onContentSizeChange={handleContentSizeChange}
        onScroll={({ nativeEvent }) => updateMetrics({ offset: nativeEvent.contentOffset.x })}
        contentContainerStyle={styles.grow}
      >
        <View style={styles.grow}>{children}</View>
      </ScrollView>
      {hintEdge && <ScrollHint edge={hintEdge} headerHeight={headerHeight} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { flex: 1 },
  grow: { flexGrow: 1 },
  fade: {
    position: "absolute",
    top: 0,
    bottom: 0,
    width: 24,
    alignItems: "center",
    pointerEvents: "none",
  },
  arrow: {
    width: ARROW_SIZE,
    height: ARROW_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: colors.secondary,
  },
}));
