import { useRef } from "react";
import type { GestureResponderEvent, ViewProps } from "react-native";

const DRAG_THRESHOLD = 6;

/** Responder props that report the x of a tap or a sideways drag. A vertical drag scrolls the page. */
export function useScrubbing(onScrub: (x: number) => void): ViewProps {
  const gestureRef = useRef({ viewLeft: 0, startX: 0, startY: 0, isScrubbing: false });

  function measureDrag({ nativeEvent }: GestureResponderEvent) {
    const { startX, startY } = gestureRef.current;
    return { dx: Math.abs(nativeEvent.pageX - startX), dy: Math.abs(nativeEvent.pageY - startY) };
  }

  // On Android, a move's `locationX` is relative to whichever view is now under the finger.
  function reportPosition({ nativeEvent }: GestureResponderEvent) {
    onScrub(nativeEvent.pageX - gestureRef.current.viewLeft);
  }

  return {
    onStartShouldSetResponder: () => true,
    onResponderGrant({ nativeEvent }) {
      gestureRef.current = {
        viewLeft: nativeEvent.pageX - nativeEvent.locationX,
        startX: nativeEvent.pageX,
        startY: nativeEvent.pageY,
        isScrubbing: false,
      };
    },
    onResponderMove(event) {
      const { dx, dy } = measureDrag(event);
      if (dx > DRAG_THRESHOLD && dx > dy) gestureRef.current.isScrubbing = true;
      if (gestureRef.current.isScrubbing) reportPosition(event);
    },
    onResponderTerminationRequest: () => !gestureRef.current.isScrubbing,
    onResponderRelease(event) {
      if (measureDrag(event).dy <= DRAG_THRESHOLD) reportPosition(event);
    },
  };
}
