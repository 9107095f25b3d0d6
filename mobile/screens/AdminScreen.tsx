import { Screen } from "@/components/ui/Screen";

export function AdminScreen() {
  return <Screen title="Admin" />;
}
