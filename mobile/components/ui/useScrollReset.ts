import type { FlashListRef } from "@shopify/flash-list";
import { type RefObject, useLayoutEffect, useRef } from "react";

/** When `contentKey` changes, scrolls a list that is beyond `offset` back to it. */
export function useScrollReset<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  contentKey: string | undefined,
  offset: number,
): void {
  const previousKey = useRef(contentKey);
  useLayoutEffect(() => {
    if (previousKey.current === contentKey) return;
    previousKey.current = contentKey;
    const list = listRef.current;
    if (list && list.getAbsoluteLastScrollOffset() > offset) {
      list.scrollToOffset({ offset, animated: false });
    }
  }, [listRef, contentKey, offset]);
}
