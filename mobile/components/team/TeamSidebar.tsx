import type { TeamDetail } from "@chalkline/core/schemas/teams";

import { Section } from "@/components/stats/Section";
import { RecordNotice } from "@/components/team/RecordNotice";
import { TeamGameList } from "@/components/team/TeamGameList";
import { TeamHeader } from "@/components/team/TeamHeader";
import { useIsSplitLayout } from "@/components/ui/useIsSplitLayout";

const LATEST_GAME_COUNT = 5;

/** The team's header and, where it has a column of its own, the latest games. */
export function TeamSidebar({ detail }: { detail: TeamDetail }) {
  const isSplitLayout = useIsSplitLayout();
  const { team, results, recordDifference } = detail;
  return (
    <>
      <TeamHeader detail={detail} />
      {recordDifference && <RecordNotice {...recordDifference} />}
      {isSplitLayout && results.length > 0 && (
        <Section title="Latest games">
          <TeamGameList games={results.slice(0, LATEST_GAME_COUNT)} teamId={team.id} />
        </Section>
      )}
    </>
  );
}
