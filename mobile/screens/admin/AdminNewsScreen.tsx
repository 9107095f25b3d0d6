import type { ArticleList, ArticleStatus } from "@chalkline/core/schemas/news";
import { useState } from "react";

import { buildLink } from "@/app/screenLink";
import { ActionRow } from "@/components/admin/ActionRow";
import { AdminCard } from "@/components/admin/AdminCard";
import { FilterRow } from "@/components/admin/FilterRow";
import { formatTimestamp } from "@/components/admin/formatTimestamp";
import { PagedList } from "@/components/admin/PagedList";
import { withAdminGate } from "@/components/admin/withAdminGate";
import { ArticleStatusPill } from "@/components/editor/StoryStatusPills";
import { UnsavedNote } from "@/components/editor/UnsavedNote";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { useAppSelector } from "@/hooks/useStore";
import { useListAdminArticlesInfiniteQuery } from "@/slices/adminNews";
import { selectHasDraft } from "@/slices/drafts";

const FILTERS = [
  { value: undefined, label: "All" },
  { value: "draft", label: "Drafts" },
  { value: "published", label: "Published" },
] as const;

const EMPTY_TITLES = { all: "No articles yet", draft: "No drafts", published: "Nothing published" };

function ArticleRow({ id, title, status, updatedAt }: ArticleList["articles"][number]) {
  return (
    <AdminCard
      title={title}
      subtitle={formatTimestamp(updatedAt)}
      status={<ArticleStatusPill status={status} />}
      link={buildLink("AdminArticle", { articleId: id })}
    >
      <UnsavedNote draftKey={`article:${id}`} />
    </AdminCard>
  );
}

function NewsContent() {
  const [status, setStatus] = useState<ArticleStatus>();
  const query = useListAdminArticlesInfiniteQuery({ status });
  const hasNewDraft = useAppSelector((state) => selectHasDraft(state, "article:new"));
  const footer = (
    <ActionRow>
      <Button
        label={hasNewDraft ? "Continue unsaved article" : "New article"}
        icon="create-outline"
        link={buildLink("AdminArticle")}
      />
    </ActionRow>
  );
  return (
    <Screen title="News desk" query={query} footer={footer}>
      <FilterRow options={FILTERS} value={status} onChange={setStatus} />
      <PagedList
        query={query}
        renderPage={({ articles }) =>
          articles.map((article) => <ArticleRow key={article.id} {...article} />)
        }
        emptyState={
          <EmptyState
            icon="newspaper-outline"
            accent="blue"
            title={EMPTY_TITLES[status ?? "all"]}
            message="Start a new article. Readers see it only once you publish it."
          />
        }
      />
    </Screen>
  );
}

export const AdminNewsScreen = withAdminGate(NewsContent);
