import type { ReactNode } from "react";

import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { type DeferredBundle, useDeferredBundle } from "@/hooks/useDeferredBundle";
import { NETWORK_ERROR } from "@/utils/apiError";

interface DeferredSheetProps {
  isOpen: boolean;
  onClose: () => void;
  children: (bundle: DeferredBundle) => ReactNode;
}

/** Renders a sheet of the deferred bundle, or offers to retry the bundle's download. */
export function DeferredSheet({ isOpen, onClose, children }: DeferredSheetProps): ReactNode {
  const { bundle, hasFailed, retry } = useDeferredBundle(isOpen);
  if (bundle) return children(bundle);
  return (
    <ConfirmDialog
      isOpen={isOpen && hasFailed}
      title="Couldn’t load this"
      message={NETWORK_ERROR.message}
      confirmLabel="Retry"
      onConfirm={retry}
      onCancel={onClose}
    />
  );
}
