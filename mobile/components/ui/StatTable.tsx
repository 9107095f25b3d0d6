import { MISSING_FIGURE } from "@chalkline/core/format/statFormat";
import type { ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { MIN_TOUCH_SIZE, RADII, SPACING } from "@/constants/layout";
import type { ColorName } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";

const HEADER_HEIGHT = 32;
const DEFAULT_COLUMN_WIDTH = 34;

export interface StatColumn<Row> {
  /** Unique within the table. */
  label: string;
  /** Null and undefined show as a dash. */
  getValue: (row: Row) => string | number | null | undefined;
  getColor?: (row: Row) => ColorName;
  /** The least width; columns share what is left over. */
  width?: number;
  isEmphasized?: boolean;
}

interface StatTableProps<Row> {
  /** The heading of the pinned column. */
  title: string;
  rows: readonly Row[];
  columns: readonly StatColumn<Row>[];
  getRowKey: (row: Row) => string;
  /** The content of the pinned cell, laid out as a row. */
  renderName: (row: Row) => ReactNode;
  onPressRow?: (row: Row) => void;
  /** Which rows `onPressRow` applies to. The default is all. */
  isRowPressable?: (row: Row) => boolean;
  totals?: { label: string; row: Row };
  nameWidth?: number;
}

/** A bordered table whose first column stays pinned while the figures scroll. */
export function StatTable<Row>({
  title,
  rows,
  columns,
  getRowKey,
  renderName,
  onPressRow,
  isRowPressable = () => true,
  totals,
  nameWidth = 148,
}: StatTableProps<Row>) {
  const styles = useStyles();
  const { fontScale, width: windowWidth } = useWindowDimensions();
  const scale = Math.min(Math.max(fontScale, 1), 2);
  const headerStyle = [styles.header, { height: HEADER_HEIGHT * scale }];
  const rowStyle = [styles.row, { height: MIN_TOUCH_SIZE * scale }];
  const getCellStyle = ({ width = DEFAULT_COLUMN_WIDTH }: StatColumn<Row>) => [
    styles.cell,
    { width: width * scale },
  ];

  function renderFigures(row: Row, key: string, isTotal = false) {
    const values = columns.map((column) => column.getValue(row) ?? MISSING_FIGURE);
    const summary = columns.map(({ label }, index) => `${label} ${values[index]}`).join(", ");
    return (
      <View
        key={key}
        accessible
        role="group"
        aria-label={summary}
        style={[rowStyle, styles.figures, isTotal && styles.totals]}
      >
        {columns.map((column, index) => (
          <Text
            key={column.label}
            variant={isTotal || column.isEmphasized ? "smallLabel" : "small"}
            color={column.getColor?.(row)}
            numberOfLines={1}
            style={getCellStyle(column)}
          >
            {values[index]}
          </Text>
        ))}
      </View>
    );
  }

  return (
    <View role="group" aria-label={title} style={styles.table}>
      <View style={[styles.names, { width: windowWidth >= 600 ? nameWidth * 1.5 : nameWidth }]}>
        <View style={[headerStyle, styles.name]}>
          <Text variant="caption" color="secondary" numberOfLines={1}>
            {title}
          </Text>
        </View>
        {rows.map((row) =>
          onPressRow && isRowPressable(row) ? (
            <Touchable
              key={getRowKey(row)}
              onPress={() => onPressRow(row)}
              style={[rowStyle, styles.name]}
            >
              {renderName(row)}
            </Touchable>
          ) : (
            <View key={getRowKey(row)} style={[rowStyle, styles.name]}>
              {renderName(row)}
            </View>
          ),
        )}
        {totals && (
          <View style={[rowStyle, styles.name, styles.totals]}>
            <Text variant="smallLabel">{totals.label}</Text>
          </View>
        )}
      </View>
      <ScrollView horizontal tabIndex={0} bounces={false} contentContainerStyle={styles.grow}>
        <View style={styles.grow}>
          <View style={[headerStyle, styles.figures]}>
            {columns.map((column) => (
              <Text
                key={column.label}
                variant="caption"
                color="secondary"
                numberOfLines={1}
                style={getCellStyle(column)}
              >
                {column.label}
              </Text>
            ))}
          </View>
          {rows.map((row) => renderFigures(row, getRowKey(row)))}
          {totals && renderFigures(totals.row, totals.label, true)}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  table: {
    flexDirection: "row",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.control,
    backgroundColor: colors.card,
    overflow: "hidden",
  },
  names: { maxWidth: "55%", borderRightWidth: 1, borderRightColor: colors.border },
  name: { paddingLeft: SPACING.medium, paddingRight: SPACING.gap, gap: 6 },
  grow: { flexGrow: 1 },
  header: { flexDirection: "row", alignItems: "center", backgroundColor: colors.inset },
  row: {
    flexDirection: "row",
    alignItems: "center",
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  figures: { paddingHorizontal: 2 },
  totals: { backgroundColor: colors.inset },
  cell: { flexGrow: 1, textAlign: "center" },
}));
