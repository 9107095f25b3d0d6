import { View } from "react-native";

import { Text } from "@/components/ui/Text";
import { MAX_COMPACT_FONT_SCALE, RADII } from "@/constants/layout";
import { createThemedStyles } from "@/hooks/useTheme";

const STEPS = ["Email", "Code", "Review"] as const;

export function ClaimProgress({ step }: { step: (typeof STEPS)[number] }) {
  const styles = useStyles();
  const stepIndex = STEPS.indexOf(step);
  return (
    <View
      accessible
      role="img"
      aria-label={`Step ${stepIndex + 1} of ${STEPS.length}`}
      style={styles.steps}
    >
      {STEPS.map((label, index) => (
        <View key={label} style={styles.step}>
          <View style={[styles.bar, index <= stepIndex && styles.reachedBar]} />
          <Text
            variant="caption"
            color={index === stepIndex ? "primary" : "secondary"}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  steps: { flexDirection: "row", gap: 6 },
  step: { flex: 1, alignItems: "center", gap: 6 },
  bar: {
    alignSelf: "stretch",
    height: 4,
    borderRadius: RADII.pill,
    backgroundColor: colors.border,
  },
  reachedBar: { backgroundColor: colors.primary },
}));
