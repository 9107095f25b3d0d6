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
  "aria-label"?: string;
}

export function Chip({ label, isSelected = false, icon, hasMenu, ...props }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? "card" : "text";
  return (
    <Touchable
      {...props}
      {...getSelectedProps(isSelected)}
      feedback="shrink"
      hasHaptic
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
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
export function ChipRow({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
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
  selected: { backgroundColor: colors.text, borderColor: colors.text },
  label: { flexShrink: 1 },
  chevron: { marginRight: -SPACING.tight },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.gutter },
  rowContent: { gap: SPACING.gap, paddingHorizontal: SPACING.gutter },
}));
