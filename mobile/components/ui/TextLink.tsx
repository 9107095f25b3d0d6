import { Text as NativeText, type TextProps } from "react-native";

import type { ScreenLink } from "@/app/screenLink";
import { useScreenLink } from "@/hooks/useScreenLink";
import { useTheme } from "@/hooks/useTheme";

/** A link inside a sentence. It takes its font from the enclosing `Text`. */
export function TextLink({ link, style, ...props }: TextProps & { link: ScreenLink }) {
  const linkProps = useScreenLink(link);
  const { colors } = useTheme();
  return (
    <NativeText {...linkProps} role="link" {...props} style={[{ color: colors.primary }, style]} />
  );
}
