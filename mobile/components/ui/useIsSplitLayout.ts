import { useWindowDimensions } from "react-native";

import { SPLIT_LAYOUT_WIDTH } from "@/constants/layout";

/** Whether `SplitLayout` has two columns. */
export function useIsSplitLayout(): boolean {
  return useWindowDimensions().width >= SPLIT_LAYOUT_WIDTH;
}
