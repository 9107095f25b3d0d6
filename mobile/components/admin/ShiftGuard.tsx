import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useDebouncedValue } from "@/hooks/useDebouncedValue";

/** Longer than the interval of a double-click. */
const GUARD_DURATION_MS = 700;

interface ShiftGuardProps {
  /** The keys of the cards in `children`, in order. */
  itemKeys: (string | null)[];
  children: ReactNode;
}

/** Blocks presses briefly after cards move, so that a double-click cannot reach the next card. */
export function ShiftGuard({ itemKeys, children }: ShiftGuardProps) {
  const order = itemKeys.map((key) => `${key},`).join("");
  const settledOrder = useDebouncedValue(order, GUARD_DURATION_MS);
  // Cards that are appended move no other card.
  const hasShifted = !order.startsWith(settledOrder);
  return (
    <View>
      {children}
      {hasShifted && <View style={StyleSheet.absoluteFill} collapsable={false} />}
    </View>
  );
}
