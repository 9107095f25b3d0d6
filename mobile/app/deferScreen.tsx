import { type ComponentType, createElement } from "react";

import { ErrorState } from "@/components/ui/ErrorState";
import { Screen } from "@/components/ui/Screen";
import { SkeletonRows } from "@/components/ui/Skeleton";
import { type DeferredBundle, useDeferredBundle } from "@/hooks/useDeferredBundle";
import { NETWORK_ERROR } from "@/utils/apiError";

/** A screen of the deferred bundle. Unlike `React.lazy`, it can retry a failed download. */
export function deferScreen<Props extends object>(
  selectScreen: (bundle: DeferredBundle) => ComponentType<Props>,
  { isTab = false } = {},
) {
  return function DeferredScreen(props: Props) {
    const { bundle, hasFailed, retry } = useDeferredBundle();
    if (!bundle) {
      return (
        <Screen title="Chalkline" isTab={isTab}>
          {hasFailed ? <ErrorState error={NETWORK_ERROR} onRetry={retry} /> : <SkeletonRows />}
        </Screen>
      );
    }
    return (
      <bundle.GestureHandlerRootView>
        {createElement(selectScreen(bundle), props)}
      </bundle.GestureHandlerRootView>
    );
  };
}
