import type { StyleProp, ViewStyle } from "react-native";
import { ActivityIndicator } from "react-native-paper";

import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { type PressProps, Touchable } from "@/components/ui/Touchable";
import { MIN_TOUCH_SIZE, RADII, SPACING } from "@/constants/layout";
import { createThemedStyles, useTheme } from "@/hooks/useTheme";

const LABEL_COLORS = {
  primary: "onPrimary",
  secondary: "text",
  text: "primary",
  danger: "loss",
} as const;

interface ButtonProps extends PressProps {
  label: string;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  isLoading?: boolean;
  disabled?: boolean;
  "aria-label"?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  variant = "primary",
  icon,
  isLoading,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      {...props}
      feedback="shrink"
      disabled={disabled || isLoading}
      aria-busy={isLoading}
      style={[styles.button, styles[variant], disabled && styles.disabled, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden size={18} color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} size={18} color={color} />}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, accents }) => ({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.gap,
    borderRadius: RADII.control,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.inset, borderWidth: 1, borderColor: colors.border },
  text: { paddingHorizontal: SPACING.gap },
  danger: { backgroundColor: accents.red.tint },
  disabled: { opacity: 0.45 },
  label: { fontWeight: "700", flexShrink: 1, textAlign: "center" },
}));
