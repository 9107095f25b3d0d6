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
import { StatKey } from "@/components/stats/StatKey";
import { StatToggle } from "@/components/stats/StatToggle";
import { useStatKey } from "@/components/stats/useStatKey";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";
import { formatQuantity } from "@/utils/formatQuantity";
import { joinDetails } from "@/utils/joinDetails";

const getLabel = (stat: LeaderStat) => parseLeaderStat(stat).key;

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
        `${leader.name}, ${teams[side].short}, ${value} ${getLabel(stat)}`,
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
  const { getToggleProps, isOpen, keyProps } = useStatKey([...stats].map(getLabel));
  return (
    <RowCard>
      <ComparisonHeader teams={props.teams} />
      {LEADER_STATS.filter((stat) => stats.has(stat)).map((stat) => (
        <View key={stat}>
          <View style={styles.row}>
            <Leader {...props} side="away" stat={stat} />
            <StatToggle {...getToggleProps([getLabel(stat)])} style={styles.label}>
              <Text variant="caption" color="secondary">
                {getLabel(stat)}
              </Text>
            </StatToggle>
            <Leader {...props} side="home" stat={stat} />
          </View>
          {keyProps && isOpen(getLabel(stat)) && <StatKey {...keyProps} />}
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
  label: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  home: { textAlign: "right" },
});
