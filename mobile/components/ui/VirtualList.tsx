import { useScrollToTop } from "@react-navigation/native";
import { AnimatedFlashList, FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, type RefObject, useRef } from "react";
import { Animated, type ScrollViewProps } from "react-native";

import type { HeaderFold } from "@/components/ui/FoldingHeader";
import { ListCell } from "@/components/ui/ListCell";
import { ListLayoutGuard } from "@/components/ui/ListLayoutGuard";
import { useScrollAnchors } from "@/components/ui/useScrollAnchors";
import { useScrollReset } from "@/components/ui/useScrollReset";
import { NATIVE_DRIVER } from "@/constants/animation";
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
  /** Identifies what `data` lists. When it changes, the list returns to its first item. */
  contentKey?: string;
  /** The state of the `FoldingHeader` that this list's scrolling folds. */
  headerFold?: HeaderFold;
}

function AnchoredList<Item>({
  listRef,
  onAnchorKeysChange,
  contentKey,
  headerFold,
  ...props
}: VirtualListProps<Item> & { listRef: RefObject<FlashListRef<Item> | null> }) {
  const drawDistance = useListDrawDistance();
  const handleScroll = useScrollAnchors(
    listRef,
    props.data.map(props.keyExtractor),
    contentKey,
    onAnchorKeysChange,
  );
  useScrollReset(listRef, contentKey, headerFold?.height ?? 0);

  const listener = onAnchorKeysChange && handleScroll;
  const onScroll = headerFold
    ? Animated.event([{ nativeEvent: { contentOffset: { y: headerFold.scrollOffset } } }], {
        ...NATIVE_DRIVER,
        listener,
      })
    : listener;
  const List = headerFold ? (AnimatedFlashList as typeof FlashList) : FlashList;
  return (
    <List
      {...props}
      ref={listRef}
      CellRendererComponent={ListCell}
      drawDistance={drawDistance}
      keyboardShouldPersistTaps="handled"
      onScroll={onScroll}
      progressViewOffset={headerFold?.height}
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
