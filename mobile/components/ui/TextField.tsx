import type { Ref } from "react";
import { type StyleProp, TextInput, type TextInputProps, View, type ViewStyle } from "react-native";

import { Text } from "@/components/ui/Text";
import { RADII, SPACING } from "@/constants/layout";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { createThemedStyles, useTheme } from "@/hooks/useTheme";

export interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  hint?: string;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({ label, error, hint, containerStyle, style, ...props }: TextFieldProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  useAnnouncement(error);
  return (
    <View style={[styles.field, containerStyle]}>
      <Text variant="smallLabel">{label}</Text>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={colors.secondary}
        keyboardAppearance={isDark ? "dark" : "light"}
        {...props}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          Boolean(error) && styles.invalid,
          style,
        ]}
      />
      {error ? (
        <Text role="alert" variant="small" color="loss">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="small" color="secondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 6 },
  input: {
    minHeight: 48,
    padding: SPACING.medium,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    color: colors.text,
    fontSize: 16,
    outlineColor: colors.primary,
  },
  multiline: { minHeight: 140, textAlignVertical: "top" },
  invalid: { borderColor: colors.loss, outlineColor: colors.loss },
}));
