import type { ReactNode } from "react";
import { View } from "react-native";

import { SPACING } from "@/constants/layout";
import { createThemedStyles } from "@/hooks/useTheme";

/** Sets quoted text apart inside a card. */
export function InsetBox({ children }: { children: ReactNode }) {
  return <View style={useStyles().box}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: { padding: SPACING.medium, gap: 6, borderRadius: 8, backgroundColor: colors.inset },
}));
