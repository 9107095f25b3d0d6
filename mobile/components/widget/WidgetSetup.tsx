import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { SettingsGroup } from "@/components/ui/SettingsGroup";
import { Text } from "@/components/ui/Text";
import { useToast } from "@/components/ui/Toast";
import { RADII, SPACING } from "@/constants/layout";
import { createThemedStyles } from "@/hooks/useTheme";
import { widgetDisplay } from "@/services/widget/widgetDisplay";

const BROWSER_STEPS = [
  "Open the Chalkline app on your iPhone or Android phone.",
  "Touch and hold an empty spot on the home screen.",
  "Open the list of widgets and add Chalkline.",
];

export function WidgetSetup() {
  const styles = useStyles();
  const showToast = useToast();
  const requestPlacement = widgetDisplay?.requestPlacement;

  async function addWidget() {
    if (await requestPlacement?.()) return;
    showToast({ message: "Your home screen can’t add it from here. Follow the steps instead." });
  }

  return (
    <>
      {requestPlacement && (
        <Button label="Add to home screen" icon="add" onPress={() => void addWidget()} />
      )}
      <SettingsGroup title="How to add it">
        {(widgetDisplay?.setupSteps ?? BROWSER_STEPS).map((step, index) => (
          <View key={step} style={styles.step}>
            <View style={styles.badge}>
              <Text variant="smallLabel" allowFontScaling={false} style={styles.number}>
                {index + 1}
              </Text>
            </View>
            <Text style={styles.text}>{step}</Text>
          </View>
        ))}
      </SettingsGroup>
    </>
  );
}

const useStyles = createThemedStyles(({ accents }) => ({
  step: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.medium,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.medium,
  },
  badge: {
    width: 28,
    height: 28,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: accents.primary.tint,
  },
  number: { color: accents.primary.color },
  text: { flex: 1 },
}));
