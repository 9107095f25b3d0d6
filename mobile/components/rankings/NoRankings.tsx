import type { RankingSystem } from "@chalkline/core/schemas/rankings";

import { EmptyState } from "@/components/ui/EmptyState";
import { useOpenScores } from "@/hooks/useOpenScores";

const TEXTS = {
  poll: { title: "No poll yet", message: "The top 25 appears here once the first poll is out." },
  power: { title: "No ratings yet", message: "Ratings appear after the season’s first final." },
};

export function NoRankings({ system }: { system: RankingSystem }) {
  const openScores = useOpenScores();
  return (
    <EmptyState
      {...TEXTS[system]}
      icon="podium-outline"
      accent="violet"
      action={{ label: "See the scores", onPress: openScores }}
    />
  );
}
