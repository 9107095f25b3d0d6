import type { ReactNode } from "react";
import { StyleSheet, Text } from "react-native";
import { SafeAreaProvider, SafeAreaView } from "react-native-safe-area-context";

import { BRAND } from "@/constants/theme";

/** Puts a strip under the app, which says that its games are simulated. */
export function SampleDataFrame({ children }: { children: ReactNode }) {
  return (
    <SafeAreaProvider>
      {/* The inner provider measures no bottom inset, because the strip covers it. */}
      <SafeAreaProvider>{children}</SafeAreaProvider>
      <SafeAreaView edges={["bottom"]} style={styles.strip}>
        <Text style={styles.label}>Sample data: simulated games, invented players</Text>
      </SafeAreaView>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  strip: { backgroundColor: BRAND.gold },
  label: { padding: 3, color: BRAND.navy, fontSize: 11, fontWeight: "700", textAlign: "center" },
});
