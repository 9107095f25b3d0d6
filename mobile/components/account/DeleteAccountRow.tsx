import { useState } from "react";

import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { SettingsRow } from "@/components/ui/SettingsRow";
import { useToast } from "@/components/ui/Toast";
import { useAppDispatch } from "@/hooks/useStore";
import { DELETION_CACHE_KEY, useDeleteAccountMutation } from "@/slices/account";
import { replaceSession } from "@/slices/sessionActions";

export function DeleteAccountRow() {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [deleteAccount, deletion] = useDeleteAccountMutation({ fixedCacheKey: DELETION_CACHE_KEY });

  function openDialog() {
    if (deletion.isError) deletion.reset();
    setIsDialogOpen(true);
  }

  async function confirmDeletion() {
    const { error } = await deleteAccount();
    if (error) return;
    await dispatch(replaceSession(null));
    showToast({ message: "Your account has been deleted." });
  }

  return (
    <>
      <SettingsRow
        icon="trash-outline"
        accent="red"
        label="Delete account"
        hint="Erase your data for good"
        onPress={openDialog}
      />
      <ConfirmDialog
        isOpen={isDialogOpen}
        title="Delete your account?"
        message="This erases your email address, follows, notification settings, feedback and any player claim, with its verified check. It can’t be undone."
        confirmLabel="Delete forever"
        cancelLabel="Keep account"
        isDestructive
        isLoading={deletion.isLoading}
        onConfirm={() => void confirmDeletion()}
        onCancel={() => setIsDialogOpen(false)}
        error={deletion.error}
      />
    </>
  );
}
