import { formatMonthDay } from "@chalkline/core/format/dates";
import { formatStat, MISSING_FIGURE } from "@chalkline/core/format/statFormat";
import type { LeaderCategory } from "@chalkline/core/leaders/leaderStats";
import type { BoxStats } from "@chalkline/core/stats/boxScore";
import { type LoggedFinal, RECENT_GAME_COUNT } from "@chalkline/core/stats/recentForm";
import dayjs from "dayjs";
import { View } from "react-native";

import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/layout";
import { createThemedStyles } from "@/hooks/useTheme";

const MAX_BAR_HEIGHT = 64;

/** A bar's height is the figure `whole`, and its shaded share is `part`. */
const CHARTS = {
  batting: {
    title: "Hits and at-bats",
    whole: "AB",
    part: "H",
    formatLine: ({ H, AB }: BoxStats) =>
      H === undefined || AB === undefined ? MISSING_FIGURE : `${H}-${AB}`,
  },
  pitching: {
    title: "Innings pitched, with strikeouts shaded",
    whole: "outs",
    part: "SO",
    formatLine: ({ outs }: BoxStats) => formatStat("outs", outs ?? null),
  },
} as const;

/** One bar for each of `finals`, which are oldest first. */
export function FormChart({
  finals,
  category,
}: {
  finals: LoggedFinal[];
  category: LeaderCategory;
}) {
  const styles = useStyles();
  const { title, whole, part, formatLine } = CHARTS[category];
  const unitHeight = MAX_BAR_HEIGHT / Math.max(1, ...finals.map(({ stats }) => stats[whole] ?? 0));
  const summary = finals.map(({ date, stats }) => `${formatMonthDay(date)}: ${formatLine(stats)}`);
  return (
    <View accessible role="img" aria-label={[title, ...summary].join(". ")} style={styles.chart}>
      <View style={styles.columns}>
        {finals.map(({ gameId, date, stats }) => (
          <View key={gameId} style={styles.column}>
            <Text variant="caption" allowFontScaling={false} style={styles.label}>
              {formatLine(stats)}
            </Text>
            <View style={[styles.bar, { height: (stats[whole] ?? 0) * unitHeight }]}>
              <View style={[styles.share, { height: (stats[part] ?? 0) * unitHeight }]} />
            </View>
            <Text variant="meta" color="secondary" allowFontScaling={false} style={styles.date}>
              {dayjs(date).format("MMM[\n]D")}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="meta" color="secondary">
        {title}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chart: { gap: SPACING.gap, marginTop: SPACING.tight },
  columns: { flexDirection: "row", alignItems: "flex-end" },
  column: { width: `${100 / RECENT_GAME_COUNT}%`, alignItems: "center", gap: SPACING.tight },
  label: { letterSpacing: 0 },
  bar: {
    width: "72%",
    maxWidth: 32,
    minHeight: 2,
    justifyContent: "flex-end",
    borderRadius: 5,
    backgroundColor: colors.border,
    overflow: "hidden",
  },
  share: { backgroundColor: colors.primary },
  date: { fontSize: 11, lineHeight: 13, textAlign: "center" },
}));
