import { StyleSheet, View } from "react-native";

import type { WheelAreaProps } from "@/components/bracket/wheelAreaProps";

/** Clips `children` to its own bounds. Only the web has wheel events. */
export function WheelArea({ children }: WheelAreaProps) {
  return <View style={styles.area}>{children}</View>;
}

const styles = StyleSheet.create({ area: { flex: 1, overflow: "hidden" } });
