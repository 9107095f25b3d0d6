import { formatStage } from "@chalkline/core/games/stages";
import type { HeadToHeadList } from "@chalkline/core/schemas/standings";
import type { Team } from "@chalkline/core/schemas/teams";
import { formatRecord, hasPlayed } from "@chalkline/core/format/teamRecord";
import { View } from "react-native";

import { buildLink } from "@/app/screenLink";
import { MeetingList } from "@/components/standings/MeetingList";
import { SplitBar } from "@/components/stats/SplitBar";
import { TeamMark } from "@/components/ui/TeamMark";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { MIN_TOUCH_SIZE, RADII, SPACING } from "@/constants/layout";
import type { ColorName } from "@/constants/theme";
import { createThemedStyles, useTheme } from "@/hooks/useTheme";
import { groupInOrder } from "@/utils/groupInOrder";

function getStripeColor(wins: number, losses: number): ColorName {
  if (wins === losses) return "outline";
  return wins > losses ? "win" : "loss";
}

interface HeadToHeadRowProps {
  series: HeadToHeadList["headToHead"][number];
  opponent: Team;
  season: number;
  /** Called before a link opens another screen. */
  onLeave: () => void;
}

export function HeadToHeadRow({ series, opponent, season, onLeave }: HeadToHeadRowProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { teamId, wins, losses, ties, games } = series;
  const hasMet = hasPlayed(series);
  const conferenceGames = games.filter((game) => game.conferenceGame);
  const otherMeetings = groupInOrder(
    games.filter((game) => !game.conferenceGame),
    (game) => formatStage(game.stage) ?? "Non-conference",
  );
  const emptyRecord = otherMeetings.length > 0 ? "None in conference" : "Not played";
  const record = hasMet ? formatRecord(series) : emptyRecord;
  const stripeColor = colors[hasMet ? getStripeColor(wins, losses) : "border"];

  return (
    <View style={styles.row}>
      <View style={[styles.stripe, { backgroundColor: stripeColor }]} />
      <View style={styles.content}>
        <Touchable
          aria-label={`${opponent.short}, ${record}`}
          link={buildLink("Team", { teamId: opponent.id, season })}
          onPress={onLeave}
          style={styles.target}
        >
          <TeamMark team={opponent} size={28} />
          <Text variant="label" style={styles.name}>
            {opponent.short}
          </Text>
          <Text variant={hasMet ? "section" : "meta"} color={hasMet ? "text" : "secondary"}>
            {record}
          </Text>
        </Touchable>
        {hasMet && (
          <SplitBar
            shares={[
              { value: wins, color: "win" },
              { value: ties, color: "outline" },
              { value: losses, color: "loss" },
            ]}
          />
        )}
        <MeetingList games={conferenceGames} teamId={teamId} onLeave={onLeave} />
        {otherMeetings.map(([label, stageGames]) => (
          <View key={label} style={styles.otherMeetings}>
            <Text variant="caption" color="secondary">
              {label}
            </Text>
            <MeetingList games={stageGames} teamId={teamId} onLeave={onLeave} />
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: "row",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.control,
    overflow: "hidden",
  },
  stripe: { width: 4 },
  content: { flex: 1, paddingHorizontal: SPACING.medium, paddingVertical: 2 },
  target: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.gap,
  },
  name: { flex: 1 },
  otherMeetings: {
    marginTop: SPACING.tight,
    paddingTop: SPACING.gap,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
