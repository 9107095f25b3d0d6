import { describeLeaderCoverage } from "@chalkline/core/leaders/coverage";
import { QUALIFYING_RULES } from "@chalkline/core/leaders/eligibility";
import type { LeaderCategory } from "@chalkline/core/leaders/leaderStats";
import type { LeaderSummary } from "@chalkline/core/schemas/leaders";

import { Footnote } from "@/components/stats/Footnote";
import { Notice } from "@/components/ui/Notice";

interface LeaderNotesProps {
  category: LeaderCategory;
  coverage: LeaderSummary["coverage"];
  hasQualifyingRule: boolean;
}

/** Says who is left out of the leaders, and why. */
export function LeaderNotes({ category, coverage, hasQualifyingRule }: LeaderNotesProps) {
  const { teamCount, unrankedTeamCount } = coverage[category];
  const warning = describeLeaderCoverage(coverage[category], category);
  return (
    <>
      {warning !== null && (
        <Notice tone={unrankedTeamCount === teamCount ? "warning" : "info"} message={warning} />
      )}
      {hasQualifyingRule && <Footnote>{QUALIFYING_RULES[category]}</Footnote>}
    </>
  );
}
