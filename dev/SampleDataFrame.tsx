import { type ReactNode, Suspense, use, useCallback, useSyncExternalStore } from "react";
import { StyleSheet, Text, useColorScheme } from "react-native";
import { SafeAreaProvider, SafeAreaView } from "react-native-safe-area-context";

import type { AppStore } from "@/app/store";
import { THEMES } from "@/constants/theme";
import { selectThemePreference } from "@/slices/preferences";

const IMPORTED_SEASON = process.env.EXPO_PUBLIC_IMPORTED_SEASON;
const LABEL = IMPORTED_SEASON
  ? `Imported ${IMPORTED_SEASON} season, sample accounts`
  : "Sample data: simulated games, invented players";

interface NoticeProps {
  storeReady: Promise<AppStore>;
}

/** The notice is outside the app's providers, so it reads the theme from the store. */
function SampleNotice({ storeReady }: NoticeProps) {
  const store = use(storeReady);
  const subscribe = useCallback((listener: () => void) => store.subscribe(listener), [store]);
  const preference = useSyncExternalStore(subscribe, () => selectThemePreference(store.getState()));
  const systemThemeName = useColorScheme() === "dark" ? "dark" : "light";
  const { colors } = THEMES[preference === "system" ? systemThemeName : preference];
  return (
    <SafeAreaView edges={["bottom"]} style={{ backgroundColor: colors.page }}>
      <Text style={[styles.label, { color: colors.secondary }]}>{LABEL}</Text>
    </SafeAreaView>
  );
}

/** Puts a line under the app, which says that its data is a sample. */
export function SampleDataFrame({ storeReady, children }: NoticeProps & { children: ReactNode }) {
  return (
    <SafeAreaProvider>
      {/* The inner provider measures no bottom inset, because the notice covers it. */}
      <SafeAreaProvider>{children}</SafeAreaProvider>
      <Suspense>
        <SampleNotice storeReady={storeReady} />
      </Suspense>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  label: { padding: 2, fontSize: 11, textAlign: "center" },
});
