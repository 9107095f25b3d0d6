import type { ComponentProps } from "react";

import { ConfirmedAction } from "@/components/ui/ConfirmedAction";

/** Removes what an admin or an import has stated, after asking. */
export function ResetAction(
  props: Pick<ComponentProps<typeof ConfirmedAction>, "mutation" | "onConfirm">,
) {
  return (
    <ConfirmedAction
      {...props}
      label="Follow the games again"
      icon="refresh"
      variant="secondary"
      title="Follow the games again?"
      message="What was set or imported here is removed, and this bracket builds itself from its games."
      confirmLabel="Remove"
    />
  );
}
