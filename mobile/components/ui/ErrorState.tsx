import { SCORES_LINK } from "@/app/screenLink";
import { EmptyState } from "@/components/ui/EmptyState";
import { useAppSelector } from "@/hooks/useStore";
import { selectIsOnline } from "@/slices/device";
import { getErrorMessage, isNotFoundError } from "@/utils/apiError";

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const isOnline = useAppSelector(selectIsOnline);

  if (isNotFoundError(error)) {
    return (
      <EmptyState
        icon="help-circle-outline"
        accent="slate"
        title="Not found"
        message={error.message}
        action={{ label: "Go to scores", link: SCORES_LINK }}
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
