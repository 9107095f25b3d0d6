import { formatRelativeDate } from "@chalkline/core/dates";
import type { Game, GameStatus } from "@chalkline/core/schemas/games";
import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactNode, useCallback, useMemo, useRef } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { GameCard } from "@/components/scores/GameCard";
import { Text } from "@/components/ui/Text";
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

type ListItem =
  { type: "heading"; status: GameStatus; gameCount: number } | { type: "game"; game: Game };

/** Puts a heading before each group of `games`, which are sorted by status. */
function buildListItems(games: readonly Game[]): ListItem[] {
  return games.flatMap((game, index): ListItem[] => {
    const { status } = game;
    if (games[index - 1]?.status === status) return [{ type: "game", game }];
    const gameCount = games.filter((other) => other.status === status).length;
    return [
      { type: "heading", status, gameCount },
      { type: "game", game },
    ];
  });
}

const getItemKey = (item: ListItem) => (item.type === "game" ? item.game.id : item.status);
const getItemType = (item: ListItem) => item.type;

function setItemSpan(
  layout: { span?: number },
  item: ListItem,
  _index: number,
  columnCount: number,
) {
  layout.span = item.type === "heading" ? columnCount : 1;
}

interface GameListProps {
  scoreboard: ScoreboardState;
  date: string;
  header: ReactNode;
  footer: ReactNode;
}

/** The virtualized game cards, in as many columns as fit. */
export function GameList({ scoreboard, date, header, footer }: GameListProps) {
  const { games, doubleheaderIds, getTeam, refetch } = scoreboard;
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const refreshProps = usePullToRefresh(refetch);
  const dateLabel = formatRelativeDate(date, useToday());
  const listWidth = useWindowDimensions().width - (useIsWideLayout() ? SIDE_RAIL_WIDTH : 0);
  const paddingHorizontal =
    Math.max(0, listWidth - CONTENT_WIDTHS.wide) / 2 + SPACING.gutter - CELL_PADDING;
  const columnCount = Math.max(
    1,
    Math.floor((listWidth - 2 * paddingHorizontal) / MIN_COLUMN_WIDTH),
  );
  const items = useMemo(() => buildListItems(games), [games]);

  useScrollToTop(listRef);

  const renderItem = useCallback(
    ({ item }: { item: ListItem }) =>
      item.type === "game" ? (
        <View style={styles.cell}>
          <GameCard
            game={item.game}
            getTeam={getTeam}
            isDoubleheader={doubleheaderIds.has(item.game.id)}
          />
        </View>
      ) : (
        <View style={styles.heading}>
          <Text role="heading" variant="section">
            {GROUP_TITLES[item.status]}
          </Text>
          <Text variant="meta" color="secondary">
            {dateLabel} · {item.gameCount} {item.gameCount === 1 ? "game" : "games"}
          </Text>
        </View>
      ),
    [dateLabel, doubleheaderIds, getTeam],
  );

  return (
    <FlashList
      ref={listRef}
      {...refreshProps}
      data={items}
      numColumns={columnCount}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      overrideItemLayout={setItemSpan}
      renderItem={renderItem}
      // Otherwise the list follows a card that a new filter or status moves.
      maintainVisibleContentPosition={{ disabled: true }}
      // The header opens sheets, whose taps this list would otherwise take to close the keyboard.
      keyboardShouldPersistTaps="handled"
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
    paddingHorizontal: SPACING.gap,
    paddingTop: SPACING.medium,
    paddingBottom: SPACING.tight,
  },
  cell: { flexGrow: 1, padding: CELL_PADDING },
});
