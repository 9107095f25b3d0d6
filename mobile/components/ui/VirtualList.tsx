import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, type RefObject, useRef } from "react";
import type { ScrollViewProps } from "react-native";

import { ListLayoutGuard } from "@/components/ui/ListLayoutGuard";
import { useScrollAnchors } from "@/components/ui/useScrollAnchors";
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
  /**
   * Makes the list keep its visible items in position when `data` changes, while its header is
   * scrolled away. Receives the keys of those items after each scroll.
   */
  onAnchorKeysChange?: (keys: string[]) => void;
}

function AnchoredList<Item>({
  listRef,
  onAnchorKeysChange,
  ...props
}: VirtualListProps<Item> & { listRef: RefObject<FlashListRef<Item> | null> }) {
  const drawDistance = useListDrawDistance();
  const handleScroll = useScrollAnchors(
    listRef,
    props.data.map(props.keyExtractor),
    onAnchorKeysChange,
  );
  return (
    <FlashList
      {...props}
      ref={listRef}
      drawDistance={drawDistance}
      keyboardShouldPersistTaps="handled"
      onScroll={onAnchorKeysChange && handleScroll}
      // FlashList's own anchoring follows an item that a new order moves, and loses one that moves far.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

/** A long list. It scrolls to the top when its tab is pressed again. */
export function VirtualList<Item>(props: VirtualListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);
  return (
    <ListLayoutGuard listRef={listRef}>
      <AnchoredList {...props} listRef={listRef} />
    </ListLayoutGuard>
  );
}
