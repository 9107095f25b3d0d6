import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

import type { ScreenLink } from "@/app/screenLink";
import { useScreenLink } from "@/hooks/useScreenLink";
import { playSelectionHaptic } from "@/services/haptics";

/** What a control does. With both, `onPress` runs before `link` opens. */
export interface PressProps {
  /** The screen to open. On the web it makes the control an anchor. */
  link?: ScreenLink;
  onPress?: () => void;
}

export interface TouchableProps extends Omit<PressableProps, "style" | "onPress">, PressProps {
  style?: StyleProp<ViewStyle>;
  feedback?: keyof typeof pressedStyles;
  hasHaptic?: boolean;
}

export function PressableLink({ link, onPress, ...props }: PressableProps & { link: ScreenLink }) {
  const linkProps = useScreenLink(link);
  function handlePress(event: GestureResponderEvent) {
    onPress?.(event);
    linkProps.onPress(event);
  }
  return <Pressable {...linkProps} {...props} onPress={handlePress} />;
}

/** The base of every control: a button or a link that shows that it is pressed. */
export function Touchable({
  link,
  onPress,
  style,
  feedback = "dim",
  hasHaptic,
  ...props
}: TouchableProps) {
  const pressableProps: PressableProps = {
    ...props,
    onPress() {
      if (hasHaptic) playSelectionHaptic();
      onPress?.();
    },
    style: ({ pressed }) => [style, pressed && pressedStyles[feedback]],
  };
  // An anchor cannot be disabled.
  if (link && !props.disabled) return <PressableLink link={link} {...pressableProps} />;
  return <Pressable role="button" {...pressableProps} />;
}

const pressedStyles = StyleSheet.create({
  dim: { opacity: 0.6 },
  shrink: { opacity: 0.85, transform: [{ scale: 0.97 }] },
});
