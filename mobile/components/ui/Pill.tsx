import { memo } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { MAX_COMPACT_FONT_SCALE, RADII } from "@/constants/layout";
import { type AccentName, BRAND } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

interface PillProps {
  label: string;
  accent?: AccentName | "live";
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export const Pill = memo(function Pill({ label, accent = "slate", icon, style }: PillProps) {
  const { accents } = useTheme();
  const { color, tint } =
    accent === "live" ? { color: BRAND.white, tint: BRAND.live } : accents[accent];
  return (
    <View style={[styles.pill, { backgroundColor: tint }, style]}>
      {accent === "live" && <View style={styles.dot} />}
      {icon && <Icon name={icon} size={12} style={{ color }} />}
      <Text maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={[styles.label, { color }]}>
        {label}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADII.pill,
  },
  dot: { width: 6, height: 6, borderRadius: 3, backgroundColor: BRAND.white },
  label: { flexShrink: 1, fontSize: 11, lineHeight: 13, fontWeight: "800", letterSpacing: 0.2 },
});
