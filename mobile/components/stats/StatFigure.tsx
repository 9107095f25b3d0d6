import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { Text, type TextVariant } from "@/components/ui/Text";
import { MAX_COMPACT_FONT_SCALE } from "@/constants/layout";

export interface Stat {
  label: string;
  value: string;
}

interface StatFigureProps extends Stat {
  variant?: TextVariant;
  style?: StyleProp<ViewStyle>;
}

/** A figure under its caption. */
export function StatFigure({ label, value, variant = "figure", style }: StatFigureProps) {
  return (
    <View accessible role="group" aria-label={`${label} ${value}`} style={[styles.figure, style]}>
      <Text variant="caption" color="secondary" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {label}
      </Text>
      <Text variant={variant} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ figure: { alignItems: "center", gap: 2 } });
