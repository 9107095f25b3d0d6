import { Screen } from "@/components/ui/Screen";

export function StandingsScreen() {
  return <Screen title="Standings" isTab />;
}
