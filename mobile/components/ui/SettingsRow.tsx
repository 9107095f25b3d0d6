import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { SPACING } from "@/constants/layout";
import type { AccentName } from "@/constants/theme";

interface SettingsRowProps {
  icon: IconName;
  label: string;
  hint?: string;
  accent?: AccentName;
  /** A `Toggle`, a `Pill` or a value, at the end of the row. */
  control?: ReactNode;
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
}

export function SettingsRow({ icon, label, hint, accent, control, onPress }: SettingsRowProps) {
  const content = (
    <>
      <IconTile icon={icon} accent={accent} />
      <View style={styles.labels}>
        <Text variant="label">{label}</Text>
        {hint !== undefined && (
          <Text variant="small" color="secondary">
            {hint}
          </Text>
        )}
      </View>
      {control}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
      <Icon name="chevron-forward" size={18} color="secondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.medium,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.medium,
  },
  labels: { flex: 1 },
});
