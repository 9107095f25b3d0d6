import { StyleSheet } from "react-native";

import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/layout";

export const PARTIAL_FIGURE_NOTE = "* Not reported for every game.";

export function Footnote({ children }: { children: string }) {
  return (
    <Text variant="meta" color="secondary" style={styles.footnote}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ footnote: { paddingHorizontal: SPACING.tight } });
