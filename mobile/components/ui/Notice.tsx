import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { RADII, SPACING } from "@/constants/layout";
import type { AccentName } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useTheme } from "@/hooks/useTheme";

const TONES = {
  info: { accent: "primary", icon: "information-circle" },
  success: { accent: "green", icon: "checkmark-circle" },
  warning: { accent: "amber", icon: "warning" },
  error: { accent: "red", icon: "alert-circle" },
} satisfies Record<string, { accent: AccentName; icon: IconName }>;

/** An inline message, such as the reason that a save failed. */
export function Notice({ tone = "info", message }: { tone?: keyof typeof TONES; message: string }) {
  const { accent, icon } = TONES[tone];
  const { color, tint } = useTheme().accents[accent];
  useAnnouncement(tone === "error" ? message : undefined);
  return (
    <View
      role={tone === "error" ? "alert" : "status"}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: tint }]}
    >
      <Icon name={icon} size={18} style={{ color }} />
      <Text variant="small" style={[styles.message, { color }]}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    gap: SPACING.gap,
    padding: SPACING.medium,
    borderRadius: RADII.control,
  },
  message: { flex: 1, fontWeight: "600" },
});
