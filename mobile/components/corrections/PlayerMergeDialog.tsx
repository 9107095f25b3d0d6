import type { Player } from "@chalkline/core/schemas/players";

import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { useToast } from "@/components/ui/Toast";
import { useMergePlayersMutation } from "@/slices/corrections";

interface PlayerMergeDialogProps {
  kept: Player;
  duplicate: Player;
  onMerged: () => void;
  onCancel: () => void;
}

export function PlayerMergeDialog({ kept, duplicate, onMerged, onCancel }: PlayerMergeDialogProps) {
  const showToast = useToast();
  const [mergePlayers, { isLoading, error }] = useMergePlayersMutation();

  async function saveMerge() {
    const result = await mergePlayers({ keptId: kept.id, duplicateId: duplicate.id });
    if (result.error) return;
    showToast({ message: `Merged into ${kept.name}` });
    onMerged();
  }

  return (
    <ConfirmDialog
      isOpen
      isDestructive
      title={`Merge into ${kept.name}?`}
      message={`The games, followers and claims of ${duplicate.name} move over, and that page is deleted. This can’t be undone.`}
      confirmLabel="Merge"
      isLoading={isLoading}
      onConfirm={() => void saveMerge()}
      onCancel={onCancel}
      error={error}
    />
  );
}
