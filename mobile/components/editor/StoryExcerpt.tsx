import { View } from "react-native";

import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/layout";
import { createThemedStyles } from "@/hooks/useTheme";

/** Another version of the story being edited, to compare with and copy from. */
export function StoryExcerpt({ title, body }: { title: string; body: string }) {
  const styles = useStyles();
  return (
    <View style={styles.excerpt}>
      <Text selectable variant="smallLabel">
        {title}
      </Text>
      <Text selectable variant="small">
        {body}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  excerpt: {
    padding: SPACING.medium,
    gap: SPACING.gap,
    borderRadius: SPACING.gap,
    backgroundColor: colors.inset,
  },
}));
