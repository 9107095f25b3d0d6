import type { ReactElement, RefObject } from "react";

export interface ListLayoutGuardProps {
  listRef: RefObject<{ getScrollableNode: () => unknown } | null>;
  children: ReactElement;
}
