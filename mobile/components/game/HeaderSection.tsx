import { View, type ViewProps } from "react-native";

import { SPACING } from "@/constants/layout";
import { createThemedStyles } from "@/hooks/useTheme";

/** A band of the header card, below the score. */
export function HeaderSection({ isRow, style, ...props }: ViewProps & { isRow?: boolean }) {
  const styles = useStyles();
  return <View {...props} style={[styles.section, isRow && styles.row, style]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  section: { paddingHorizontal: SPACING.medium, borderTopWidth: 1, borderTopColor: colors.border },
  row: { flexDirection: "row" },
}));
