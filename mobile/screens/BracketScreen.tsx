import { Screen } from "@/components/ui/Screen";

export function BracketScreen() {
  return <Screen title="Bracket" />;
}
