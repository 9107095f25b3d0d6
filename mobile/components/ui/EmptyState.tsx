import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import type { PressProps } from "@/components/ui/Touchable";
import { SPACING } from "@/constants/layout";
import type { AccentName } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  accent?: AccentName;
  action?: PressProps & { label: string };
}

export function EmptyState({ icon, title, message, accent = "primary", action }: EmptyStateProps) {
  const { color, tint } = useTheme().accents[accent];
  return (
    <View style={styles.container}>
      <View style={[styles.circle, { backgroundColor: tint }]}>
        <Icon name={icon} size={64} style={{ color }} />
      </View>
      <Text role="heading" variant="section" style={styles.title}>
        {title}
      </Text>
      <Text color="secondary" style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: "center",
    gap: SPACING.gap,
    paddingVertical: 40,
    paddingHorizontal: SPACING.gutter,
  },
  circle: {
    width: 120,
    height: 120,
    borderRadius: 60,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: SPACING.medium,
  },
  title: { fontWeight: "700", textAlign: "center" },
  message: { maxWidth: 320, textAlign: "center" },
  action: { marginTop: SPACING.medium, paddingHorizontal: SPACING.section },
});
