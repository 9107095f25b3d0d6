import { findTwoTeamSeason } from "@chalkline/core/players/twoTeamSeason";
import type { PlayerDetail } from "@chalkline/core/schemas/players";

import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { Notice } from "@/components/ui/Notice";
import { useToast } from "@/components/ui/Toast";
import { useMergePlayerPagesMutation } from "@/slices/adminPlayers";

interface PlayerMergeDialogProps {
  kept: PlayerDetail;
  duplicate: PlayerDetail;
  onMerged: () => void;
  onCancel: () => void;
}

export function PlayerMergeDialog({ kept, duplicate, onMerged, onCancel }: PlayerMergeDialogProps) {
  const showToast = useToast();
  const [mergePages, { isLoading, error }] = useMergePlayerPagesMutation();
  const twoTeamSeason = findTwoTeamSeason(kept.seasons, duplicate.seasons);
  const hasTwoTeams = twoTeamSeason !== undefined;

  async function saveMerge() {
    const result = await mergePages({
      keptId: kept.player.id,
      duplicateId: duplicate.player.id,
      allowTwoTeams: hasTwoTeams,
    });
    if (result.error) return;
    showToast({ message: `Merged into ${kept.player.name}` });
    onMerged();
  }

  return (
    <ConfirmDialog
      isOpen
      isDestructive={hasTwoTeams}
      title={`Merge into ${kept.player.name}?`}
      message={`The games, followers and claims of ${duplicate.player.name} move over, and that page is removed. You can undo this under History.`}
      confirmLabel={hasTwoTeams ? "Merge anyway" : "Merge"}
      isLoading={isLoading}
      onConfirm={() => void saveMerge()}
      onCancel={onCancel}
      error={error}
    >
      {hasTwoTeams && (
        <Notice
          tone="warning"
          message={`They were on different teams in ${twoTeamSeason}, so they are probably two people.`}
        />
      )}
    </ConfirmDialog>
  );
}
