import { Screen } from "@/components/ui/Screen";

export function TeamScreen() {
  return <Screen title="Team" />;
}
