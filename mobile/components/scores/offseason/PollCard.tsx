import { formatLongDate } from "@chalkline/core/format/dates";
import { formatRecord, hasPlayed } from "@chalkline/core/format/teamRecord";
import type { RankingList } from "@chalkline/core/schemas/rankings";
import { View } from "react-native";

import { buildLink } from "@/app/screenLink";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { TeamMark } from "@/components/ui/TeamMark";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";
import type { GetTeam } from "@/hooks/useTeams";
import { createThemedStyles } from "@/hooks/useTheme";
import { joinDetails } from "@/utils/joinDetails";

const ROW_COUNT = 5;

export function PollCard({ poll, getTeam }: { poll: RankingList; getTeam: GetTeam }) {
  const styles = useStyles();
  const { season, pollName, date, rankings } = poll;
  const pollLink = buildLink("Tabs", { screen: "Rankings", params: { system: "poll", season } });
  return (
    <Card isFlush>
      <View style={styles.header}>
        <View style={styles.labels}>
          <Text role="heading" variant="cardTitle">
            Latest poll
          </Text>
          <Text variant="meta" color="secondary">
            {joinDetails(pollName, date && formatLongDate(date))}
          </Text>
        </View>
        <Button label="Full poll" variant="text" link={pollLink} />
      </View>
      {rankings.slice(0, ROW_COUNT).map(({ teamId, rank, record }) => (
        <Touchable key={teamId} link={buildLink("Team", { teamId, season })} style={styles.row}>
          <Text variant="smallLabel">{rank}</Text>
          <TeamMark team={getTeam(teamId)} size={28} />
          <Text variant="label" style={styles.labels}>
            {getTeam(teamId).name}
          </Text>
          {hasPlayed(record) && (
            <Text variant="small" color="secondary">
              {formatRecord(record)}
            </Text>
          )}
        </Touchable>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: "row",
    alignItems: "center",
    padding: SPACING.gap,
    paddingLeft: SPACING.gutter,
  },
  labels: { flex: 1 },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.medium,
    paddingHorizontal: SPACING.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    outlineOffset: -2,
  },
}));
