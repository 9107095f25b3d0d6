import type { ViewStyle } from "react-native";

/** React Native has no sticky position, so the view scrolls with its siblings. */
export const STICKY_STYLE: ViewStyle = {};
