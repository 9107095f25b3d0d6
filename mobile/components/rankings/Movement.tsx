import type { Ranking } from "@chalkline/core/schemas/rankings";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";

type Ranks = Pick<Ranking, "rank" | "prevRank">;

export function describeMovement({ rank, prevRank }: Ranks): string {
  if (prevRank === null) return "newly ranked";
  if (prevRank === rank) return "no change";
  return `${prevRank > rank ? "up" : "down"} ${Math.abs(prevRank - rank)}`;
}

/** The change in rank since the week before. */
export function Movement({ rank, prevRank }: Ranks) {
  if (prevRank === null || prevRank === rank) {
    return (
      <Text variant="caption" color={prevRank === null ? "primary" : "secondary"}>
        {prevRank === null ? "New" : "–"}
      </Text>
    );
  }
  const hasRisen = prevRank > rank;
  const color = hasRisen ? "win" : "loss";
  return (
    <View style={styles.movement}>
      <Icon name={hasRisen ? "caret-up" : "caret-down"} size={11} color={color} />
      <Text variant="caption" color={color} style={styles.count}>
        {Math.abs(prevRank - rank)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  movement: { flexDirection: "row", alignItems: "center" },
  count: { letterSpacing: 0 },
});
