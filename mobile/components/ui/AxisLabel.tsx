import { StyleSheet } from "react-native";

import { Text, type TextProps } from "@/components/ui/Text";

/** A label over a chart, positioned by `style`. */
export function AxisLabel({ style, ...props }: TextProps) {
  return (
    <Text
      {...props}
      variant="meta"
      color="secondary"
      numberOfLines={1}
      allowFontScaling={false}
      style={[styles.label, style]}
    />
  );
}

const styles = StyleSheet.create({
  label: { position: "absolute", fontSize: 11, userSelect: "none" },
});
