import type { FollowedPlayer } from "@chalkline/core/schemas/follows";
import { getTeamSport, SPORT_LABELS } from "@chalkline/core/games/sports";
import { useNavigation } from "@react-navigation/native";

import { FOLLOW_MARK_SIZE, FollowCard } from "@/components/follows/FollowCard";
import { IconTile } from "@/components/ui/IconTile";
import { TeamMark } from "@/components/ui/TeamMark";
import { VerifiedCheck } from "@/components/ui/VerifiedCheck";
import { useTeams } from "@/hooks/useTeams";
import { joinDetails } from "@/utils/joinDetails";

interface FollowedPlayerCardProps {
  playerId: string;
  player: FollowedPlayer;
}

export function FollowedPlayerCard({ playerId, player }: FollowedPlayerCardProps) {
  const navigation = useNavigation();
  const { getTeam } = useTeams(getTeamSport(player.teamId ?? ""));
  const team = player.teamId === null ? null : getTeam(player.teamId);
  return (
    <FollowCard
      target={{ targetType: "player", targetId: playerId, name: player.name }}
      mark={
        team ? (
          <TeamMark team={team} size={FOLLOW_MARK_SIZE} />
        ) : (
          <IconTile icon="person" accent="slate" size={FOLLOW_MARK_SIZE} />
        )
      }
      badge={player.verified && <VerifiedCheck />}
      details={joinDetails(
        team && `${team.short} ${SPORT_LABELS[team.sport].toLowerCase()}`,
        player.number && `#${player.number}`,
        player.position,
      )}
      onPress={() => navigation.navigate("Player", { playerId })}
    />
  );
}
