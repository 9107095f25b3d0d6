import type { ViewStyle } from "react-native";

/** A phone's scroll view does no anchoring of its own. */
export const NO_SCROLL_ANCHORING_STYLE: ViewStyle = {};
