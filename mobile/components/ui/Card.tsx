import { View, type ViewProps } from "react-native";

import { type PressProps, Touchable } from "@/components/ui/Touchable";
import { RADII, SPACING } from "@/constants/layout";
import { SHADOWS } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";

interface CardProps extends ViewProps, PressProps {
  /** Removes the padding, for rows that reach the card's edges. */
  isFlush?: boolean;
}

export function Card({ link, onPress, isFlush, style, ...props }: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, isFlush ? styles.flush : styles.padded, style];
  if (link || onPress)
    return <Touchable {...props} link={link} onPress={onPress} style={cardStyle} />;
  return <View {...props} style={cardStyle} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.card,
    boxShadow: SHADOWS.card,
  },
  padded: { padding: SPACING.gutter, gap: SPACING.gap },
  flush: { overflow: "hidden" },
}));
