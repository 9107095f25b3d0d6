import { formatRelativeDate } from "@chalkline/core/format/dates";
import type { UnknownTeam } from "@chalkline/core/schemas/corrections";

import { ActionRow } from "@/components/admin/ActionRow";
import { AdminCard } from "@/components/admin/AdminCard";
import { StatusPill } from "@/components/admin/StatusPill";
import { Button } from "@/components/ui/Button";
import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { IconTile } from "@/components/ui/IconTile";
import { useToday } from "@/hooks/useClock";
import { useConfirmOpponentMutation } from "@/slices/corrections";
import { formatQuantity } from "@/utils/formatQuantity";

interface UnknownTeamCardProps {
  team: UnknownTeam;
  opponentName: string;
  onMap: () => void;
}

export function UnknownTeamCard({ team, opponentName, onMap }: UnknownTeamCardProps) {
  const today = useToday();
  const [confirmOpponent, { isLoading, error }] = useConfirmOpponentMutation();
  return (
    <AdminCard
      title={team.name}
      subtitle={`${formatRelativeDate(team.latestDate, today)} vs ${opponentName}`}
      leading={<IconTile icon="pricetag" accent={team.isConfirmed ? "slate" : "amber"} />}
      status={<StatusPill tone="neutral" label={formatQuantity(team.gameCount, "game")} />}
    >
      <ErrorNotice error={error} />
      <ActionRow>
        {!team.isConfirmed && (
          <Button
            variant="secondary"
            label="Not Division I"
            aria-label={`Not Division I: ${team.name}`}
            isLoading={isLoading}
            onPress={() => void confirmOpponent(team.id)}
          />
        )}
        <Button
          variant={team.isConfirmed ? "secondary" : "primary"}
          label="Map"
          icon="link"
          aria-label={`Map ${team.name}`}
          onPress={onMap}
        />
      </ActionRow>
    </AdminCard>
  );
}
