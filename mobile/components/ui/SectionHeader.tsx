import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import type { PressProps } from "@/components/ui/Touchable";
import { SPACING } from "@/constants/layout";

interface SectionHeaderProps {
  title: string;
  action?: PressProps & { label: string };
}

export function SectionHeader({ title, action }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="section" style={styles.title}>
        {title}
      </Text>
      {action && <Button {...action} variant="text" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.gap, marginTop: SPACING.gap },
  title: { flex: 1 },
  action: { marginVertical: -9, marginRight: -SPACING.gap },
});
