import { Screen } from "@/components/ui/Screen";

export function GameScreen() {
  return <Screen title="Game" />;
}
