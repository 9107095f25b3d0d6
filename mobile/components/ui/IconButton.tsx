import { StyleSheet } from "react-native";

import { Icon, type IconName } from "@/components/ui/Icon";
import { Touchable, type TouchableProps } from "@/components/ui/Touchable";
import { MIN_TOUCH_SIZE, RADII } from "@/constants/layout";
import type { ColorName } from "@/constants/theme";

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  size?: number;
}

export function IconButton({ icon, label, color, size = 22, style, ...props }: IconButtonProps) {
  return (
    <Touchable
      {...props}
      aria-label={label}
      style={[styles.button, props.disabled && styles.disabled, style]}
    >
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.pill,
    alignItems: "center",
    justifyContent: "center",
  },
  disabled: { opacity: 0.35 },
});
