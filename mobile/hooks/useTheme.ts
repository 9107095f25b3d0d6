import { createContext, use } from "react";
import { StyleSheet } from "react-native";

import { type Theme, THEMES } from "@/constants/theme";

export const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook for the styles of the current theme. `buildStyles` runs once per theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();
  function getStyles(theme: Theme): Styles {
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create<Styles>(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  }
  return function useStyles() {
    return getStyles(useTheme());
  };
}
