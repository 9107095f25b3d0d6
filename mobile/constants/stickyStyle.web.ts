import type { ViewStyle } from "react-native";

import { SPACING } from "@/constants/layout";

/** react-native-web supports "sticky", which React Native's types lack. */
export const STICKY_STYLE: ViewStyle = {
  position: "sticky" as ViewStyle["position"],
  top: SPACING.gutter,
};
