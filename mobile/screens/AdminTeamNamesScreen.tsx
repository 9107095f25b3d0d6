import { Screen } from "@/components/ui/Screen";

export function AdminTeamNamesScreen() {
  return <Screen title="AdminTeamNames" />;
}
