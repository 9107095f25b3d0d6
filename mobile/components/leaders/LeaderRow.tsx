import { StyleSheet, View } from "react-native";

import type { LeaderEntryProps } from "@/components/leaders/LeaderBanner";
import { formatLeaderFigure, formatLeaderRank } from "@/components/leaders/leaderText";
import { TeamMark } from "@/components/ui/TeamMark";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { SPACING } from "@/constants/layout";

export function LeaderRow({ board, leader, team, details, link }: LeaderEntryProps) {
  return (
    <Touchable link={link} style={styles.row}>
      <Text variant="smallLabel" color="secondary" style={styles.rank}>
        {formatLeaderRank(board, leader)}
      </Text>
      <TeamMark team={team} size={28} />
      <View style={styles.labels}>
        <Text variant="label">{leader.name}</Text>
        <Text variant="meta" color="secondary">
          {details}
        </Text>
      </View>
      <Text variant="cardTitle">{formatLeaderFigure(board.stat, leader)}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.gap,
    paddingHorizontal: SPACING.medium,
    paddingVertical: 6,
  },
  rank: { minWidth: 21, textAlign: "center" },
  labels: { flex: 1 },
});
