import type { RankingSystem } from "@chalkline/core/schemas/rankings";
import { useNavigation } from "@react-navigation/native";

import { EmptyState } from "@/components/ui/EmptyState";

const TEXTS = {
  poll: { title: "No poll yet", message: "The top 25 appears here once the first poll is out." },
  power: { title: "No ratings yet", message: "Ratings appear after the season’s first final." },
};

export function NoRankings({ system }: { system: RankingSystem }) {
  const navigation = useNavigation();
  const openScores = () => navigation.navigate("Tabs", { screen: "Scores" });
  return (
    <EmptyState
      {...TEXTS[system]}
      icon="podium-outline"
      accent="violet"
      action={{ label: "See the scores", onPress: openScores }}
    />
  );
}
