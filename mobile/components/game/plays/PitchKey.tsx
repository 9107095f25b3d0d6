import { type Pitch, PITCH_NAMES } from "@chalkline/core/plays/pitches";
import { StyleSheet, View } from "react-native";

import { PitchDots } from "@/components/game/plays/PitchDots";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/layout";

const KEY_PITCHES: Pitch[] = ["B", "U", "F", "X"];

export function PitchKey() {
  return (
    <View aria-hidden style={styles.key}>
      {KEY_PITCHES.map((pitch) => (
        <View key={pitch} style={styles.entry}>
          <PitchDots pitches={[pitch]} size={9} />
          <Text variant="meta" color="secondary">
            {PITCH_NAMES[pitch]}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  key: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACING.medium,
    paddingHorizontal: SPACING.tight,
  },
  entry: { flexDirection: "row", alignItems: "center", gap: SPACING.tight },
});
