import { View, type ViewProps } from "react-native";

import { Touchable } from "@/components/ui/Touchable";

export interface StatToggleProps extends Pick<
  ViewProps,
  "style" | "children" | "aria-label" | "aria-expanded"
> {
  onPress?: () => void;
}

/** Takes the result of `getToggleProps`: a button if there is something to explain, else a view. */
export function StatToggle(props: StatToggleProps) {
  if (!props.onPress) return <View style={props.style}>{props.children}</View>;
  return <Touchable {...props} />;
}
