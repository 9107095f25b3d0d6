import { renderHook } from "@testing-library/react-native";

import { useScrubbing } from "./useScrubbing";

/** Starts a touch 50 points into a view whose left edge is at 20. */
function startTouch() {
  const onScrub = jest.fn();
  const handlers = renderHook(() => useScrubbing(onScrub)).result.current;
  handlers.onResponderGrant({ nativeEvent: { pageX: 70, pageY: 300, locationX: 50 } });
  return { onScrub, handlers };
}

test("a sideways drag stays relative to its view while it passes over another", () => {
  const { onScrub, handlers } = startTouch();
  handlers.onResponderMove({ nativeEvent: { pageX: 170, pageY: 304, locationX: 3 } });
  expect(onScrub).toHaveBeenCalledWith(150);
});

test("a vertical drag reports nothing", () => {
  const { onScrub, handlers } = startTouch();
  const event = { nativeEvent: { pageX: 72, pageY: 360, locationX: 52 } };
  handlers.onResponderMove(event);
  handlers.onResponderRelease(event);
  expect(onScrub).not.toHaveBeenCalled();
});
