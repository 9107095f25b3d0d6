import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

import { playSelectionHaptic } from "@/services/haptics";

export interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  feedback?: keyof typeof pressedStyles;
  hasHaptic?: boolean;
}

/** The base of every control: a button that shows that it is pressed. */
export function Touchable({
  onPress,
  style,
  feedback = "dim",
  hasHaptic,
  ...props
}: TouchableProps) {
  function handlePress() {
    if (hasHaptic) playSelectionHaptic();
    onPress?.();
  }
  return (
    <Pressable
      role="button"
      {...props}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && pressedStyles[feedback]]}
    />
  );
}

const pressedStyles = StyleSheet.create({
  dim: { opacity: 0.6 },
  shrink: { opacity: 0.85, transform: [{ scale: 0.97 }] },
});
