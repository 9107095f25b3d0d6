import { Screen } from "@/components/ui/Screen";

export function AdminRecapsScreen() {
  return <Screen title="AdminRecaps" />;
}
