import { useNavigation } from "@react-navigation/native";

import { EmptyState } from "@/components/ui/EmptyState";
import { useAppSelector } from "@/hooks/useStore";
import { selectIsOnline } from "@/slices/device";
import { getErrorMessage, isApiError } from "@/utils/apiError";

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const navigation = useNavigation();
  const isOnline = useAppSelector(selectIsOnline);

  if (isApiError(error) && error.status === 404) {
    const openScores = () => navigation.navigate("Tabs", { screen: "Scores" }, { pop: true });
    return (
      <EmptyState
        icon="help-circle-outline"
        accent="slate"
        title="Not found"
        message={error.message}
        action={{ label: "Go to scores", onPress: openScores }}
      />
    );
  }
  return (
    <EmptyState
      icon={isOnline ? "alert-circle-outline" : "cloud-offline-outline"}
      accent="amber"
      title={isOnline ? "Couldn’t load this" : "You’re offline"}
      message={getErrorMessage(error)}
      action={{ label: "Retry", onPress: onRetry }}
    />
  );
}
