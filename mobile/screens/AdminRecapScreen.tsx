import { Screen } from "@/components/ui/Screen";

export function AdminRecapScreen() {
  return <Screen title="AdminRecap" />;
}
