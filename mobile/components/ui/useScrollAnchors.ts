import type { FlashListRef } from "@shopify/flash-list";
import { type RefObject, useEffect, useLayoutEffect, useRef } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native";

const SCROLL_END_DELAY_MS = 150;

/** A visible item, and its distance from the top of the list's content. */
interface Anchor {
  key: string;
  top: number;
}

function getItemTop<Item>(list: FlashListRef<Item>, index: number): number {
  return list.getFirstItemOffset() + (list.getLayout(index)?.y ?? 0);
}

/** The items that are visible at `scrollOffset`, or none while the header is. */
function findAnchors<Item>(
  list: FlashListRef<Item>,
  keys: string[],
  scrollOffset: number,
): Anchor[] {
  if (scrollOffset <= list.getFirstItemOffset()) return [];
  const viewportBottom = scrollOffset + list.getWindowSize().height;
  const items = keys.map((key, index) => ({ key, top: getItemTop(list, index) }));
  return items.filter(
    ({ top }, index) => top < viewportBottom && (items[index + 1]?.top ?? Infinity) > scrollOffset,
  );
}

/** The anchor with the median displacement, so that one item that moved elsewhere is not followed. */
function findMedianAnchor<Item>(list: FlashListRef<Item>, keys: string[], anchors: Anchor[]) {
  const remainingAnchors = anchors
    .map(({ key, top }) => ({ top, index: keys.indexOf(key) }))
    .filter(({ index }) => index >= 0)
    .map(({ top, index }) => ({ top, index, displacement: getItemTop(list, index) - top }))
    .sort((a, b) => a.displacement - b.displacement);
  return remainingAnchors[Math.floor(remainingAnchors.length / 2)];
}

/**
 * Scrolls a list whose items have `keys` so that the visible ones keep their position on screen when
 * those above them change, unless `contentKey` changes too. Returns the list's `onScroll` handler.
 */
export function useScrollAnchors<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  keys: string[],
  contentKey: string | undefined,
  onScrollEnd?: (anchorKeys: string[]) => void,
) {
  const lastScroll = useRef({ offset: 0, anchors: [] as Anchor[], contentKey });
  const scrollEndTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useLayoutEffect(() => {
    if (lastScroll.current.contentKey !== contentKey) return;
    const list = listRef.current;
    const { offset, anchors } = lastScroll.current;
    const anchor = list && findMedianAnchor(list, keys, anchors);
    if (!anchor || Math.abs(anchor.displacement) < 1) return;
    void list.scrollToIndex({
      index: anchor.index,
      viewOffset: offset - anchor.top,
      animated: false,
    });
  }, [listRef, keys, contentKey]);

  useEffect(() => () => clearTimeout(scrollEndTimer.current), []);

  return function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    if (!listRef.current) return;
    const offset = nativeEvent.contentOffset.y;
    const anchors = findAnchors(listRef.current, keys, offset);
    lastScroll.current = { offset, anchors, contentKey };
    clearTimeout(scrollEndTimer.current);
    scrollEndTimer.current = setTimeout(
      () => onScrollEnd?.(anchors.map(({ key }) => key)),
      SCROLL_END_DELAY_MS,
    );
  };
}
