import { THEME_PREFERENCES, type ThemePreference } from "@chalkline/core/accounts/accountRules";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { MAX_COMPACT_FONT_SCALE, RADII, SPACING } from "@/constants/layout";
import { type Theme, THEMES } from "@/constants/theme";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { createThemedStyles, ThemeContext } from "@/hooks/useTheme";
import { selectThemePreference } from "@/slices/preferences";
import { chooseTheme } from "@/slices/sessionActions";

const OPTIONS: Record<ThemePreference, { label: string; previews: Theme[] }> = {
  system: { label: "System", previews: [THEMES.light, THEMES.dark] },
  light: { label: "Light", previews: [THEMES.light] },
  dark: { label: "Dark", previews: [THEMES.dark] },
  cream: { label: "Cream", previews: [THEMES.cream] },
};

/** Two miniature game cards in the colours of the surrounding `ThemeContext`. */
function ThemePreview() {
  const styles = useStyles();
  const card = (
    <View style={styles.previewCard}>
      <View style={styles.previewText} />
      <View style={styles.previewAccent} />
    </View>
  );
  return (
    <View style={styles.previewPage}>
      {card}
      {card}
    </View>
  );
}

function ThemeOption({ preference }: { preference: ThemePreference }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isSelected = useAppSelector(selectThemePreference) === preference;
  const { label, previews } = OPTIONS[preference];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      feedback="shrink"
      hasHaptic
      onPress={() => dispatch(chooseTheme(preference))}
      style={styles.option}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <View style={styles.swatch}>
          {previews.map((theme, index) => (
            <ThemeContext key={index} value={theme}>
              <ThemePreview />
            </ThemeContext>
          ))}
        </View>
        {isSelected && (
          <View style={styles.check}>
            <Icon name="checkmark" size={13} color="onPrimary" />
          </View>
        )}
      </View>
      <Text
        variant="smallLabel"
        color={isSelected ? "primary" : "secondary"}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function ThemePicker() {
  return (
    <View role="radiogroup" aria-label="Theme" style={useStyles().options}>
      {THEME_PREFERENCES.map((preference) => (
        <ThemeOption key={preference} preference={preference} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  options: { flexDirection: "row", gap: SPACING.tight, padding: SPACING.medium },
  option: { flex: 1, gap: SPACING.tight },
  label: { textAlign: "center" },
  ring: { padding: 2, borderWidth: 2, borderColor: colors.card, borderRadius: RADII.card },
  selectedRing: { borderColor: colors.primary },
  swatch: {
    flexDirection: "row",
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.control,
  },
  check: {
    position: "absolute",
    top: -6,
    right: -6,
    width: 20,
    height: 20,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
  previewPage: { flex: 1, gap: 4, padding: 5, backgroundColor: colors.page },
  previewCard: {
    gap: 4,
    paddingVertical: 6,
    paddingHorizontal: "12%",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: 6,
    backgroundColor: colors.card,
  },
  previewText: { height: 4, borderRadius: 2, backgroundColor: colors.text },
  previewAccent: { width: "55%", height: 4, borderRadius: 2, backgroundColor: colors.primary },
}));
