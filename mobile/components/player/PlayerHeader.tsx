import type { Player } from "@chalkline/core/schemas/players";
import { getTeamSport, SPORT_LABELS } from "@chalkline/core/games/sports";
import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { FollowButton } from "@/components/follows/FollowButton";
import { ProfileHeader } from "@/components/stats/ProfileHeader";
import type { Stat } from "@/components/stats/StatFigure";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { VerifiedCheck } from "@/components/ui/VerifiedCheck";
import { MIN_TOUCH_SIZE, RADII, SPACING } from "@/constants/layout";
import { useTeams } from "@/hooks/useTeams";
import { createThemedStyles } from "@/hooks/useTheme";
import { addOpacity } from "@/utils/color";
import { joinDetails } from "@/utils/joinDetails";
import { buildRoundel } from "@/utils/roundel";

export function PlayerHeader({ player, stats }: { player: Player; stats: Stat[] }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { id, teamId, name, number, position, classYear, verified } = player;
  const team = useTeams(getTeamSport(teamId)).getTeam(teamId);
  const { backgroundColor, textColor: color } = buildRoundel(team);

  return (
    <ProfileHeader
      team={team}
      name={name}
      badge={
        verified && (
          <View style={styles.badge}>
            <VerifiedCheck size={24} />
          </View>
        )
      }
      caption={SPORT_LABELS[team.sport]}
      details={joinDetails(number && `#${number}`, position, classYear)}
      stats={stats}
    >
      <FollowButton targetType="player" targetId={id} name={name} />
      <Touchable
        onPress={() => navigation.navigate("Team", { teamId })}
        style={[styles.teamLink, { backgroundColor, borderColor: addOpacity(color, 0.45) }]}
      >
        <Text variant="label" style={[styles.teamName, { color }]}>
          {team.short}
        </Text>
        <Icon name="chevron-forward" size={16} style={{ color }} />
      </Touchable>
    </ProfileHeader>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The disc keeps the green check visible on a green header.
  badge: {
    width: 26,
    height: 26,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: colors.card,
  },
  teamLink: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.tight,
    paddingLeft: SPACING.gutter,
    paddingRight: SPACING.medium,
    borderWidth: 1,
    borderRadius: RADII.control,
  },
  teamName: { flexShrink: 1 },
}));
