import { Screen } from "@/components/ui/Screen";

export function TeamPickerScreen() {
  return <Screen title="TeamPicker" />;
}
