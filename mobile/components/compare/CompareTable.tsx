import { formatOrdinal } from "@chalkline/core/format/innings";
import { getStatLabel } from "@chalkline/core/format/statFormat";
import type { Sport } from "@chalkline/core/games/sports";
import { describeTeamCoverage } from "@chalkline/core/leaders/coverage";
import type { SeasonLine } from "@chalkline/core/schemas/players";
import type { PlayerStats } from "@chalkline/core/schemas/playerStats";
import { COMPARED_KEYS, compareFigures } from "@chalkline/core/stats/compareLines";
import type { StatCategory } from "@chalkline/core/stats/playerRole";
import { formatFigure, isPartialFigure } from "@chalkline/core/stats/seasonFigures";
import { StyleSheet, View } from "react-native";

import { Footnote, PARTIAL_FIGURE_NOTE } from "@/components/stats/Footnote";
import { RowCard } from "@/components/stats/RowCard";
import { SplitBar } from "@/components/stats/SplitBar";
import { StatKey } from "@/components/stats/StatKey";
import { StatToggle } from "@/components/stats/StatToggle";
import { useStatKey } from "@/components/stats/useStatKey";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/layout";

export interface ComparedPlayer {
  name: string;
  line: SeasonLine;
  /** Undefined until the ranks have loaded. */
  stats: PlayerStats | undefined;
}

interface CompareTableProps {
  players: [ComparedPlayer, ComparedPlayer];
  sport: Sport;
  category: StatCategory;
}

/** Two lines side by side. The better figure is heavier and has the longer bar. */
export function CompareTable({ players, sport, category }: CompareTableProps) {
  const [first, second] = players;
  const keys = COMPARED_KEYS[category];
  const { getToggleProps, keyProps, isOpen } = useStatKey(
    keys.map((key) => getStatLabel(key, sport)),
  );

  function renderFigure({ line, stats }: ComparedPlayer, key: string, share: number) {
    const rank = stats?.ranks.find(({ stat }) => stat === `${category}.${key}`);
    const isBetter = share > 0.5;
    return (
      <View style={styles.figure}>
        <Text variant={isBetter ? "figure" : "label"} color={isBetter ? "primary" : "text"}>
          {formatFigure(line, key)}
        </Text>
        {rank && (
          <Text variant="meta" color="secondary">
            {formatOrdinal(rank.nationalRank)}
          </Text>
        )}
      </View>
    );
  }

  function renderRow(key: string) {
    const label = getStatLabel(key, sport);
    const share = compareFigures(first.line, second.line, category, key);
    const figures = players.map(({ name, line }) => `${name} ${formatFigure(line, key)}`);
    return (
      <View key={key}>
        <StatToggle
          {...getToggleProps([label])}
          aria-label={`${label}: ${figures.join(", ")}`}
          style={styles.row}
        >
          {renderFigure(first, key, share)}
          <View style={styles.middle}>
            <Text variant="caption" color="secondary" style={styles.label}>
              {label}
            </Text>
            <SplitBar
              height={8}
              shares={[share, 1 - share].map((value) => ({
                value,
                color: value > 0.5 ? "primary" : "border",
              }))}
            />
          </View>
          {renderFigure(second, key, 1 - share)}
        </StatToggle>
        {keyProps && isOpen(label) && <StatKey {...keyProps} />}
      </View>
    );
  }

  const warnings = players.flatMap(({ name, stats }) => {
    const warning = stats && describeTeamCoverage(stats.coverage, category);
    return warning ? `${name}: ${warning}` : [];
  });
  return (
    <>
      {warnings.length > 0 && <Notice tone="warning" message={warnings.join("\n")} />}
      <RowCard>{keys.map(renderRow)}</RowCard>
      {category !== "fielding" && <Footnote>The national rank is under each figure.</Footnote>}
      {players.some(({ line }) => keys.some((key) => isPartialFigure(line, key))) && (
        <Footnote>{PARTIAL_FIGURE_NOTE}</Footnote>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 54, flexDirection: "row", alignItems: "center", padding: SPACING.tight },
  figure: { minWidth: 80, alignItems: "center" },
  middle: { flex: 1, gap: SPACING.tight },
  label: { textAlign: "center" },
});
