import { useIsFocused } from "@react-navigation/native";
import { Activity, useEffect } from "react";

import type { ListLayoutGuardProps } from "./ListLayoutGuard";

/**
 * Pauses a list's effects while its screen is covered. The screen then has `display: none`, so
 * FlashList would measure every row as empty and lose its scroll position.
 */
export function ListLayoutGuard({ listRef, children }: ListLayoutGuardProps) {
  const isFocused = useIsFocused();

  // A scroll that ended while the screen was covered has reported an offset of 0.
  useEffect(() => {
    const element = isFocused && listRef.current?.getScrollableNode();
    if (element instanceof Element) element.dispatchEvent(new Event("scroll"));
  }, [isFocused, listRef]);

  return <Activity mode={isFocused ? "visible" : "hidden"}>{children}</Activity>;
}
