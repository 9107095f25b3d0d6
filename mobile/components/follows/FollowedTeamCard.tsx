import type { Game } from "@chalkline/core/schemas/games";
import { getTeamSport } from "@chalkline/core/games/sports";
import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { FOLLOW_MARK_SIZE, FollowCard } from "@/components/follows/FollowCard";
import { describeTeam } from "@/components/team/describeTeam";
import { GameRow } from "@/components/team/GameRow";
import { TeamMark } from "@/components/ui/TeamMark";
import { Text } from "@/components/ui/Text";
import { RADII, SPACING } from "@/constants/layout";
import { useTeams } from "@/hooks/useTeams";
import { createThemedStyles } from "@/hooks/useTheme";

export function FollowedTeamCard({ teamId, game }: { teamId: string; game: Game | undefined }) {
  const styles = useStyles();
  const navigation = useNavigation();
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
      onPress={() => navigation.navigate("Team", { teamId })}
    >
      {game && (
        <View style={styles.game}>
          <GameRow game={game} teamId={teamId} getTeam={getTeam} />
        </View>
      )}
    </FollowCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  game: {
    margin: SPACING.gap,
    marginTop: 0,
    borderRadius: RADII.control,
    backgroundColor: colors.inset,
  },
}));
