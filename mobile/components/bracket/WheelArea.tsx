import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Point } from "@/components/bracket/layout";

export interface WheelAreaProps {
  onWheel: (deltaX: number, zoomFactor: number, focus: Point) => void;
  children: ReactNode;
}

/** Clips `children` to its own bounds. Only the web has wheel events. */
export function WheelArea({ children }: WheelAreaProps) {
  return <View style={styles.area}>{children}</View>;
}

const styles = StyleSheet.create({ area: { flex: 1, overflow: "hidden" } });
