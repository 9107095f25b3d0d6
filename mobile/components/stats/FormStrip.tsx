import type { Outcome } from "@chalkline/core/games/results";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { OutcomePill } from "@/components/stats/OutcomePill";

interface FormStripProps {
  /** Newest first. The strip ends with the newest. */
  outcomes: Outcome[];
  style?: StyleProp<ViewStyle>;
  outcomeStyle?: StyleProp<ViewStyle>;
}

export function FormStrip({ outcomes, style, outcomeStyle }: FormStripProps) {
  return (
    <View aria-hidden style={[styles.strip, style]}>
      {[...outcomes].reverse().map((outcome, index) => (
        <OutcomePill key={index} label={outcome} style={[styles.outcome, outcomeStyle]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row", justifyContent: "center", gap: 3 },
  outcome: { flex: 1, maxWidth: 64, justifyContent: "center", paddingHorizontal: 0 },
});
