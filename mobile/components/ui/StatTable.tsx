import { MISSING_FIGURE } from "@chalkline/core/format/statFormat";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { StatColumnHeading, type TableSort } from "@/components/stats/StatColumnHeading";
import { StatDefinitionText, StatKey } from "@/components/stats/StatKey";
import { StatToggle } from "@/components/stats/StatToggle";
import { useStatKey } from "@/components/stats/useStatKey";
import { HorizontalScroll } from "@/components/ui/HorizontalScroll";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { type PressProps, Touchable } from "@/components/ui/Touchable";
import { MIN_TOUCH_SIZE, RADII, SPACING } from "@/constants/layout";
import type { ColorName } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";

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
  /** Spoken with the row's figures, which a phone's screen reader reaches after all the names. */
  getRowName: (row: Row) => string;
  /** The content of the pinned cell, laid out as a row. */
  renderName: (row: Row) => ReactNode;
  /** What pressing a row's name does, if anything. */
  getRowAction?: (row: Row) => PressProps | undefined;
  totals?: { label: string; row: Row };
  nameWidth?: number;
  /** Makes each heading a button, so columns must be at least `MIN_TOUCH_SIZE` wide. */
  sort?: TableSort;
}

/** A table whose first column stays pinned while the figures scroll. Headings explain themselves. */
export function StatTable<Row>({
  title,
  rows,
  columns,
  getRowKey,
  getRowName,
  renderName,
  getRowAction,
  totals,
  nameWidth = 148,
  sort,
}: StatTableProps<Row>) {
  const styles = useStyles();
  const { fontScale, width: windowWidth } = useWindowDimensions();
  const scale = Math.min(Math.max(fontScale, 1), 2);
  const headerStyle = [styles.header, { height: MIN_TOUCH_SIZE * scale }];
  const rowStyle = [styles.row, { height: MIN_TOUCH_SIZE * scale }];
  const getCellStyle = ({ width = DEFAULT_COLUMN_WIDTH }: StatColumn<Row>) => ({
    flexGrow: 1,
    width: width * scale,
  });
  const labels = columns.map(({ label }) => label);
  const { definitions, getToggleProps, keyProps } = useStatKey(labels);
  const sortDefinition = definitions.find(({ label }) => label === sort?.label);

  function renderFigures(row: Row, key: string, isTotal = false) {
    const values = columns.map((column) => column.getValue(row) ?? MISSING_FIGURE);
    const summary = columns.map(({ label }, index) => `${label} ${values[index]}`).join(", ");
    return (
      <View
        key={key}
        accessible
        role="group"
        aria-label={summary}
        accessibilityHint={isTotal ? totals?.label : getRowName(row)}
        style={[rowStyle, styles.figures, isTotal && styles.totals]}
      >
        {columns.map((column, index) => (
          <Text
            key={column.label}
            variant={
              isTotal || column.isEmphasized || column.label === sort?.label
                ? "smallLabel"
                : "small"
            }
            color={column.getColor?.(row)}
            numberOfLines={1}
            style={[styles.cell, getCellStyle(column)]}
          >
            {values[index]}
          </Text>
        ))}
      </View>
    );
  }

  return (
    <View role="group" aria-label={title} style={styles.table}>
      {keyProps && <StatKey {...keyProps} />}
      {sortDefinition && !keyProps && (
        <View style={styles.sortCaption}>
          <StatDefinitionText definition={sortDefinition} />
          {sortDefinition.description === undefined && (
            <Text variant="small" color="secondary">
              Tap a heading to sort.
            </Text>
          )}
        </View>
      )}
      <View style={styles.body}>
        <View style={[styles.names, { width: windowWidth >= 600 ? nameWidth * 1.5 : nameWidth }]}>
          <StatToggle
            {...getToggleProps()}
            aria-label={`Explain the ${title} table`}
            style={[headerStyle, styles.name]}
          >
            <Text variant="caption" color="secondary" numberOfLines={1} style={styles.title}>
              {title}
            </Text>
            {definitions.length > 0 && (
              <Icon name="information-circle-outline" size={15} color="secondary" />
            )}
          </StatToggle>
          {rows.map((row) => {
            const action = getRowAction?.(row);
            return action ? (
              <Touchable key={getRowKey(row)} {...action} style={[rowStyle, styles.name]}>
                {renderName(row)}
              </Touchable>
            ) : (
              <View key={getRowKey(row)} style={[rowStyle, styles.name]}>
                {renderName(row)}
              </View>
            );
          })}
          {totals && (
            <View style={[rowStyle, styles.name, styles.totals]}>
              <Text variant="smallLabel">{totals.label}</Text>
            </View>
          )}
        </View>
        <HorizontalScroll>
          <StatToggle
            {...(sort ? undefined : getToggleProps())}
            aria-label={`Explain ${labels.join(" ")}`}
            style={[headerStyle, styles.figures]}
          >
            {columns.map((column) => (
              <StatColumnHeading
                key={column.label}
                label={column.label}
                sort={sort}
                style={getCellStyle(column)}
              />
            ))}
          </StatToggle>
          {rows.map((row) => renderFigures(row, getRowKey(row)))}
          {totals && renderFigures(totals.row, totals.label, true)}
        </HorizontalScroll>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  table: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.control,
    backgroundColor: colors.card,
    overflow: "hidden",
  },
  // Two lines high, so that a longer definition does not move the headings.
  sortCaption: {
    minHeight: 52,
    justifyContent: "center",
    paddingHorizontal: SPACING.medium,
    paddingVertical: SPACING.gap,
  },
  body: { flexDirection: "row" },
  title: { flexShrink: 1 },
  names: { maxWidth: "55%", borderRightWidth: 1, borderRightColor: colors.border },
  name: { paddingLeft: SPACING.medium, paddingRight: SPACING.gap, gap: 6 },
  header: { flexDirection: "row", alignItems: "center", backgroundColor: colors.inset },
  row: {
    flexDirection: "row",
    alignItems: "center",
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  figures: { paddingHorizontal: 2 },
  totals: { backgroundColor: colors.inset },
  cell: { textAlign: "center" },
}));
