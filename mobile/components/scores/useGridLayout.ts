import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { getMaxContextLength } from "@/components/scores/GameCardContext";
import { CONTENT_WIDTHS, SIDE_RAIL_WIDTH, SPACING } from "@/constants/layout";
import { useIsWideLayout } from "@/hooks/useIsWideLayout";

export const CELL_PADDING = SPACING.gap / 2;
const MIN_COLUMN_WIDTH = 340;
const MIN_ROW_HEIGHT = 130;

export function useGridLayout() {
  const insets = useSafeAreaInsets();
  const { width, height, fontScale } = useWindowDimensions();
  const railWidth = useIsWideLayout() ? SIDE_RAIL_WIDTH : 0;
  const listWidth = width - railWidth - insets.left - insets.right;
  const gridWidth = Math.min(listWidth, CONTENT_WIDTHS.wide) - 2 * (SPACING.gutter - CELL_PADDING);
  const columnCount = Math.max(1, Math.floor(gridWidth / MIN_COLUMN_WIDTH));
  return {
    paddingHorizontal: (listWidth - gridWidth) / 2,
    windowHeight: height,
    columnCount,
    maxContextLength: getMaxContextLength(gridWidth / columnCount - 2 * CELL_PADDING, fontScale),
    screenRowCount: Math.ceil(height / MIN_ROW_HEIGHT),
  };
}
