import { useScrollToTop } from "@react-navigation/native";
import { useRef } from "react";
import { FlatList } from "react-native";

import type { VirtualListProps } from "./VirtualList";

/**
 * In a browser, FlashList loses its scroll position while another screen covers it, and its
 * recycled elements leave the reading order that keyboards and screen readers follow.
 */
export function VirtualList<Item>({ getItemType, ...props }: VirtualListProps<Item>) {
  const listRef = useRef<FlatList<Item>>(null);
  useScrollToTop(listRef);
  return (
    <FlatList
      {...props}
      ref={listRef}
      keyboardShouldPersistTaps="handled"
      windowSize={3}
      initialNumToRender={7}
    />
  );
}
