import { Children, type ReactNode } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { RADII, SPACING } from "@/constants/layout";
import { createThemedStyles } from "@/hooks/useTheme";

/** A card of rows with a line between them, under an optional caption. */
export function SettingsGroup({ title, children }: { title?: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <Text role="heading" variant="caption" color="secondary" style={styles.title}>
          {title}
        </Text>
      )}
      <Card isFlush style={styles.card}>
        {Children.map(children, (child) => child && <View style={styles.row}>{child}</View>)}
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { gap: SPACING.gap },
  title: { marginTop: SPACING.gap, marginLeft: SPACING.tight },
  card: { borderRadius: RADII.group },
  // The negative margin hides the first row's line, and that of a row that renders nothing.
  row: { marginTop: -1, borderTopWidth: 1, borderTopColor: colors.border },
}));
