import type { StatCategory } from "@chalkline/core/stats/playerRole";
import type { SeasonStats } from "@chalkline/core/schemas/players";
import { StyleSheet, View } from "react-native";

import { buildStatRows, describePartialStats } from "@/components/player/seasonLines";
import { RowCard } from "@/components/stats/RowCard";
import { StatFigure } from "@/components/stats/StatFigure";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/layout";

export function SeasonLine({ stats, category }: { stats: SeasonStats; category: StatCategory }) {
  const footnote = describePartialStats(stats, category);
  return (
    <>
      <RowCard>
        {buildStatRows(stats, category).map((row, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {row.map((stat) => (
              <StatFigure key={stat.label} {...stat} variant="cardTitle" style={styles.cell} />
            ))}
          </View>
        ))}
      </RowCard>
      {footnote !== null && (
        <Text variant="meta" color="secondary" style={styles.footnote}>
          {footnote}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", paddingVertical: 9 },
  cell: { flex: 1, gap: 0 },
  footnote: { paddingHorizontal: SPACING.tight },
});
