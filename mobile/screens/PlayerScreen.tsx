import { Screen } from "@/components/ui/Screen";

export function PlayerScreen() {
  return <Screen title="Player" />;
}
