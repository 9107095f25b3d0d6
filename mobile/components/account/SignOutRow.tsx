import { useState } from "react";

import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { SettingsRow } from "@/components/ui/SettingsRow";
import { useToast } from "@/components/ui/Toast";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { signOut } from "@/slices/sessionActions";

/** Signs out, asking first if that would discard follow changes. */
export function SignOutRow() {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const hasUnsentChanges = useAppSelector(
    ({ followQueue }) => followQueue.queuedChanges.length + followQueue.heldUnfollows.length > 0,
  );

  function confirmSignOut() {
    void dispatch(signOut());
    showToast({ message: "You’re signed out." });
  }

  return (
    <>
      <SettingsRow
        icon="log-out-outline"
        accent="slate"
        label="Sign out"
        hint="Your follows stay on your account"
        onPress={hasUnsentChanges ? () => setIsDialogOpen(true) : confirmSignOut}
      />
      <ConfirmDialog
        isOpen={isDialogOpen}
        title="Sign out now?"
        message="Some follow changes haven’t synced yet. Signing out discards them."
        confirmLabel="Sign out anyway"
        isDestructive
        onConfirm={confirmSignOut}
        onCancel={() => setIsDialogOpen(false)}
      />
    </>
  );
}
