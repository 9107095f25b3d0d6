import { Screen } from "@/components/ui/Screen";

export function DashboardScreen() {
  return <Screen title="Dashboard" isTab />;
}
