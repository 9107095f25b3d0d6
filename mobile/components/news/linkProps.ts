import { Linking, type TextProps } from "react-native";

/** The props that make a `Text` open `url` in the browser. */
export function getLinkProps(url: string): TextProps {
  return { role: "link", onPress: () => void Linking.openURL(url) };
}
