import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Sheet, type SheetProps } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { RADII, SPACING } from "@/constants/layout";
import { createThemedStyles } from "@/hooks/useTheme";

interface OptionSheetProps<Value> extends Omit<SheetProps, "children"> {
  options: readonly { value: Value; label: string; hint?: string; leading?: ReactNode }[];
  value: Value | null | undefined;
  onSelect: (value: Value) => void;
  emptyMessage?: string;
}

/** A sheet that picks one option, and closes when it is picked. */
export function OptionSheet<Value extends string | number>({
  options,
  value,
  onSelect,
  emptyMessage,
  ...sheetProps
}: OptionSheetProps<Value>) {
  const styles = useStyles();

  function selectOption(selectedValue: Value) {
    sheetProps.onClose();
    onSelect(selectedValue);
  }

  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title}>
        {options.map((option) => (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            hasHaptic
            onPress={() => selectOption(option.value)}
            style={[styles.option, option.value === value && styles.selected]}
          >
            {option.leading}
            <View style={styles.labels}>
              <Text variant="label">{option.label}</Text>
              {option.hint !== undefined && (
                <Text variant="meta" color="secondary">
                  {option.hint}
                </Text>
              )}
            </View>
            {option.value === value && <Icon name="checkmark-circle" size={22} color="primary" />}
          </Touchable>
        ))}
      </View>
      {options.length === 0 && (
        <Text color="secondary" style={styles.empty}>
          {emptyMessage}
        </Text>
      )}
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ accents }) => ({
  option: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.medium,
    paddingHorizontal: SPACING.medium,
    paddingVertical: SPACING.gap,
    borderRadius: RADII.control,
  },
  selected: { backgroundColor: accents.primary.tint },
  labels: { flex: 1 },
  empty: { textAlign: "center", paddingVertical: SPACING.section },
}));
