import { type ComponentPropsWithRef, useLayoutEffect, useRef } from "react";
import { View } from "react-native";

/**
 * FlashList's cell. On the web a layout event arrives one timer late, at the handler that the cell
 * had when it was resized. FlashList throws if the list has since lost that handler's index, so
 * this passes the event to the current handler.
 */
export function ListCell({ onLayout, ...props }: ComponentPropsWithRef<typeof View>) {
  const currentOnLayout = useRef(onLayout);
  useLayoutEffect(() => {
    currentOnLayout.current = onLayout;
  }, [onLayout]);
  return <View {...props} onLayout={(event) => currentOnLayout.current?.(event)} />;
}
