import type { PlayerDetail } from "@chalkline/core/schemas/players";
import { listCurrentEntries } from "@chalkline/core/stats/recentForm";
import { StyleSheet, View } from "react-native";

import type { ScreenLink } from "@/app/screenLink";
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
  compareLink: ScreenLink;
}

/** The trading card: who the player is, today's games, then the season's headline figures. */
export function PlayerCard({
  detail: { player, gameLog },
  headlineStats,
  compareLink,
}: PlayerCardProps) {
  const currentEntries = listCurrentEntries(gameLog, useToday());
  return (
    <Card isFlush style={styles.card}>
      <PlayerBanner player={player} compareLink={compareLink} />
      {currentEntries.map((entry) => (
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
