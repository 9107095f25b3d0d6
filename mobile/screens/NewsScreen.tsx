import { Screen } from "@/components/ui/Screen";

export function NewsScreen() {
  return <Screen title="News" />;
}
