import type { UnknownTeam } from "@chalkline/core/schemas/corrections";
import type { Team } from "@chalkline/core/schemas/teams";

import { ActionRow } from "@/components/admin/ActionRow";
import { AdminCard } from "@/components/admin/AdminCard";
import { Button } from "@/components/ui/Button";
import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { TeamMark } from "@/components/ui/TeamMark";
import { useToast } from "@/components/ui/Toast";
import { useMapTeamNameMutation } from "@/slices/corrections";
import { formatQuantity } from "@/utils/formatQuantity";

export interface TeamMapping {
  unknownTeam: UnknownTeam;
  team: Team;
}

/** Confirms a mapping. It is no dialog, because iOS cannot present one while the team sheet closes. */
export function TeamMappingPrompt({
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
    <AdminCard
      title={`Map “${unknownTeam.name}” to ${team.name}?`}
      subtitle="Its games, players and followers move over, and so does anything a feed sends under this name later. You can undo this under Mapped."
      leading={<TeamMark team={team} size={36} />}
    >
      <ErrorNotice error={error} />
      <ActionRow>
        <Button label="Cancel" variant="secondary" onPress={onClose} />
        <Button label="Map name" isLoading={isLoading} onPress={() => void saveMapping()} />
      </ActionRow>
    </AdminCard>
  );
}
