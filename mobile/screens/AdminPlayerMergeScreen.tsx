import { Screen } from "@/components/ui/Screen";

export function AdminPlayerMergeScreen() {
  return <Screen title="AdminPlayerMerge" />;
}
