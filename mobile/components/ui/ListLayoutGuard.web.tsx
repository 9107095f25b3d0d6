import { useIsFocused } from "@react-navigation/native";
import { Activity, useEffect, useState } from "react";

import type { ListLayoutGuardProps } from "@/components/ui/listLayoutGuardProps";

/** Reports whether the effects of the enclosing `Activity` are mounted. */
function EffectObserver({ onChange }: { onChange: (areEffectsMounted: boolean) => void }) {
  useEffect(() => {
    onChange(true);
    return () => onChange(false);
  }, [onChange]);
  return null;
}

/**
 * Pauses a list while its screen is covered. The screen then has `display: none`, so FlashList
 * would measure every row as empty and lose its scroll position.
 */
export function ListLayoutGuard({ listRef, children }: ListLayoutGuardProps) {
  const isFocused = useIsFocused();
  const [areEffectsMounted, setAreEffectsMounted] = useState(isFocused);
  const [list, setList] = useState(children);

  // Without its effects FlashList keeps the indices of its rendered rows, which shorter data would
  // not have. It therefore receives new props only while they are mounted.
  if (isFocused && areEffectsMounted && list !== children) setList(children);

  // A scroll that ended while the screen was covered has reported an offset of 0.
  useEffect(() => {
    const element = isFocused && listRef.current?.getScrollableNode();
    if (element instanceof Element) element.dispatchEvent(new Event("scroll"));
  }, [isFocused, listRef]);

  return (
    <Activity mode={isFocused ? "visible" : "hidden"}>
      {list}
      <EffectObserver onChange={setAreEffectsMounted} />
    </Activity>
  );
}
