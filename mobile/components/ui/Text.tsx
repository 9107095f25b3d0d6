import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import type { ColorName } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";

export type TextVariant = keyof typeof variants;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function Text({ variant = "body", color = "text", style, ...props }: TextProps) {
  const colorStyles = useColorStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[styles.text, variants[variant], colorStyles[color], style]}
    />
  );
}

/** On the web, an inline color would be compiled and compared on every render. */
const useColorStyles = createThemedStyles(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

const styles = StyleSheet.create({ text: { fontVariant: ["tabular-nums"] } });

const variants = StyleSheet.create({
  score: { fontSize: 42, lineHeight: 48, fontWeight: "800", letterSpacing: -1 },
  title: { fontSize: 28, lineHeight: 34, fontWeight: "800", letterSpacing: -0.5 },
  figure: { fontSize: 22, lineHeight: 26, fontWeight: "900" },
  section: { fontSize: 20, lineHeight: 26, fontWeight: "800", letterSpacing: -0.3 },
  cardTitle: { fontSize: 17, lineHeight: 22, fontWeight: "700" },
  label: { fontSize: 15, lineHeight: 20, fontWeight: "600" },
  body: { fontSize: 15, lineHeight: 22 },
  smallLabel: { fontSize: 13, lineHeight: 18, fontWeight: "700" },
  small: { fontSize: 13, lineHeight: 18 },
  meta: { fontSize: 12, lineHeight: 16, fontWeight: "500" },
  caption: {
    fontSize: 11,
    lineHeight: 14,
    fontWeight: "700",
    letterSpacing: 0.5,
    textTransform: "uppercase",
  },
});
