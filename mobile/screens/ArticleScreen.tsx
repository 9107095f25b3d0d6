import { Screen } from "@/components/ui/Screen";

export function ArticleScreen() {
  return <Screen title="Article" />;
}
