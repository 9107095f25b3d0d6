import { ScrollView } from "react-native";

import { EmptyState } from "@/components/ui/EmptyState";
import { createThemedStyles } from "@/hooks/useTheme";

export function CrashScreen({ onRetry }: { onRetry: () => void }) {
  const styles = useStyles();
  return (
    <ScrollView
      testID="crash-screen"
      role="alert"
      style={styles.screen}
      contentContainerStyle={styles.content}
    >
      <EmptyState
        icon="baseball-outline"
        accent="red"
        title="Something went wrong"
        message="That error is on us. Your follows and settings are safe."
        action={{ label: "Retry", onPress: onRetry }}
      />
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { backgroundColor: colors.page },
  content: { flexGrow: 1, justifyContent: "center" },
}));
