import type { ViewStyle } from "react-native";

/** A browser would follow the footer of a scrolled, empty list to the end of the rows that arrive. */
export const NO_SCROLL_ANCHORING_STYLE = { overflowAnchor: "none" } as ViewStyle;
