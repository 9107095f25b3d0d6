import {
  type LeaderCategory,
  type LeaderStat,
  parseLeaderStat,
} from "@chalkline/core/leaders/leaderStats";
import type { LeaderSummary, LeaderSummaryQuery } from "@chalkline/core/schemas/leaders";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { ScreenLink } from "@/app/screenLink";
import { LeaderCard } from "@/components/leaders/LeaderCard";
import { LeaderNotes } from "@/components/leaders/LeaderNotes";
import { getLeaderStatName } from "@/components/leaders/leaderText";
import { NoLeaders } from "@/components/leaders/NoLeaders";
import { Footnote, PARTIAL_FIGURE_NOTE } from "@/components/stats/Footnote";
import { SPACING } from "@/constants/layout";

const WINDOW_WIDTH_PER_COLUMN = 380;
const MAX_COLUMN_COUNT = 3;

interface LeaderGridProps {
  summary: LeaderSummary;
  scope: LeaderSummaryQuery;
  category: LeaderCategory;
  getTableLink: (stat: LeaderStat) => ScreenLink;
}

/** A card for each stat of `category` that has a leader. */
export function LeaderGrid({
  summary,
  scope: { sport, subject },
  category,
  getTableLink,
}: LeaderGridProps) {
  const fittingCount = Math.floor(useWindowDimensions().width / WINDOW_WIDTH_PER_COLUMN);
  const columnCount = Math.min(Math.max(fittingCount, 1), MAX_COLUMN_COUNT);
  const { season, coverage } = summary;
  const boards = summary.boards.filter(({ stat }) => parseLeaderStat(stat).category === category);
  const rankedBoards = boards.filter(({ leaders }) => leaders.length > 0);
  const unrankedNames = boards
    .filter(({ leaders }) => leaders.length === 0)
    .map(({ stat }) => getLeaderStatName(stat, sport).toLowerCase());
  const hasPartialFigure = boards.some(({ leaders }) => leaders.some(({ isPartial }) => isPartial));

  return (
    <>
      <LeaderNotes
        category={category}
        coverage={coverage}
        hasQualifyingRule={subject !== "teams"}
      />
      {rankedBoards.length === 0 ? (
        <NoLeaders coverage={coverage[category]} />
      ) : (
        <>
          <View style={styles.grid}>
            {rankedBoards.map((board) => (
              <View key={board.stat} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
                <LeaderCard
                  board={board}
                  sport={sport}
                  season={season}
                  tableLink={getTableLink(board.stat)}
                />
              </View>
            ))}
          </View>
          {hasPartialFigure && <Footnote>{PARTIAL_FIGURE_NOTE}</Footnote>}
          {unrankedNames.length > 0 && (
            <Footnote>{`No leaders in: ${unrankedNames.join(", ")}.`}</Footnote>
          )}
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -SPACING.gap },
  cell: { padding: SPACING.gap },
});
