import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";

import { FieldLines } from "@/components/stats/FieldLines";
import { Text } from "@/components/ui/Text";
import { RADII, SPACING } from "@/constants/layout";
import { BRAND } from "@/constants/theme";

interface RankedListHeaderProps {
  caption: string;
  title: string | null;
  description: string;
}

/** The top of a card whose rows are `RankedRow`s. */
export function RankedListHeader({ caption, title, description }: RankedListHeaderProps) {
  return (
    <LinearGradient
      colors={[BRAND.navy, BRAND.navyLight]}
      end={{ x: 1, y: 1 }}
      style={styles.header}
    >
      <FieldLines color={BRAND.onNavy} />
      <Text variant="caption" style={styles.secondary}>
        {caption}
      </Text>
      <Text role="heading" variant="section" style={styles.title}>
        {title}
      </Text>
      <Text variant="small" style={styles.secondary}>
        {description}
      </Text>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: 2,
    padding: SPACING.gutter,
    borderTopLeftRadius: RADII.group,
    borderTopRightRadius: RADII.group,
    overflow: "hidden",
  },
  title: { color: BRAND.onNavy },
  secondary: { maxWidth: 440, color: BRAND.onNavySecondary },
});
