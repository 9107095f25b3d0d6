import { type ComponentType, createElement } from "react";

import { type DeferredBundle, useDeferredBundle } from "@/app/web/useDeferredBundle";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { NETWORK_ERROR } from "@/utils/apiError";

/** Wraps a sheet of the deferred bundle. Opening it offers to retry a failed download. */
export function deferSheet<Props extends { isOpen: boolean; onClose: () => void }>(
  selectSheet: (bundle: DeferredBundle) => ComponentType<Props>,
): ComponentType<Props> {
  return function DeferredSheet(props) {
    const { bundle, hasFailed, retry } = useDeferredBundle(props.isOpen);
    if (bundle) return createElement(selectSheet(bundle), props);
    return (
      <ConfirmDialog
        isOpen={props.isOpen && hasFailed}
        title="Couldn’t load this"
        message={NETWORK_ERROR.message}
        confirmLabel="Retry"
        onConfirm={retry}
        onCancel={props.onClose}
      />
    );
  };
}
