import type { LeaderCoverage } from "@chalkline/core/schemas/coverage";

import { EmptyState } from "@/components/ui/EmptyState";
import { useOpenScores } from "@/hooks/useOpenScores";

export function NoLeaders({ coverage }: { coverage: LeaderCoverage }) {
  const openScores = useOpenScores();
  return (
    <EmptyState
      icon="podium-outline"
      title="No leaders yet"
      message={
        coverage.teamCount === 0
          ? "Leaders appear after the season’s first box scores."
          : "The box scores so far give no one a rank here."
      }
      action={{ label: "Go to scores", onPress: openScores }}
    />
  );
}
