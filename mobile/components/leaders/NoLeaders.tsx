import type { LeaderCoverage } from "@chalkline/core/schemas/coverage";

import { SCORES_LINK } from "@/app/screenLink";
import { EmptyState } from "@/components/ui/EmptyState";

export function NoLeaders({ coverage }: { coverage: LeaderCoverage }) {
  return (
    <EmptyState
      icon="podium-outline"
      title="No leaders yet"
      message={
        coverage.teamCount === 0
          ? "Leaders appear after the season’s first box scores."
          : "The box scores so far give no one a rank here."
      }
      action={{ label: "Go to scores", link: SCORES_LINK }}
    />
  );
}
