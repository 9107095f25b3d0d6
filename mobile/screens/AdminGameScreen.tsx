import { Screen } from "@/components/ui/Screen";

export function AdminGameScreen() {
  return <Screen title="AdminGame" />;
}
