import type { ThemePreference } from "@chalkline/core/accounts/accountRules";

/** react-native-web has no `Appearance.setColorScheme`. */
export const setNativeColorScheme: (preference: ThemePreference) => void = () => undefined;
