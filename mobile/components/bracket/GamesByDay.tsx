import { formatLongDate } from "@chalkline/core/format/dates";
import type { Game } from "@chalkline/core/schemas/games";
import { StyleSheet, View } from "react-native";

import { GameCard } from "@/components/scores/GameCard";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/layout";
import { useIsWideLayout } from "@/hooks/useIsWideLayout";
import type { GetTeam } from "@/hooks/useTeams";
import { groupInOrder } from "@/utils/groupInOrder";

export function GamesByDay({ games, getTeam }: { games: Game[]; getTeam: GetTeam }) {
  const isWide = useIsWideLayout();
  return groupInOrder(games, ({ date }) => date).map(([date, dayGames]) => (
    <View key={date} style={styles.day}>
      <Text role="heading" variant="caption" color="secondary" style={styles.fullCell}>
        {formatLongDate(date)}
      </Text>
      {dayGames.map((game) => (
        <View key={game.id} style={isWide ? styles.halfCell : styles.fullCell}>
          <GameCard game={game} getTeam={getTeam} />
        </View>
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({
  day: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    rowGap: SPACING.gap,
  },
  fullCell: { width: "100%" },
  halfCell: { width: "49.5%" },
});
