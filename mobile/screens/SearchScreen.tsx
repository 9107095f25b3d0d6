import { Screen } from "@/components/ui/Screen";

export function SearchScreen() {
  return <Screen title="Search" />;
}
