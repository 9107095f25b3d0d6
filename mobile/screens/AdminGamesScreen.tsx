import { Screen } from "@/components/ui/Screen";

export function AdminGamesScreen() {
  return <Screen title="AdminGames" />;
}
