import { useState } from "react";

import { Button } from "@/components/ui/Button";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import type { IconName } from "@/components/ui/Icon";

interface ConfirmedActionProps {
  label: string;
  icon: IconName;
  variant: "danger" | "secondary";
  title: string;
  message: string;
  confirmLabel: string;
  mutation: { isLoading: boolean; error?: unknown; reset: () => void };
  /** Starts `mutation`. On success the caller unmounts this component. */
  onConfirm: () => void;
}

/** A button for a request that destroys text. It asks first, and shows a failure in its dialog. */
export function ConfirmedAction({
  label,
  icon,
  variant,
  mutation,
  ...dialog
}: ConfirmedActionProps) {
  const [isOpen, setIsOpen] = useState(false);

  function closeDialog() {
    setIsOpen(false);
    mutation.reset();
  }

  return (
    <>
      <Button label={label} icon={icon} variant={variant} onPress={() => setIsOpen(true)} />
      <ConfirmDialog
        {...dialog}
        isOpen={isOpen}
        isDestructive
        isLoading={mutation.isLoading}
        onCancel={closeDialog}
        error={mutation.error}
      />
    </>
  );
}
