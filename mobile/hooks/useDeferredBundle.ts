import { useEffect, useState } from "react";

import type * as deferredBundle from "@/app/deferredBundle";
import { useAppSelector } from "@/hooks/useStore";
import { selectIsOnline } from "@/slices/device";

export type DeferredBundle = typeof deferredBundle;

/** Leaves the network and the CPU to the first screen while it settles. */
const PRELOAD_DELAY_MS = 1000;

let loadedBundle: DeferredBundle | undefined;

async function loadBundle(): Promise<DeferredBundle> {
  loadedBundle ??= await import("@/app/deferredBundle");
  return loadedBundle;
}

/** Loads the code that the first screen does without, once `isNeeded`. Reconnecting tries again. */
export function useDeferredBundle(isNeeded = true) {
  const isOnline = useAppSelector(selectIsOnline);
  const [bundle, setBundle] = useState(loadedBundle);
  const [attempt, setAttempt] = useState(0);
  const [failedAttempt, setFailedAttempt] = useState<number | null>(null);

  useEffect(() => {
    if (isNeeded && !bundle) loadBundle().then(setBundle, () => setFailedAttempt(attempt));
  }, [isNeeded, bundle, attempt, isOnline]);

  return { bundle, hasFailed: failedAttempt === attempt, retry: () => setAttempt(attempt + 1) };
}

/** Loads the deferred bundle soon after `isReady`, so that its screens open without a connection. */
export function usePreloadDeferredBundle(isReady: boolean): void {
  const isOnline = useAppSelector(selectIsOnline);
  useEffect(() => {
    if (!isReady) return;
    // The screen that needs the bundle reports a failure, and tries again.
    const timer = setTimeout(() => void loadBundle().catch(() => undefined), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isReady, isOnline]);
}
