import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useRef } from "react";
import type { ScrollViewProps } from "react-native";

import { ListLayoutGuard } from "@/components/ui/ListLayoutGuard";
import { useListDrawDistance } from "@/hooks/useListDrawDistance";

interface VirtualListProps<Item> extends Pick<
  ScrollViewProps,
  "contentContainerStyle" | "keyboardDismissMode"
> {
  data: readonly Item[];
  renderItem: (info: { item: Item; index: number }) => ReactElement | null;
  keyExtractor: (item: Item) => string;
  /** Views are recycled only between items of one type. */
  getItemType?: (item: Item) => string;
  ListHeaderComponent?: ReactElement;
  ListFooterComponent?: ReactElement;
  ListEmptyComponent?: ReactElement;
  refreshing?: boolean;
  onRefresh?: () => void;
}

/** A long list. It scrolls to the top when its tab is pressed again. */
export function VirtualList<Item>(props: VirtualListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  const drawDistance = useListDrawDistance();
  useScrollToTop(listRef);
  return (
    <ListLayoutGuard listRef={listRef}>
      <FlashList
        {...props}
        ref={listRef}
        drawDistance={drawDistance}
        keyboardShouldPersistTaps="handled"
        // Otherwise the list follows an item that a new filter or order moves.
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </ListLayoutGuard>
  );
}
