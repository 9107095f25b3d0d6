import { formatDecimal, MISSING_FIGURE } from "@chalkline/core/format/statFormat";
import { formatRecord } from "@chalkline/core/format/teamRecord";
import { getConferenceRecord } from "@chalkline/core/rankings/conferenceTables";
import type { PreviewSide } from "@chalkline/core/schemas/preview";
import { StyleSheet, View } from "react-native";

import { ComparisonHeader } from "@/components/preview/ComparisonHeader";
import type { PreviewProps } from "@/components/preview/previewProps";
import { RecentForm } from "@/components/preview/RecentForm";
import { RowCard } from "@/components/stats/RowCard";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/layout";

function formatRuns(runs: number | undefined): string {
  return runs === undefined ? MISSING_FIGURE : formatDecimal(runs, 1);
}

const ROWS: { label: string; format: (side: PreviewSide) => string }[] = [
  { label: "Record", format: ({ standing }) => formatRecord(standing) },
  {
    label: "Conference",
    format: ({ standing }) =>
      standing.conferenceId === null ? MISSING_FIGURE : formatRecord(getConferenceRecord(standing)),
  },
  { label: "Runs a game", format: ({ runsPerGame }) => formatRuns(runsPerGame?.scored) },
  { label: "Allowed a game", format: ({ runsPerGame }) => formatRuns(runsPerGame?.allowed) },
  { label: "Streak", format: ({ standing }) => standing.streak || MISSING_FIGURE },
];

export function TeamComparison({ teams, preview: { away, home } }: PreviewProps) {
  return (
    <RowCard>
      <ComparisonHeader teams={teams} />
      {ROWS.map(({ label, format }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${teams.away.short} ${format(away)}, ${teams.home.short} ${format(home)}`}
          style={styles.row}
        >
          <Text variant="cardTitle" style={styles.away}>
            {format(away)}
          </Text>
          <Text variant="caption" color="secondary">
            {label}
          </Text>
          <Text variant="cardTitle" style={styles.home}>
            {format(home)}
          </Text>
        </View>
      ))}
      <View style={styles.row}>
        <RecentForm team={teams.away} games={away.recentGames} />
        <Text variant="caption" color="secondary">
          Last 5
        </Text>
        <RecentForm team={teams.home} games={home.recentGames} style={styles.homeForm} />
      </View>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 10,
  },
  away: { flex: 1 },
  home: { flex: 1, textAlign: "right" },
  homeForm: { justifyContent: "flex-end" },
});
