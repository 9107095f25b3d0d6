import { type BoxStats, buildPlayerKey, sumTeamStats } from "@chalkline/core/stats/boxScore";
import { formatInningsPitched } from "@chalkline/core/format/innings";
import type { BattingLine, PitchingLine } from "@chalkline/core/schemas/gameDetail";
import { StyleSheet, useWindowDimensions } from "react-native";

import { Card } from "@/components/ui/Card";
import { type StatColumn, StatTable } from "@/components/ui/StatTable";
import { Text } from "@/components/ui/Text";
import type { PressProps } from "@/components/ui/Touchable";
import { useIsSplitLayout } from "@/components/ui/useIsSplitLayout";
import { VerifiedCheck } from "@/components/ui/VerifiedCheck";
import { RADII, SPACING } from "@/constants/layout";

const MAX_NAME_WIDTH = 160;
/** Of a wide window, in which the table has under a third and `StatTable` widens names by half. */
const SPLIT_NAME_SHARE = 0.087;

/** The six figures and the gutters. Names get what is left, so that no figure needs a scroll. */
const RESERVED_WIDTH = 200;

type BoxLine = BattingLine | PitchingLine;

type BoxRow = Omit<BoxLine, "stats"> &
  Partial<Pick<PitchingLine, "decision">> & { stats: BoxStats };

function buildColumn(key: keyof BoxStats): StatColumn<BoxRow> {
  return { label: key, width: 26, getValue: ({ stats }) => stats[key] };
}

const INNINGS_COLUMN: StatColumn<BoxRow> = {
  label: "IP",
  width: 30,
  getValue: ({ stats: { outs } }) => (outs === undefined ? undefined : formatInningsPitched(outs)),
};

const COLUMNS = {
  Batting: (["AB", "R", "H", "RBI", "BB", "SO"] as const).map(buildColumn),
  Pitching: [INNINGS_COLUMN, ...(["H", "R", "ER", "BB", "SO"] as const).map(buildColumn)],
};

function renderName(line: BoxRow) {
  const suffix = line.type === "pitch" ? line.decision && `(${line.decision})` : line.position;
  const isSubstitute = line.type === "bat" && line.starter === false;
  return (
    <>
      <Text
        variant="small"
        numberOfLines={2}
        style={[styles.name, isSubstitute && styles.substitute]}
      >
        {line.name}
        {suffix ? (
          <Text variant="caption" color="secondary">
            {" "}
            {suffix}
          </Text>
        ) : null}
      </Text>
      {line.verified && <VerifiedCheck size={14} />}
    </>
  );
}

interface BoxTableProps {
  title: keyof typeof COLUMNS;
  lines: readonly BoxLine[];
  /** The team's totals that are not the sums of `lines`. */
  teamStats?: BoxStats;
  getPlayerAction: (playerId: string) => PressProps;
}

export function BoxTable({ title, lines, teamStats, getPlayerAction }: BoxTableProps) {
  const { width } = useWindowDimensions();
  const availableWidth = useIsSplitLayout() ? width * SPLIT_NAME_SHARE : width - RESERVED_WIDTH;
  const nameWidth = Math.min(MAX_NAME_WIDTH, availableWidth);
  const [firstLine] = lines;
  if (!firstLine) {
    return (
      <Card style={styles.empty}>
        <Text variant="small" color="secondary">
          No {title.toLowerCase()} lines were reported.
        </Text>
      </Card>
    );
  }
  const totals = { ...sumTeamStats(lines.map((line) => line.stats)), ...teamStats };
  return (
    <StatTable<BoxRow>
      title={title}
      rows={lines}
      columns={COLUMNS[title]}
      totals={{ label: "Totals", row: { ...firstLine, stats: totals } }}
      getRowKey={buildPlayerKey}
      getRowName={({ name }) => name}
      renderName={renderName}
      getRowAction={({ playerId }) => (playerId === null ? undefined : getPlayerAction(playerId))}
      nameWidth={nameWidth}
    />
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1, fontWeight: "600", lineHeight: 16 },
  empty: { borderRadius: RADII.control },
  substitute: { marginLeft: SPACING.medium },
});
