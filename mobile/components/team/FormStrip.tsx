import type { Outcome } from "@chalkline/core/games/results";
import { StyleSheet, View } from "react-native";

import { OutcomePill } from "@/components/stats/OutcomePill";

/** `outcomes` is newest first, and the strip ends with the latest game. */
export function FormStrip({ outcomes }: { outcomes: Outcome[] }) {
  return (
    <View aria-hidden style={styles.strip}>
      {[...outcomes].reverse().map((outcome, index) => (
        <OutcomePill key={index} label={outcome} style={styles.outcome} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row", justifyContent: "center", gap: 3 },
  outcome: { flex: 1, maxWidth: 64, justifyContent: "center", paddingHorizontal: 0 },
});
