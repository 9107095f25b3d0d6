import type { StatCategory } from "@chalkline/core/stats/playerRole";
import type { SeasonStats } from "@chalkline/core/schemas/players";
import { StyleSheet, View } from "react-native";

import {
  describePartialStats,
  formatSeasonStats,
  SEASON_LINE_KEYS,
} from "@/components/player/seasonLines";
import { Footnote } from "@/components/stats/Footnote";
import { RowCard } from "@/components/stats/RowCard";
import { StatFigure } from "@/components/stats/StatFigure";
import { StatKey } from "@/components/stats/StatKey";
import { StatToggle } from "@/components/stats/StatToggle";
import { useStatKey } from "@/components/stats/useStatKey";

export function SeasonLine({ stats, category }: { stats: SeasonStats; category: StatCategory }) {
  const rows = SEASON_LINE_KEYS[category].map((keys) => formatSeasonStats(stats, category, keys));
  const { getToggleProps, keyProps, isOpen } = useStatKey(rows.flat().map(({ label }) => label));
  const footnote = describePartialStats(rows.flat(), stats[category].G);
  return (
    <>
      <RowCard>
        {rows.map((row, rowIndex) => (
          <View key={rowIndex}>
            <View style={styles.row}>
              {row.map((stat) => (
                <StatToggle key={stat.label} {...getToggleProps([stat.label])} style={styles.cell}>
                  <StatFigure {...stat} variant="cardTitle" style={styles.figure} />
                </StatToggle>
              ))}
            </View>
            {keyProps && row.some(({ label }) => isOpen(label)) && <StatKey {...keyProps} />}
          </View>
        ))}
      </RowCard>
      {footnote !== null && <Footnote>{footnote}</Footnote>}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  cell: { width: "25%", paddingVertical: 9 },
  figure: { gap: 0 },
});
