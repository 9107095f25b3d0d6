import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { RADII, SPACING } from "@/constants/layout";
import { BRAND } from "@/constants/theme";
import { cancelPressAfterDrag } from "@/utils/cancelPressAfterDrag";

/** Points of movement that decide between a swipe and a scroll. */
const ACTIVATION_DISTANCE = 12;
const UNFOLLOW_DISTANCE = 96;
/** A flick counts as the distance that it would cover in this many more seconds. */
const FLICK_PROJECTION_SECONDS = 0.1;
const TIMING = { duration: 180 };

interface SwipeToUnfollowProps {
  onUnfollow: () => void;
  children: ReactNode;
}

/** Calls `onUnfollow` once `children` have been swiped off to the left. */
export function SwipeToUnfollow({ onUnfollow, children }: SwipeToUnfollowProps) {
  const [width, setWidth] = useState(0);
  const offset = useSharedValue(0);

  const swipe = Gesture.Pan()
    .withTestId("unfollow-swipe")
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(Math.min(0, translationX)))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      scheduleOnRN(cancelPressAfterDrag);
      const distance = -(translationX + velocityX * FLICK_PROJECTION_SECONDS);
      if (isCompleted && distance >= UNFOLLOW_DISTANCE) {
        offset.set(withTiming(-width, TIMING, () => scheduleOnRN(onUnfollow)));
      } else {
        offset.set(withTiming(0, TIMING));
      }
    });

  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const actionStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, -offset.get() / UNFOLLOW_DISTANCE),
  }));

  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.action, actionStyle]}>
        <Icon name="remove-circle-outline" style={styles.actionLabel} />
        <Text variant="smallLabel" style={styles.actionLabel}>
          Unfollow
        </Text>
      </Animated.View>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={contentStyle}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  action: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: 6,
    paddingRight: SPACING.gutter,
    borderRadius: RADII.card + 1,
    backgroundColor: BRAND.live,
  },
  actionLabel: { color: BRAND.white },
});
