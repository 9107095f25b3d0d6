import { skipToken } from "@reduxjs/toolkit/query";

import type { ScreenProps } from "@/app/routes";
import { EditorFallback } from "@/components/admin/EditorFallback";
import { withAdminGate } from "@/components/admin/withAdminGate";
import { ArticleEditor } from "@/components/editor/ArticleEditor";
import { useAppSelector } from "@/hooks/useStore";
import { useGetAdminArticleQuery } from "@/slices/adminNews";
import { selectHasDraft } from "@/slices/drafts";
import { isApiError } from "@/utils/apiError";

const DELETED_NOTICE = "Another admin deleted this article. Saving your text makes a new one.";

function ArticleLoader({ route, navigation }: ScreenProps<"AdminArticle">) {
  const articleId = route.params?.articleId;
  const draftKey = `article:${articleId ?? "new"}` as const;
  const query = useGetAdminArticleQuery(articleId ?? skipToken);
  const hasDraft = useAppSelector((state) => selectHasDraft(state, draftKey));
  const isDeleted = isApiError(query.error) && query.error.status === 404;
  const article = isDeleted ? undefined : query.currentData?.article;

  if (articleId && !article && !(isDeleted && hasDraft)) {
    return <EditorFallback title="Edit article" query={query} />;
  }
  return (
    <ArticleEditor
      draftKey={draftKey}
      article={article}
      query={article && query}
      notice={isDeleted ? DELETED_NOTICE : undefined}
      onSaved={(savedId) => navigation.setParams({ articleId: savedId })}
      onDeleted={() => navigation.popTo("AdminNews")}
    />
  );
}

export const AdminArticleScreen = withAdminGate(ArticleLoader);
