import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import {
  CONTENT_WIDTHS,
  type ContentWidth,
  MAX_COMPACT_FONT_SCALE,
  MIN_TOUCH_SIZE,
  SPACING,
} from "@/constants/layout";
import { createThemedStyles } from "@/hooks/useTheme";

interface HeaderProps {
  title: string;
  right?: ReactNode;
}

/** The bar of a pushed screen. */
export function StackHeader({ title, center, right }: HeaderProps & { center?: ReactNode }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const goBack = () => (navigation.canGoBack() ? navigation.goBack() : navigation.navigate("Tabs"));
  return (
    <View style={[styles.bar, { paddingTop: insets.top + SPACING.tight }]}>
      <View style={styles.side}>
        <IconButton icon="chevron-back" label="Back" size={26} onPress={goBack} />
      </View>
      {center ?? (
        <Text
          role="heading"
          variant="cardTitle"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.barTitle}
        >
          {title}
        </Text>
      )}
      <View style={[styles.side, styles.rightSide]}>{right}</View>
    </View>
  );
}

/** The large title of a tab. */
export function TabHeader({ title, right, width }: HeaderProps & { width: ContentWidth }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.tabHeader, { marginTop: insets.top, maxWidth: CONTENT_WIDTHS[width] }]}>
      <Text
        role="heading"
        variant="title"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.tabTitle}
      >
        {title}
      </Text>
      {right}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    padding: SPACING.tight,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  side: { flexGrow: 1, minWidth: MIN_TOUCH_SIZE, flexDirection: "row", alignItems: "center" },
  rightSide: { justifyContent: "flex-end" },
  barTitle: { flexShrink: 1 },
  tabHeader: {
    width: "100%",
    minHeight: 64,
    alignSelf: "center",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.gap,
    paddingTop: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
  },
  tabTitle: { flexGrow: 1 },
}));
