import { Screen } from "@/components/ui/Screen";

export function WidgetScreen() {
  return <Screen title="Widget" />;
}
