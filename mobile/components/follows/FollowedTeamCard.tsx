import type { Game } from "@chalkline/core/schemas/games";
import { getTeamSport, SPORT_LABELS } from "@chalkline/core/sports";
import { formatRecord } from "@chalkline/core/teamRecord";
import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { FOLLOW_MARK_SIZE, FollowCard } from "@/components/follows/FollowCard";
import { GameRow } from "@/components/scores/GameRow";
import { TeamMark } from "@/components/ui/TeamMark";
import { Text } from "@/components/ui/Text";
import { RADII, SPACING } from "@/constants/layout";
import { useTeams } from "@/hooks/useTeams";
import { createThemedStyles } from "@/hooks/useTheme";
import { joinDetails } from "@/utils/joinDetails";

export function FollowedTeamCard({ teamId, game }: { teamId: string; game: Game | undefined }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { getTeam, conferences } = useTeams(getTeamSport(teamId));
  const team = getTeam(teamId);
  const conference = conferences.find(({ id }) => id === team.conferenceId);
  const { wins, losses, ties } = team.record;
  const record = wins + losses + ties > 0 ? formatRecord(team.record) : null;

  return (
    <FollowCard
      target={{ targetType: "team", targetId: teamId, name: team.short }}
      mark={<TeamMark team={team} size={FOLLOW_MARK_SIZE} />}
      badge={
        team.pollRank !== null && (
          <Text variant="smallLabel" color="secondary">{`#${team.pollRank}`}</Text>
        )
      }
      details={joinDetails(SPORT_LABELS[team.sport], conference?.name, record)}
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
