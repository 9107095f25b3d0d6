import { Screen } from "@/components/ui/Screen";

export function MoreScreen() {
  return <Screen title="More" isTab />;
}
