import { type ComponentProps, useState } from "react";

import { Button } from "@/components/ui/Button";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";

interface ConfirmedActionProps extends Pick<
  ComponentProps<typeof Button>,
  "label" | "icon" | "variant"
> {
  title: string;
  message: string;
  confirmLabel: string;
  /** The request that `onConfirm` starts, if any. */
  mutation?: { isLoading: boolean; error?: unknown; reset: () => void };
  /** On success the caller unmounts this component. */
  onConfirm: () => void;
}

/** A button for a destructive action. It asks first, and shows a failure in its dialog. */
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
    mutation?.reset();
  }

  return (
    <>
      <Button label={label} icon={icon} variant={variant} onPress={() => setIsOpen(true)} />
      <ConfirmDialog
        {...dialog}
        isOpen={isOpen}
        isDestructive
        isLoading={mutation?.isLoading}
        error={mutation?.error}
        onCancel={closeDialog}
      />
    </>
  );
}
