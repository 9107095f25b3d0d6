import { useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import type { Point } from "@/components/bracket/layout";
import {
  centerOn,
  clampTransform,
  type Frame,
  getFitScale,
  type ViewTransform,
  zoomAround,
} from "@/components/bracket/viewTransform";
import { cancelPressAfterDrag } from "@/utils/cancelPressAfterDrag";

const ANIMATION = { duration: 300, easing: Easing.out(Easing.cubic) };
/** A released drag glides on for the distance that it would cover in this time. */
const GLIDE_SECONDS = 0.1;

/** Pan and zoom of the tree. The state is in shared values, so moving it renders nothing. */
export function usePanZoom(frame: Frame, getOpeningTransform: () => ViewTransform) {
  const [openingTransform] = useState(getOpeningTransform);
  const transform = useSharedValue(openingTransform);
  const isPointerDown = useSharedValue(false);

  function animateTo(target: ViewTransform) {
    "worklet";
    transform.set(withTiming({ ...target }, ANIMATION));
  }

  function getPannedTransform(deltaX: number, deltaY: number) {
    "worklet";
    const { x, y, scale } = transform.get();
    return clampTransform({ x: x + deltaX, y: y + deltaY, scale }, frame);
  }

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onBegin(() => isPointerDown.set(true))
    .onChange(({ changeX, changeY }) => transform.set(getPannedTransform(changeX, changeY)))
    .onEnd(({ velocityX, velocityY }) => {
      scheduleOnRN(cancelPressAfterDrag);
      animateTo(getPannedTransform(velocityX * GLIDE_SECONDS, velocityY * GLIDE_SECONDS));
    })
    .onFinalize(() => isPointerDown.set(false));

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    transform.set(zoomAround(transform.get(), scaleChange, { x: focalX, y: focalY }, frame));
  });

  const treeStyle = useAnimatedStyle(() => {
    const { x, y, scale } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  const viewportCenter = { x: frame.viewport.width / 2, y: frame.viewport.height / 2 };
  return {
    gesture: Gesture.Simultaneous(pan, pinch),
    treeStyle,
    zoomBy: (factor: number) =>
      animateTo(zoomAround(transform.get(), factor, viewportCenter, frame)),
    fitToScreen: () => animateTo(centerOn(viewportCenter, getFitScale(frame), frame)),
    applyWheel: (deltaX: number, factor: number, focus: Point) =>
      transform.set(zoomAround(getPannedTransform(-deltaX, 0), factor, focus, frame)),
    /** For keyboard focus. A press also focuses its node, and must not move it away. */
    revealPoint: (point: Point) => {
      if (isPointerDown.get()) return;
      animateTo(centerOn(point, transform.get().scale, frame));
    },
  };
}
