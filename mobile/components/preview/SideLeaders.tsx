import { MISSING_FIGURE } from "@chalkline/core/format/statFormat";
import {
  formatLeaderValue,
  LEADER_STATS,
  parseLeaderStat,
  type LeaderStat,
} from "@chalkline/core/leaders/leaderStats";
import type { Side } from "@chalkline/core/schemas/games";
import { StyleSheet, View } from "react-native";

import { buildLink } from "@/app/screenLink";
import { ComparisonHeader } from "@/components/preview/ComparisonHeader";
import type { PreviewProps } from "@/components/preview/previewProps";
import { RowCard } from "@/components/stats/RowCard";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { SPACING } from "@/constants/layout";
import { formatQuantity } from "@/utils/formatQuantity";
import { joinDetails } from "@/utils/joinDetails";

function Leader({ teams, preview, side, stat }: PreviewProps & { side: Side; stat: LeaderStat }) {
  const leader = preview[side].leaders.find((candidate) => candidate.stat === stat);
  const alignment = side === "home" && styles.home;
  if (!leader) {
    return (
      <Text color="secondary" style={[styles.leader, alignment]}>
        {MISSING_FIGURE}
      </Text>
    );
  }
  const value = formatLeaderValue(stat, leader.value);
  const { partialGameCount } = leader;
  const coverage =
    partialGameCount !== null && `From ${formatQuantity(partialGameCount, "box score")}`;
  return (
    <Touchable
      aria-label={joinDetails(
        `${leader.name}, ${teams[side].short}, ${value} ${parseLeaderStat(stat).key}`,
        coverage,
      )}
      link={buildLink("Player", { playerId: leader.playerId })}
      style={styles.leader}
    >
      <Text variant="cardTitle" style={alignment}>
        {value}
      </Text>
      <Text variant="smallLabel" color="primary" style={alignment}>
        {leader.name}
      </Text>
      {coverage !== false && (
        <Text variant="meta" color="secondary" style={alignment}>
          {coverage}
        </Text>
      )}
    </Touchable>
  );
}

export function SideLeaders(props: PreviewProps) {
  const { away, home } = props.preview;
  const stats = new Set([...away.leaders, ...home.leaders].map(({ stat }) => stat));
  return (
    <RowCard>
      <ComparisonHeader teams={props.teams} />
      {LEADER_STATS.filter((stat) => stats.has(stat)).map((stat) => (
        <View key={stat} style={styles.row}>
          <Leader {...props} side="away" stat={stat} />
          <Text variant="caption" color="secondary">
            {parseLeaderStat(stat).key}
          </Text>
          <Leader {...props} side="home" stat={stat} />
        </View>
      ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
  },
  leader: { flex: 1, paddingVertical: SPACING.gap },
  home: { textAlign: "right" },
});
