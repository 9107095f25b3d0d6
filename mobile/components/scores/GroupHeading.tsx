import type { GameStatus } from "@chalkline/core/schemas/games";
import { StyleSheet, View } from "react-native";

import { CELL_PADDING } from "@/components/scores/useGridLayout";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/layout";
import { formatQuantity } from "@/utils/formatQuantity";

const GROUP_TITLES: Record<GameStatus, string> = {
  live: "Live",
  scheduled: "Upcoming",
  final: "Results",
  postponed: "Postponed",
  cancelled: "Cancelled",
};

interface GroupHeadingProps {
  status: GameStatus;
  gameCount: number;
  dateLabel: string;
}

export function GroupHeading({ status, gameCount, dateLabel }: GroupHeadingProps) {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="section">
        {GROUP_TITLES[status]}
      </Text>
      <Text variant="meta" color="secondary">
        {dateLabel} · {formatQuantity(gameCount, "game")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    paddingHorizontal: CELL_PADDING,
    paddingTop: SPACING.gap,
    paddingBottom: SPACING.tight,
  },
});
