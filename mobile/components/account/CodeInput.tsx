import { CODE_LENGTH } from "@chalkline/core/accounts/accountRules";
import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { Text } from "@/components/ui/Text";
import { MAX_COMPACT_FONT_SCALE, RADII } from "@/constants/layout";
import { createThemedStyles, useTheme } from "@/hooks/useTheme";

const WHOLE_CODE = new RegExp(`\\b\\d{${CODE_LENGTH}}\\b`);

/** Finds the code in typed or pasted text, such as "123 456" or a sentence of the mail. */
function extractDigits(text: string): string {
  return WHOLE_CODE.exec(text)?.[0] ?? text.replace(/\D/g, "").slice(-CODE_LENGTH);
}

interface CodeInputProps {
  value: string;
  onChange: (digits: string) => void;
  hasError: boolean;
}

/** Six boxes under one invisible input, which takes typing, paste and autofill. */
export function CodeInput({ value, onChange, hasError }: CodeInputProps) {
  const styles = useStyles();
  const { isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              isFocused && index === value.length && styles.activeBox,
              hasError && styles.invalidBox,
            ]}
          >
            <Text variant="figure" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              {value[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label="6-digit code"
        aria-invalid={hasError}
        value={value}
        onChangeText={(text) => onChange(extractDigits(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        caretHidden
        keyboardAppearance={isDark ? "dark" : "light"}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  boxes: { flexDirection: "row", justifyContent: "center", gap: 6 },
  box: {
    width: 48,
    height: 56,
    flexShrink: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.inset,
  },
  activeBox: { borderWidth: 2, borderColor: colors.primary, backgroundColor: colors.card },
  invalidBox: { borderColor: colors.loss },
  // iOS sends no touches to a view with an opacity of 0.01 or less, and Safari zooms below size 16.
  input: { opacity: 0.02, color: "transparent", fontSize: 16 },
}));
