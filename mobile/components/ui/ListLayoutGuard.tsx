import type { ReactNode, RefObject } from "react";

export interface ListLayoutGuardProps {
  listRef: RefObject<{ getScrollableNode: () => unknown } | null>;
  children: ReactNode;
}

/** On a phone, a covered screen keeps its layout, so a list needs no guard. */
export function ListLayoutGuard({ children }: ListLayoutGuardProps): ReactNode {
  return children;
}
