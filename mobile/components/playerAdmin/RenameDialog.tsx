import { type PlayerRename, playerRenameSchema } from "@chalkline/core/schemas/playerAdmin";
import type { Player } from "@chalkline/core/schemas/players";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { FormField } from "@/components/ui/FormField";
import { useToast } from "@/components/ui/Toast";
import { useRenamePlayerMutation } from "@/slices/adminPlayers";

export function RenameDialog({ player, onClose }: { player: Player; onClose: () => void }) {
  const showToast = useToast();
  const [renamePlayer, { error, isLoading }] = useRenamePlayerMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(playerRenameSchema),
    defaultValues: { name: player.name },
  });

  async function saveName({ name }: PlayerRename) {
    const result = await renamePlayer({ id: player.id, name });
    if (result.error) return;
    onClose();
    showToast({ message: "Name saved" });
  }

  const submitForm = () => void handleSubmit(saveName)();
  return (
    <ConfirmDialog
      isOpen
      title={`Rename ${player.name}`}
      message="The new name shows on the player’s page, and in rosters, box scores and recaps."
      confirmLabel="Save name"
      isLoading={isLoading}
      onConfirm={submitForm}
      onCancel={onClose}
      error={error}
    >
      <FormField
        control={control}
        name="name"
        label="Full name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </ConfirmDialog>
  );
}
