import { useEffect } from "react";

import { loadDeferredBundle } from "@/app/web/useDeferredBundle";
import { useAppSelector } from "@/hooks/useStore";
import { selectIsOnline } from "@/slices/device";

/** Leaves the network and the CPU to the first screen while it settles. */
const PRELOAD_DELAY_MS = 1000;

/** Loads the deferred bundle soon after `isReady`, so that its screens open without a connection. */
export function usePreloadScreens(isReady: boolean): void {
  const isOnline = useAppSelector(selectIsOnline);
  useEffect(() => {
    if (!isReady) return;
    // The screen that needs the bundle reports a failure, and tries again.
    const timer = setTimeout(
      () => void loadDeferredBundle().catch(() => undefined),
      PRELOAD_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [isReady, isOnline]);
}
