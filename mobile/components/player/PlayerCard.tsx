import type { PlayerDetail } from "@chalkline/core/schemas/players";
import { StyleSheet, View } from "react-native";

import { PlayerBanner } from "@/components/player/PlayerBanner";
import { TodayGame } from "@/components/player/TodayGame";
import type { Stat } from "@/components/stats/StatFigure";
import { StatTiles } from "@/components/stats/StatTiles";
import { Card } from "@/components/ui/Card";
import { RADII, SPACING } from "@/constants/layout";
import { useToday } from "@/hooks/useClock";

interface PlayerCardProps {
  detail: PlayerDetail;
  headlineStats: Stat[];
  onCompare: () => void;
}

/** The trading card: who the player is, today's games, then the season's headline figures. */
export function PlayerCard({
  detail: { player, gameLog },
  headlineStats,
  onCompare,
}: PlayerCardProps) {
  const today = useToday();
  const todayEntries = gameLog.filter(({ status, date }) => status === "live" || date >= today);
  return (
    <Card isFlush style={styles.card}>
      <PlayerBanner player={player} onCompare={onCompare} />
      {todayEntries.map((entry) => (
        <TodayGame key={entry.gameId} entry={entry} playerId={player.id} />
      ))}
      {headlineStats.length > 0 && (
        <View style={styles.stats}>
          <StatTiles stats={headlineStats} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.group },
  stats: { padding: SPACING.gap },
});
