import { useState } from "react";

import type { RootState } from "@/app/store";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { SettingsRow } from "@/components/ui/SettingsRow";
import { useToast } from "@/components/ui/Toast";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { signOut } from "@/slices/sessionActions";

function selectUnsavedWorkMessage({ drafts, followQueue }: RootState): string | null {
  if (Object.keys(drafts).length > 0) return "You have unsaved changes in Admin.";
  const unsentCount = followQueue.queuedChanges.length + followQueue.heldUnfollows.length;
  return unsentCount > 0 ? "Some follow changes haven’t synced yet." : null;
}

/** Signs out, asking first if that would discard drafts or follow changes. */
export function SignOutRow() {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const unsavedWorkMessage = useAppSelector(selectUnsavedWorkMessage);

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
        onPress={unsavedWorkMessage ? () => setIsDialogOpen(true) : confirmSignOut}
      />
      <ConfirmDialog
        isOpen={isDialogOpen}
        title="Sign out now?"
        message={
          unsavedWorkMessage
            ? `${unsavedWorkMessage} Signing out discards them.`
            : "Your changes are saved now, so signing out loses nothing."
        }
        confirmLabel="Sign out anyway"
        isDestructive
        onConfirm={confirmSignOut}
        onCancel={() => setIsDialogOpen(false)}
      />
    </>
  );
}
