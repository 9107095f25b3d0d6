import type { UnknownTeam } from "@chalkline/core/schemas/corrections";
import type { Team } from "@chalkline/core/schemas/teams";

import { formatQuantity } from "@/components/corrections/labels";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { Notice } from "@/components/ui/Notice";
import { useToast } from "@/components/ui/Toast";
import { useMapTeamNameMutation } from "@/slices/corrections";
import { getErrorMessage } from "@/utils/apiError";

export interface TeamMapping {
  unknownTeam: UnknownTeam;
  team: Team;
}

export function TeamMappingDialog({
  unknownTeam,
  team,
  onClose,
}: TeamMapping & { onClose: () => void }) {
  const showToast = useToast();
  const [mapTeamName, { isLoading, error }] = useMapTeamNameMutation();

  async function saveMapping() {
    const { data } = await mapTeamName({ unknownId: unknownTeam.id, teamId: team.id });
    if (!data) return;
    const moved = `Moved ${formatQuantity(data.movedGameCount, "game")} to ${team.name}`;
    const merged = `, merging ${formatQuantity(data.mergedGameCount, "duplicate")}`;
    showToast({ message: data.mergedGameCount > 0 ? moved + merged : moved });
    onClose();
  }

  return (
    <ConfirmDialog
      isOpen
      title={`Map “${unknownTeam.name}” to ${team.name}?`}
      message="Its games, players and followers move over, and so does anything a feed sends under this name later. This can’t be undone."
      confirmLabel="Map name"
      isLoading={isLoading}
      onConfirm={() => void saveMapping()}
      onCancel={onClose}
    >
      {error && <Notice tone="error" message={getErrorMessage(error)} />}
    </ConfirmDialog>
  );
}
