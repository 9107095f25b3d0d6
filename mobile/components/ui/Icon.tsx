import Ionicons from "@expo/vector-icons/Ionicons";
import type { StyleProp, TextStyle } from "react-native";

import type { ColorName } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  style?: StyleProp<TextStyle>;
}

/** A decorative icon, hidden from screen readers: the control around it carries the label. */
export function Icon({ name, size = 20, color = "text", style }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} style={style} />;
}
