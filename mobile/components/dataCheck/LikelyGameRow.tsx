import { formatShortDate } from "@chalkline/core/format/dates";
import { getTeamSport } from "@chalkline/core/games/sports";
import type { LikelyGame } from "@chalkline/core/schemas/dataCheck";
import { View } from "react-native";

import { buildLink } from "@/app/screenLink";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { MIN_TOUCH_SIZE, RADII, SPACING } from "@/constants/layout";
import type { GetTeam } from "@/hooks/useTeams";
import { createThemedStyles } from "@/hooks/useTheme";

const REASONS: Record<LikelyGame["reason"], { description: string; action: string }> = {
  unplayed: { description: "Still listed as unplayed", action: "Finish" },
  unknown_opponent: { description: "The feed never named the opponent", action: "Add" },
  short_series: { description: "The series has only two games", action: "Add" },
  doubled: { description: "Repeats an earlier game’s score", action: "Void" },
  disputed: { description: "Neither NCAA record has room for it", action: "Review" },
};

interface LikelyGameRowProps {
  game: LikelyGame;
  teamId: string;
  getTeam: GetTeam;
}

/** Opens the correction form of a stored game, or a new game filled in with what is known. */
export function LikelyGameRow({ game, teamId, getTeam }: LikelyGameRowProps) {
  const styles = useStyles();
  const { gameId, date, homeId, awayId } = game;
  const { description, action } = REASONS[game.reason];
  const opponentId = homeId === teamId ? awayId : homeId;
  const title = `${formatShortDate(date)} vs ${opponentId ? getTeam(opponentId).short : "TBA"}`;

  const formLink = gameId
    ? buildLink("AdminGame", { gameId })
    : buildLink("AdminNewGame", {
        sport: getTeamSport(teamId),
        date,
        homeId: homeId ?? undefined,
        awayId: awayId ?? undefined,
      });

  return (
    <Touchable aria-label={`${action} ${title}. ${description}`} link={formLink} style={styles.row}>
      <View style={styles.labels}>
        <Text variant="smallLabel">{title}</Text>
        <Text variant="meta" color="secondary">
          {description}
        </Text>
      </View>
      <Text variant="smallLabel" color="primary">
        {action}
      </Text>
      <Icon name="chevron-forward" size={16} color="primary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.tight,
    paddingVertical: SPACING.gap,
    paddingLeft: SPACING.medium,
    paddingRight: SPACING.gap,
    borderRadius: RADII.control,
    backgroundColor: colors.inset,
  },
  labels: { flex: 1, gap: 2 },
}));
