import type { StyleProp, ViewStyle } from "react-native";

import { Pill } from "@/components/ui/Pill";
import type { AccentName } from "@/constants/theme";

const ACCENTS: Record<string, AccentName> = { W: "green", L: "red" };

/** A result or streak whose `label` starts with W, L or T, as in "W3" or "L 2–5". */
export function OutcomePill({ label, style }: { label: string; style?: StyleProp<ViewStyle> }) {
  return <Pill label={label} accent={ACCENTS[label.charAt(0)]} style={style} />;
}
