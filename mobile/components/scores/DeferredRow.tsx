import { type ReactNode, useDeferredValue } from "react";

interface DeferredRowProps {
  contentKey: string;
  isDeferrable: boolean;
  children: ReactNode;
}

/** When `contentKey` changes, a deferrable row renders in the background, after the others are drawn. */
export function DeferredRow({ contentKey, isDeferrable, children }: DeferredRowProps) {
  const deferredKey = useDeferredValue(contentKey);
  const deferredChildren = useDeferredValue(children);
  return isDeferrable && deferredKey !== contentKey ? deferredChildren : children;
}
