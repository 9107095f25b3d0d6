import { formatClockTime, formatLongDate } from "@chalkline/core/dates";
import type { ArticleStatus } from "@chalkline/core/schemas/news";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { AdminCard, AdminCardList } from "@/components/admin/AdminCard";
import { AdminGate } from "@/components/admin/AdminGate";
import { FilterRow } from "@/components/admin/FilterRow";
import { ArticleStatusPill } from "@/components/editor/StoryStatusPills";
import { UnsavedNote } from "@/components/editor/UnsavedNote";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { LoadMoreButton } from "@/components/ui/LoadMoreButton";
import { QueryContent } from "@/components/ui/QueryContent";
import { Screen } from "@/components/ui/Screen";
import { useAppSelector } from "@/hooks/useStore";
import { useListAdminArticlesInfiniteQuery } from "@/slices/adminNews";
import { selectHasDraft } from "@/slices/drafts";

const FILTERS = [
  { value: undefined, label: "All" },
  { value: "draft", label: "Drafts" },
  { value: "published", label: "Published" },
] as const;

function ArticleList() {
  const navigation = useNavigation();
  const [status, setStatus] = useState<ArticleStatus>();
  const query = useListAdminArticlesInfiniteQuery({ status });
  const hasNewDraft = useAppSelector((state) => selectHasDraft(state, "article:new"));
  const articles = query.currentData?.pages.flatMap((page) => page.articles) ?? [];
  const footer = (
    <Button
      label={hasNewDraft ? "Continue unsaved article" : "New article"}
      icon="create-outline"
      onPress={() => navigation.navigate("AdminArticle")}
    />
  );
  return (
    <Screen title="News desk" query={query} footer={footer}>
      <FilterRow options={FILTERS} value={status} onChange={setStatus} />
      <QueryContent query={query}>
        {() =>
          articles.length === 0 ? (
            <EmptyState
              icon="newspaper-outline"
              title={status === "draft" ? "No drafts" : "No articles yet"}
              message="Start a new article. Readers see it only once you publish it."
            />
          ) : (
            <AdminCardList>
              {articles.map(({ id, title, status, updatedAt }) => (
                <AdminCard
                  key={id}
                  title={title}
                  subtitle={`${formatLongDate(updatedAt)}, ${formatClockTime(updatedAt)}`}
                  status={<ArticleStatusPill status={status} />}
                  onPress={() => navigation.navigate("AdminArticle", { articleId: id })}
                >
                  <UnsavedNote draftKey={`article:${id}`} />
                </AdminCard>
              ))}
            </AdminCardList>
          )
        }
      </QueryContent>
      <LoadMoreButton query={query} />
    </Screen>
  );
}

export function AdminNewsScreen() {
  return (
    <AdminGate>
      <ArticleList />
    </AdminGate>
  );
}
