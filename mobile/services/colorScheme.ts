import type { ThemePreference } from "@chalkline/core/accounts/accountRules";
import { Appearance } from "react-native";

const COLOR_SCHEMES = {
  system: "unspecified",
  light: "light",
  dark: "dark",
  cream: "light",
} as const;

/** Makes what the system draws (pickers, share sheet, scroll bars, text menus) match the theme. */
export function setNativeColorScheme(preference: ThemePreference): void {
  Appearance.setColorScheme(COLOR_SCHEMES[preference]);
}
