import Ionicons from "@expo/vector-icons/Ionicons";
import { type LinkingOptions, NavigationContainer } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ComponentProps, type ReactNode, useEffect, useMemo } from "react";
import { useColorScheme } from "react-native";
import { PaperProvider, useTheme as usePaperTheme } from "react-native-paper";
import { Provider as StoreProvider } from "react-redux";

import { GestureRoot } from "@/app/GestureRoot";
import { buildNavigationTheme, buildPaperTheme } from "@/app/libraryThemes";
import { navigationRef } from "@/app/navigationRef";
import type { RootStackParams } from "@/app/routes";
import type { AppStore } from "@/app/store";
import type { IconName } from "@/components/ui/Icon";
import { ToastProvider } from "@/components/ui/Toast";
import { THEMES } from "@/constants/theme";
import { useAppSelector } from "@/hooks/useStore";
import { ThemeContext } from "@/hooks/useTheme";
import { setNativeColorScheme } from "@/services/colorScheme";
import { openPendingTarget } from "@/services/links";
import { selectPinnedTitle } from "@/slices/pins";
import { selectThemePreference } from "@/slices/preferences";

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>["settings"] = {
  icon: ({ name, color, size }) => <Ionicons name={name as IconName} color={color} size={size} />,
};

const formatDocumentTitle = (title: unknown) =>
  typeof title === "string" && title !== "Chalkline" ? `${title} · Chalkline` : "Chalkline";

interface ThemedProvidersProps {
  linking?: LinkingOptions<RootStackParams>;
  children: ReactNode;
}

function ThemedProviders({ linking, children }: ThemedProvidersProps) {
  const preference = useAppSelector(selectThemePreference);
  const pinnedTitle = useAppSelector(selectPinnedTitle);
  const systemThemeName = useColorScheme() === "dark" ? "dark" : "light";
  const theme = THEMES[preference === "system" ? systemThemeName : preference];
  const defaultPaperTheme = usePaperTheme();
  const paperTheme = useMemo(
    () => buildPaperTheme(defaultPaperTheme, theme),
    [defaultPaperTheme, theme],
  );
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);

  useEffect(() => void setBackgroundColorAsync(theme.colors.page), [theme]);
  useEffect(() => setNativeColorScheme(preference), [preference]);

  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
        <StatusBar style={theme.isDark ? "light" : "dark"} />
        <NavigationContainer
          ref={navigationRef}
          theme={navigationTheme}
          linking={linking}
          onReady={openPendingTarget}
          documentTitle={{
            formatter: (options) => pinnedTitle ?? formatDocumentTitle(options?.title),
          }}
        >
          <ToastProvider>{children}</ToastProvider>
        </NavigationContainer>
      </PaperProvider>
    </ThemeContext>
  );
}

export function AppProviders({ store, ...props }: ThemedProvidersProps & { store: AppStore }) {
  return (
    <GestureRoot>
      <StoreProvider store={store}>
        <ThemedProviders {...props} />
      </StoreProvider>
    </GestureRoot>
  );
}
