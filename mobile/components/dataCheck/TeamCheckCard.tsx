import { formatRecord } from "@chalkline/core/format/teamRecord";
import type { TeamCheck } from "@chalkline/core/schemas/dataCheck";

import { buildLink } from "@/app/screenLink";
import { ActionRow } from "@/components/admin/ActionRow";
import { AdminCard } from "@/components/admin/AdminCard";
import { describeDifference } from "@/components/dataCheck/describeDifference";
import { LikelyGameRow } from "@/components/dataCheck/LikelyGameRow";
import { Button } from "@/components/ui/Button";
import { Pill } from "@/components/ui/Pill";
import { TeamMark } from "@/components/ui/TeamMark";
import { Text } from "@/components/ui/Text";
import type { GetTeam } from "@/hooks/useTeams";

interface TeamCheckCardProps {
  check: TeamCheck;
  season: number | undefined;
  getTeam: GetTeam;
}

export function TeamCheckCard({ check, season, getTeam }: TeamCheckCardProps) {
  const { teamId, official, counted, likelyGames } = check;
  const team = getTeam(teamId);
  return (
    <AdminCard
      title={team.name}
      subtitle={`NCAA ${formatRecord(official)} · Our games ${formatRecord(counted)}`}
      leading={<TeamMark team={team} size={36} />}
      status={<Pill accent="amber" label={describeDifference(check)} />}
    >
      {likelyGames.map((game, index) => (
        <LikelyGameRow key={index} game={game} teamId={teamId} getTeam={getTeam} />
      ))}
      {likelyGames.length === 0 && (
        <Text variant="small" color="secondary">
          No game stands out. Compare the schedule with the school’s own.
        </Text>
      )}
      <ActionRow>
        <Button
          variant="secondary"
          label="Schedule"
          aria-label={`${team.short} schedule`}
          link={buildLink("Team", { teamId, season })}
        />
        <Button
          variant="secondary"
          label="Add a game"
          aria-label={`Add a game for ${team.short}`}
          link={buildLink("AdminNewGame", { sport: team.sport, homeId: teamId })}
        />
      </ActionRow>
    </AdminCard>
  );
}
