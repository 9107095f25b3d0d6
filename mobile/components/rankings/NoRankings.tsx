import type { RankingSystem } from "@chalkline/core/schemas/rankings";

import { SCORES_LINK } from "@/app/screenLink";
import { EmptyState } from "@/components/ui/EmptyState";

const TEXTS = {
  poll: { title: "No poll yet", message: "The top 25 appears here once the first poll is out." },
  power: { title: "No ratings yet", message: "Ratings appear after the season’s first final." },
};

export function NoRankings({ system }: { system: RankingSystem }) {
  return (
    <EmptyState
      {...TEXTS[system]}
      icon="podium-outline"
      accent="violet"
      action={{ label: "See the scores", link: SCORES_LINK }}
    />
  );
}
