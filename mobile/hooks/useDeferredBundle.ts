import { useEffect, useState } from "react";

import type * as deferredBundle from "@/app/deferredBundle";
import { useAppSelector } from "@/hooks/useStore";
import { selectIsOnline } from "@/slices/device";

export type DeferredBundle = typeof deferredBundle;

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
