import { formatRelativeDate } from "@chalkline/core/format/dates";
import type { GameStatus } from "@chalkline/core/schemas/games";
import { type ReactNode, useCallback } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GameCard } from "@/components/scores/GameCard";
import type { GameListRow } from "@/components/scores/gameListRows";
import { useStableRows } from "@/components/scores/useStableRows";
import { Text } from "@/components/ui/Text";
import { VirtualList } from "@/components/ui/VirtualList";
import { CONTENT_WIDTHS, SIDE_RAIL_WIDTH, SPACING } from "@/constants/layout";
import { useToday } from "@/hooks/useClock";
import { useIsWideLayout } from "@/hooks/useIsWideLayout";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";
import type { ScoreboardState } from "@/hooks/useScoreboard";

const MIN_COLUMN_WIDTH = 340;
const CELL_PADDING = SPACING.gap / 2;

const GROUP_TITLES: Record<GameStatus, string> = {
  live: "Live",
  scheduled: "Upcoming",
  final: "Results",
  postponed: "Postponed",
  cancelled: "Cancelled",
};

function useGridLayout() {
  const insets = useSafeAreaInsets();
  const railWidth = useIsWideLayout() ? SIDE_RAIL_WIDTH : 0;
  const listWidth = useWindowDimensions().width - railWidth - insets.left - insets.right;
  const gridWidth = Math.min(listWidth, CONTENT_WIDTHS.wide) - 2 * (SPACING.gutter - CELL_PADDING);
  return {
    paddingHorizontal: (listWidth - gridWidth) / 2,
    columnCount: Math.max(1, Math.floor(gridWidth / MIN_COLUMN_WIDTH)),
  };
}

interface GameListProps {
  scoreboard: ScoreboardState;
  header: ReactNode;
  footer: ReactNode;
}

/** The game cards, in as many columns as fit. */
export function GameList({ scoreboard, header, footer }: GameListProps) {
  const { games, gamesDate, doubleheaderIds, getTeam, refetch } = scoreboard;
  const refreshProps = usePullToRefresh(refetch);
  const dateLabel = formatRelativeDate(gamesDate, useToday());
  const { paddingHorizontal, columnCount } = useGridLayout();
  const { rows, setAnchorKeys } = useStableRows(games, columnCount);

  const renderRow = useCallback(
    ({ item: row }: { item: GameListRow }) =>
      row.type === "games" ? (
        <View style={styles.row}>
          {row.games.map((game, columnIndex) => (
            // The column is the key, so that a recycled row keeps its cards mounted.
            <View key={columnIndex} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
              <GameCard
                game={game}
                getTeam={getTeam}
                isDoubleheader={doubleheaderIds.has(game.id)}
              />
            </View>
          ))}
        </View>
      ) : (
        <View style={styles.heading}>
          <Text role="heading" variant="section">
            {GROUP_TITLES[row.status]}
          </Text>
          <Text variant="meta" color="secondary">
            {dateLabel} · {row.gameCount} {row.gameCount === 1 ? "game" : "games"}
          </Text>
        </View>
      ),
    [columnCount, dateLabel, doubleheaderIds, getTeam],
  );

  return (
    <VirtualList
      {...refreshProps}
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      onAnchorKeysChange={setAnchorKeys}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={<View style={styles.footer}>{footer}</View>}
      contentContainerStyle={{ paddingHorizontal }}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: CELL_PADDING, paddingTop: SPACING.medium, gap: SPACING.tight },
  footer: {
    paddingHorizontal: CELL_PADDING,
    paddingTop: SPACING.gap,
    paddingBottom: SPACING.section,
  },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    paddingHorizontal: CELL_PADDING,
    paddingTop: SPACING.medium,
    paddingBottom: SPACING.tight,
  },
  row: { flexDirection: "row" },
  cell: { padding: CELL_PADDING },
});
