import { formatRelativeDate } from "@chalkline/core/format/dates";
import { type ReactNode, useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";

import { TeamPromptCard, useHasTeamPrompt } from "@/components/follows/TeamPromptCard";
import { DeferredRow } from "@/components/scores/DeferredRow";
import { GameCardView } from "@/components/scores/GameCardView";
import type { GameListRow } from "@/components/scores/gameListRows";
import { GroupHeading } from "@/components/scores/GroupHeading";
import { useDecisions } from "@/components/scores/useDecisions";
import { CELL_PADDING, useGridLayout } from "@/components/scores/useGridLayout";
import { useStableRows } from "@/components/scores/useStableRows";
import type { HeaderFold } from "@/components/ui/FoldingHeader";
import { VirtualList } from "@/components/ui/VirtualList";
import { SPACING } from "@/constants/layout";
import { NO_SCROLL_ANCHORING_STYLE } from "@/constants/scrollAnchoring";
import { useToday } from "@/hooks/useClock";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";
import type { ScoreboardState } from "@/hooks/useScoreboard";

interface GameListProps {
  scoreboard: ScoreboardState;
  headerFold: HeaderFold;
  header: ReactNode;
  emptyState: ReactNode;
  footer: ReactNode;
}

/** The game cards, in as many columns as fit. */
export function GameList({ scoreboard, headerFold, header, emptyState, footer }: GameListProps) {
  const { games, gamesDate, doubleheaderIds, directory, filter, contentKey, refetch } = scoreboard;
  const refreshProps = usePullToRefresh(refetch);
  const decisions = useDecisions(scoreboard.allGames, gamesDate);
  const dateLabel = formatRelativeDate(gamesDate, useToday());
  const hasTeamPrompt = useHasTeamPrompt() && filter.type !== "following";
  const { paddingHorizontal, windowHeight, columnCount, maxContextLength, countScreenRows } =
    useGridLayout();
  const { rows, setAnchorKeys } = useStableRows(games, { contentKey, columnCount, hasTeamPrompt });
  const [isHeaderFolded, setIsHeaderFolded] = useState(false);
  const screenRowCount = countScreenRows(isHeaderFolded ? 0 : headerFold.height);

  function handleAnchorKeysChange(keys: string[]) {
    setAnchorKeys(keys);
    setIsHeaderFolded(keys.length > 0);
  }

  const renderRow = useCallback(
    ({ item: row, index }: { item: GameListRow; index: number }) => {
      if (row.type === "heading") {
        return <GroupHeading status={row.status} gameCount={row.gameCount} dateLabel={dateLabel} />;
      }
      if (row.type === "teamPrompt") return <TeamPromptCard style={styles.prompt} />;
      return (
        <DeferredRow contentKey={contentKey} isDeferrable={index >= screenRowCount}>
          <View style={styles.row}>
            {row.games.map((game, columnIndex) => (
              // The column is the key, so that a recycled row keeps its cards mounted.
              <View key={columnIndex} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
                <GameCardView
                  game={game}
                  decisions={decisions[game.id]}
                  directory={directory}
                  isDoubleheader={doubleheaderIds.has(game.id)}
                  maxContextLength={maxContextLength}
                />
              </View>
            ))}
          </View>
        </DeferredRow>
      );
    },
    [
      columnCount,
      contentKey,
      dateLabel,
      decisions,
      directory,
      doubleheaderIds,
      maxContextLength,
      screenRowCount,
    ],
  );

  const isEmpty = games.length === 0;
  return (
    <VirtualList
      {...refreshProps}
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      onAnchorKeysChange={handleAnchorKeysChange}
      contentKey={contentKey}
      headerFold={headerFold}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={
        <View style={styles.footer}>
          {isEmpty && emptyState}
          {isEmpty && hasTeamPrompt && !scoreboard.isLoading && <TeamPromptCard />}
          {footer}
        </View>
      }
      // With the minimum height, a short list can stay scrolled far enough to keep the header folded.
      contentContainerStyle={{
        ...NO_SCROLL_ANCHORING_STYLE,
        minHeight: windowHeight,
        paddingTop: headerFold.height,
        paddingHorizontal,
      }}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: CELL_PADDING },
  footer: {
    gap: SPACING.gap,
    paddingHorizontal: CELL_PADDING,
    paddingTop: SPACING.gap,
    paddingBottom: SPACING.section,
  },
  row: { flexDirection: "row" },
  cell: { padding: CELL_PADDING },
  prompt: { margin: CELL_PADDING },
});
