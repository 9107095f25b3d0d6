import type { ReactNode } from "react";
import { StyleSheet, Text } from "react-native";
import { SafeAreaProvider, SafeAreaView } from "react-native-safe-area-context";

import { BRAND } from "@/constants/theme";

const IMPORTED_SEASON = process.env.EXPO_PUBLIC_IMPORTED_SEASON;
const LABEL = IMPORTED_SEASON
  ? `Imported ${IMPORTED_SEASON} season, sample accounts`
  : "Sample data: simulated games, invented players";

/** Puts a strip under the app, which says that its data is a sample. */
export function SampleDataFrame({ children }: { children: ReactNode }) {
  return (
    <SafeAreaProvider>
      {/* The inner provider measures no bottom inset, because the strip covers it. */}
      <SafeAreaProvider>{children}</SafeAreaProvider>
      <SafeAreaView edges={["bottom"]} style={styles.strip}>
        <Text style={styles.label}>{LABEL}</Text>
      </SafeAreaView>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  strip: { backgroundColor: BRAND.gold },
  label: { padding: 3, color: BRAND.navy, fontSize: 11, fontWeight: "700", textAlign: "center" },
});
