import { type ComponentType, createElement } from "react";

import { TAB_SCREENS } from "@/app/screenRegistry";
import { useDeferredBundle } from "@/app/web/useDeferredBundle";
import { ErrorState } from "@/components/ui/ErrorState";
import { Screen } from "@/components/ui/Screen";
import { SkeletonRows } from "@/components/ui/Skeleton";
import { NETWORK_ERROR } from "@/utils/apiError";

/** Wraps the deferred bundle's screen in `file`. Unlike `React.lazy`, it can retry a failed download. */
export function deferScreen(file: string): ComponentType {
  const isTab = Object.values(TAB_SCREENS).some((entry) => entry.file === file);
  return function DeferredScreen(props) {
    const { bundle, hasFailed, retry } = useDeferredBundle();
    if (bundle) return createElement(bundle.requireScreen(file), props);
    return (
      <Screen title="Chalkline" isTab={isTab}>
        {hasFailed ? <ErrorState error={NETWORK_ERROR} onRetry={retry} /> : <SkeletonRows />}
      </Screen>
    );
  };
}
