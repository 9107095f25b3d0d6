import type { Game } from "@chalkline/core/schemas/games";
import { getTeamSport } from "@chalkline/core/games/sports";

import { buildLink } from "@/app/screenLink";
import { FOLLOW_MARK_SIZE, FollowCard } from "@/components/follows/FollowCard";
import { FollowedGame } from "@/components/follows/FollowedGame";
import { describeTeam } from "@/components/team/describeTeam";
import { TeamMark } from "@/components/ui/TeamMark";
import { Text } from "@/components/ui/Text";
import { useTeams } from "@/hooks/useTeams";

export function FollowedTeamCard({ teamId, game }: { teamId: string; game: Game | undefined }) {
  const { getTeam, conferences } = useTeams(getTeamSport(teamId));
  const team = getTeam(teamId);

  return (
    <FollowCard
      target={{ targetType: "team", targetId: teamId, name: team.short }}
      mark={<TeamMark team={team} size={FOLLOW_MARK_SIZE} />}
      badge={
        team.pollRank !== null && (
          <Text variant="smallLabel" color="secondary">{`#${team.pollRank}`}</Text>
        )
      }
      details={describeTeam(team, conferences)}
      link={buildLink("Team", { teamId })}
    >
      {game && <FollowedGame game={game} teamId={teamId} getTeam={getTeam} />}
    </FollowCard>
  );
}
