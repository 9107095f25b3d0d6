import { useEffect, useState } from "react";

import type * as deferredBundle from "@/app/web/deferredBundle";
import { isBuildOutdated } from "@/app/web/isBuildOutdated";
import { useAppSelector } from "@/hooks/useStore";
import { selectIsOnline } from "@/slices/device";

export type DeferredBundle = typeof deferredBundle;

let loadedBundle: DeferredBundle | undefined;

export async function loadDeferredBundle(): Promise<DeferredBundle> {
  loadedBundle ??= await import("@/app/web/deferredBundle");
  return loadedBundle;
}

/** Loads the code that the first screen does without, once `isNeeded`. Reconnecting tries again. */
export function useDeferredBundle(isNeeded = true) {
  const isOnline = useAppSelector(selectIsOnline);
  const [bundle, setBundle] = useState(loadedBundle);
  const [attempt, setAttempt] = useState(0);
  const [failedAttempt, setFailedAttempt] = useState<number | null>(null);

  useEffect(() => {
    if (!isNeeded || bundle) return;
    loadDeferredBundle().then(setBundle, async () => {
      // A deploy removes the previous build's bundle, so no retry could succeed.
      if (await isBuildOutdated()) location.reload();
      else setFailedAttempt(attempt);
    });
  }, [isNeeded, bundle, attempt, isOnline]);

  return { bundle, hasFailed: failedAttempt === attempt, retry: () => setAttempt(attempt + 1) };
}
