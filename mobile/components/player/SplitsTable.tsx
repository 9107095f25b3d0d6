import type { Sport } from "@chalkline/core/games/sports";
import type { LeaderCategory } from "@chalkline/core/leaders/leaderStats";
import type { SeasonLine } from "@chalkline/core/schemas/players";
import type { Split, Splits } from "@chalkline/core/schemas/playerStats";
import { StyleSheet } from "react-native";

import { buildFigureColumns } from "@/components/stats/figureColumns";
import { Footnote } from "@/components/stats/Footnote";
import { Section } from "@/components/stats/Section";
import { StatTable } from "@/components/ui/StatTable";
import { Text } from "@/components/ui/Text";
import { formatQuantity } from "@/utils/formatQuantity";

const SPLIT_LABELS: Record<Split, string> = {
  home: "Home",
  away: "Away",
  neutral: "Neutral site",
  conference: "Conference",
  nonConference: "Non-conference",
  lastTen: "Last 10 games",
  risp: "Runners in scoring position",
};

const COLUMN_KEYS: Record<LeaderCategory, string[]> = {
  batting: ["AVG", "AB", "H", "HR", "RBI", "OBP", "SLG", "OPS", "BB", "SO", "G"],
  pitching: ["ERA", "outs", "SO", "BB", "WHIP", "H", "ER", "W-L", "G"],
};

interface SplitsTableProps {
  splits: Splits;
  sport: Sport;
  category: LeaderCategory;
}

export function SplitsTable({ splits, sport, category }: SplitsTableProps) {
  const { missingRispCount } = splits;
  const rows: { split: Split; line: SeasonLine }[] = splits[category];
  if (rows.length === 0) return null;
  return (
    <Section title="Splits">
      <StatTable
        title="Split"
        rows={rows}
        columns={buildFigureColumns(COLUMN_KEYS[category], sport)}
        getRowKey={({ split }) => split}
        getRowName={({ split }) => SPLIT_LABELS[split]}
        renderName={({ split }) => (
          <Text variant="smallLabel" numberOfLines={2} style={styles.name}>
            {SPLIT_LABELS[split]}
          </Text>
        )}
        nameWidth={142}
      />
      {missingRispCount > 0 && rows.some(({ split }) => split === "risp") && (
        <Footnote>
          {`Runners in scoring position leaves out ${formatQuantity(missingRispCount, "game")} without complete plays.`}
        </Footnote>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ name: { flexShrink: 1 } });
