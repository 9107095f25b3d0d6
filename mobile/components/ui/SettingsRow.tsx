import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import { type PressProps, Touchable } from "@/components/ui/Touchable";
import { SPACING } from "@/constants/layout";
import type { AccentName } from "@/constants/theme";

interface SettingsRowProps extends PressProps {
  icon: IconName;
  label: string;
  hint?: string;
  accent?: AccentName;
  /** A `Toggle`, a `Pill` or a value, at the end of the row. */
  control?: ReactNode;
}

/** A row with `link` or `onPress` ends in a chevron. */
export function SettingsRow({
  icon,
  label,
  hint,
  accent,
  control,
  link,
  onPress,
}: SettingsRowProps) {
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
  if (!link && !onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable link={link} onPress={onPress} style={styles.row}>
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
