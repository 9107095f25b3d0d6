import { TextInput, type TextInputProps, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { MIN_TOUCH_SIZE, RADII, SPACING } from "@/constants/layout";
import { createThemedStyles, useTheme } from "@/hooks/useTheme";

interface SearchFieldProps extends Omit<TextInputProps, "style"> {
  /** The accessible name, and the placeholder unless one is given. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...props }: SearchFieldProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  return (
    <View style={styles.field}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondary}
        keyboardAppearance={isDark ? "dark" : "light"}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...props}
        style={styles.input}
      />
      <Icon name="search" size={18} color="secondary" style={styles.icon} />
      {props.value !== "" && (
        <IconButton
          icon="close-circle"
          label="Clear"
          size={18}
          color="secondary"
          onPress={() => props.onChangeText("")}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { justifyContent: "center" },
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: 38,
    paddingRight: MIN_TOUCH_SIZE,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
    color: colors.text,
    fontSize: 16,
    outlineColor: colors.primary,
  },
  icon: { position: "absolute", left: SPACING.medium, pointerEvents: "none" },
  clear: { position: "absolute", right: 0 },
}));
