import { DefaultTheme, type Theme as NavigationTheme } from "@react-navigation/native";
import type { MD3Theme } from "react-native-paper";

import { BRAND, type Theme } from "@/constants/theme";

/** `base` is Paper's default theme. Importing a theme by name would bundle all of Paper. */
export function buildPaperTheme(base: MD3Theme, { isDark, colors, accents }: Theme): MD3Theme {
  return {
    ...base,
    dark: isDark,
    colors: {
      ...base.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: accents.primary.tint,
      onPrimaryContainer: accents.primary.color,
      background: colors.page,
      onBackground: colors.text,
      surface: colors.card,
      onSurface: colors.text,
      surfaceVariant: colors.inset,
      onSurfaceVariant: colors.secondary,
      outline: colors.outline,
      outlineVariant: colors.border,
      error: colors.loss,
      inverseSurface: colors.text,
      inverseOnSurface: colors.card,
      inversePrimary: accents.primary.tint,
      backdrop: BRAND.scrim,
      elevation: { ...base.colors.elevation, level3: colors.card },
    },
  };
}

export function buildNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  const { primary, page, card, text, border } = colors;
  return {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: { primary, background: page, card, text, border, notification: BRAND.live },
  };
}
