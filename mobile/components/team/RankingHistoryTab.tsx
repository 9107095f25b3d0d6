import { formatMonthDay } from "@chalkline/core/format/dates";
import type { RankingWeek, TeamDetail } from "@chalkline/core/schemas/teams";
import { formatRank, formatRating } from "@chalkline/core/format/statFormat";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { RankingChart, type RankSeries } from "@/components/team/RankingChart";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { type StatColumn, StatTable } from "@/components/ui/StatTable";
import { Text } from "@/components/ui/Text";
import { RADII, SPACING } from "@/constants/layout";
import { useTheme } from "@/hooks/useTheme";

const COLUMNS: StatColumn<RankingWeek>[] = [
  { label: "Poll", width: 46, getValue: (week) => formatRank(week.pollRank) },
  { label: "Power", width: 56, getValue: (week) => formatRank(week.powerRank) },
  { label: "Rating", width: 60, getValue: (week) => formatRating(week.rating) },
];

function ChartCard({ weeks }: { weeks: RankingWeek[] }) {
  const { colors, accents } = useTheme();
  // A season's final poll can come out a week after its last rating.
  const lastRatedIndex = weeks.findLastIndex((week) => week.powerRank !== null);
  const [selectedIndex, setSelectedIndex] = useState(
    lastRatedIndex === -1 ? weeks.length - 1 : lastRatedIndex,
  );
  const dates = weeks.map((week) => week.date);
  const selectedDate = dates[selectedIndex];
  const series: RankSeries[] = [
    {
      name: "Poll",
      ranks: weeks.map((week) => week.pollRank),
      color: accents.amber.color,
      dotColor: colors.card,
      hasArea: false,
    },
    {
      name: "Power index",
      ranks: weeks.map((week) => week.powerRank),
      color: colors.primary,
      dotColor: colors.primary,
      hasArea: true,
    },
  ];

  return (
    <Card>
      <View style={styles.legend}>
        {series.map(({ name, ranks, color, dotColor }) => (
          <View key={name}>
            <View style={styles.key}>
              <View style={[styles.dot, { borderColor: color, backgroundColor: dotColor }]} />
              <Text variant="caption" color="secondary">
                {name}
              </Text>
            </View>
            <Text variant="figure">{formatRank(ranks[selectedIndex] ?? null)}</Text>
          </View>
        ))}
        <Text variant="smallLabel" color="secondary" style={styles.date}>
          {selectedDate && formatMonthDay(selectedDate)}
        </Text>
      </View>
      <RankingChart
        dates={dates}
        series={series}
        selectedIndex={selectedIndex}
        onSelectIndex={setSelectedIndex}
      />
    </Card>
  );
}

export function RankingHistoryTab({ detail: { team, rankingHistory } }: { detail: TeamDetail }) {
  if (rankingHistory.every(({ pollRank, powerRank }) => pollRank === null && powerRank === null)) {
    return (
      <EmptyState
        icon="analytics-outline"
        accent="violet"
        title="No rankings yet"
        message={
          team.divisionOne
            ? "The chart starts with the season’s first final."
            : "Only Division I teams are ranked."
        }
      />
    );
  }
  return (
    <>
      <ChartCard key={rankingHistory.at(-1)?.date} weeks={rankingHistory} />
      <StatTable
        title="Week ending"
        rows={[...rankingHistory].reverse()}
        columns={COLUMNS}
        getRowKey={(week) => week.date}
        getRowName={(week) => formatMonthDay(week.date)}
        renderName={(week) => <Text variant="smallLabel">{formatMonthDay(week.date)}</Text>}
        nameWidth={116}
      />
    </>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.section },
  key: { flexDirection: "row", alignItems: "center", gap: 6, marginBottom: 2 },
  dot: { width: 10, height: 10, borderWidth: 2, borderRadius: RADII.pill },
  date: { flexGrow: 1, marginLeft: -SPACING.gutter, textAlign: "right" },
});
