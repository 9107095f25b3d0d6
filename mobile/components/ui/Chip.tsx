import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";

import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { MIN_TOUCH_SIZE, RADII, SPACING } from "@/constants/layout";
import { createThemedStyles } from "@/hooks/useTheme";
import { getSelectedProps } from "@/utils/selectedProps";

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  /** Adds a chevron, for a chip that opens a sheet. */
  hasMenu?: boolean;
  /** Narrows the chip, for a row that would otherwise not fit. */
  isCompact?: boolean;
  /** Tints the chip while it is not selected. */
  isHighlighted?: boolean;
  "aria-label"?: string;
}

export function Chip({
  label,
  isSelected = false,
  icon,
  hasMenu,
  isCompact,
  isHighlighted,
  ...props
}: ChipProps) {
  const styles = useStyles();
  const unselectedColor = isHighlighted ? "warning" : "text";
  const color = isSelected ? "card" : unselectedColor;
  return (
    <Touchable
      {...props}
      {...getSelectedProps(isSelected)}
      feedback="shrink"
      hasHaptic
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          isCompact && styles.compact,
          isHighlighted && styles.highlighted,
          isSelected && styles.selected,
        ]}
      >
        {icon && <Icon name={icon} size={14} color={color} />}
        <Text variant="smallLabel" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {hasMenu && <Icon name="chevron-down" size={14} color={color} style={styles.chevron} />}
      </View>
    </Touchable>
  );
}

/** A row of chips that scrolls to the screen's edges. Its parent has the usual gutter. */
export function ChipRow({ isCompact, children }: { isCompact?: boolean; children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={[styles.rowContent, isCompact && styles.compactRowContent]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors, accents }) => ({
  target: { minHeight: MIN_TOUCH_SIZE, maxWidth: "100%", justifyContent: "center" },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.tight,
    paddingHorizontal: SPACING.gutter - 1,
    paddingVertical: SPACING.gap - 1,
    borderRadius: RADII.group,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  compact: {
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: "center",
    gap: 2,
    paddingHorizontal: SPACING.gap,
  },
  highlighted: { backgroundColor: accents.amber.tint, borderColor: colors.warning },
  selected: { backgroundColor: colors.text, borderColor: colors.text },
  label: { flexShrink: 1 },
  chevron: { marginRight: -SPACING.tight },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.gutter },
  rowContent: { gap: SPACING.gap, paddingHorizontal: SPACING.gutter },
  compactRowContent: { gap: 5 },
}));
