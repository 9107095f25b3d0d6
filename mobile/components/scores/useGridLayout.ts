import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { getMaxContextLength } from "@/components/scores/GameCardContext";
import { CONTENT_WIDTHS, SIDE_RAIL_WIDTH, SPACING } from "@/constants/layout";
import { useIsWideLayout } from "@/hooks/useIsWideLayout";

export const CELL_PADDING = SPACING.gap / 2;
const MIN_COLUMN_WIDTH = 340;
const MIN_TAB_BAR_HEIGHT = 56;
const MIN_ROW_HEIGHT = 134;
/** The dates, the chips and the first heading. */
const MIN_HEIGHT_ABOVE_CARDS = 145;

export function useGridLayout() {
  const insets = useSafeAreaInsets();
  const { width, height, fontScale } = useWindowDimensions();
  const isWideLayout = useIsWideLayout();
  const railWidth = isWideLayout ? SIDE_RAIL_WIDTH : 0;
  const tabBarHeight = isWideLayout ? 0 : MIN_TAB_BAR_HEIGHT;
  const listWidth = width - railWidth - insets.left - insets.right;
  const gridWidth = Math.min(listWidth, CONTENT_WIDTHS.wide) - 2 * (SPACING.gutter - CELL_PADDING);
  const columnCount = Math.max(1, Math.floor(gridWidth / MIN_COLUMN_WIDTH));
  return {
    paddingHorizontal: (listWidth - gridWidth) / 2,
    windowHeight: height,
    columnCount,
    maxContextLength: getMaxContextLength(gridWidth / columnCount - 2 * CELL_PADDING, fontScale),
    /** Counts the first heading and the rows of cards that fit below it and `foldingHeight`. */
    countScreenRows: (foldingHeight: number) =>
      1 +
      Math.ceil((height - tabBarHeight - foldingHeight - MIN_HEIGHT_ABOVE_CARDS) / MIN_ROW_HEIGHT),
  };
}
