import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text, type TextProps } from "@/components/ui/Text";

/** A name that wraps so that its `badge`, such as the verified check, stays beside it. */
export function BadgedName({ badge, style, ...textProps }: TextProps & { badge: ReactNode }) {
  return (
    <View style={styles.row}>
      <Text {...textProps} style={[styles.name, style]} />
      {badge}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: 6 },
  name: { flexShrink: 1 },
});
