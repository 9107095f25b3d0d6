import { type StyleProp, View, type ViewStyle } from "react-native";

import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { TAB_LIST_PROPS } from "@/constants/accessibility";
import { MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, RADII } from "@/constants/layout";
import { SHADOWS } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";

/** This many labels fit a phone only with less padding. */
const DENSE_OPTION_COUNT = 5;

interface SegmentsProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function Segments<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentsProps<Value>) {
  const styles = useStyles();
  const isDense = options.length >= DENSE_OPTION_COUNT;
  return (
    <View {...TAB_LIST_PROPS} aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            hasHaptic
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View
              style={[
                styles.segment,
                isDense && styles.denseSegment,
                isSelected && styles.selected,
              ]}
            >
              <Text
                variant="smallLabel"
                color={isSelected ? "primary" : "secondary"}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: "row",
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  target: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: 6,
    borderRadius: RADII.control - 3,
  },
  denseSegment: { paddingHorizontal: 2 },
  selected: { backgroundColor: colors.raised, boxShadow: SHADOWS.raised },
  label: { textAlign: "center" },
}));
