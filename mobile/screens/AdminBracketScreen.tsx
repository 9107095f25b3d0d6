import { Screen } from "@/components/ui/Screen";

export function AdminBracketScreen() {
  return <Screen title="AdminBracket" />;
}
