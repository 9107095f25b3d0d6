import { Screen } from "@/components/ui/Screen";

export function RankingsScreen() {
  return <Screen title="Rankings" isTab />;
}
