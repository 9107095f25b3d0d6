import type { MappedName } from "@chalkline/core/schemas/corrections";
import type { Team } from "@chalkline/core/schemas/teams";

import { ActionRow } from "@/components/admin/ActionRow";
import { AdminCard } from "@/components/admin/AdminCard";
import { formatTimestamp } from "@/components/admin/formatTimestamp";
import { StatusPill } from "@/components/admin/StatusPill";
import { ConfirmedAction } from "@/components/ui/ConfirmedAction";
import { TeamMark } from "@/components/ui/TeamMark";
import { useUndoTeamMappingMutation } from "@/slices/corrections";
import { formatQuantity } from "@/utils/formatQuantity";

export function MappedNameCard({ mapping, team }: { mapping: MappedName; team: Team }) {
  const [undoTeamMapping, mutation] = useUndoTeamMappingMutation();
  return (
    <AdminCard
      title={mapping.name}
      subtitle={`Mapped to ${team.name}\n${formatTimestamp(mapping.mappedAt)}`}
      leading={<TeamMark team={team} size={36} />}
      status={<StatusPill tone="neutral" label={formatQuantity(mapping.movedGameCount, "game")} />}
    >
      <ActionRow>
        <ConfirmedAction
          label="Undo mapping"
          icon="arrow-undo"
          variant="secondary"
          title="Undo this mapping?"
          message={`“${mapping.name}” becomes a team of its own again, and takes its games, players and followers back from ${team.name}.`}
          confirmLabel="Undo"
          mutation={mutation}
          onConfirm={() => void undoTeamMapping(mapping.id)}
        />
      </ActionRow>
    </AdminCard>
  );
}
