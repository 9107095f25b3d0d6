import type { ReactNode } from "react";

import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { type DeferredBundle, useDeferredBundle } from "@/hooks/useDeferredBundle";
import { NETWORK_ERROR } from "@/utils/apiError";

interface DeferredSheetProps {
  onClose: () => void;
  children: (bundle: DeferredBundle) => ReactNode;
}

/** Renders an open sheet of the deferred bundle, or offers to retry the bundle's download. */
export function DeferredSheet({ onClose, children }: DeferredSheetProps): ReactNode {
  const { bundle, hasFailed, retry } = useDeferredBundle();
  if (bundle) return children(bundle);
  return (
    <ConfirmDialog
      isOpen={hasFailed}
      title="Couldn’t load this"
      message={NETWORK_ERROR.message}
      confirmLabel="Retry"
      onConfirm={retry}
      onCancel={onClose}
    />
  );
}
