import { Screen } from "@/components/ui/Screen";

export function AdminArticleScreen() {
  return <Screen title="AdminArticle" />;
}
