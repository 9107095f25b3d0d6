import { formatUpdateTime } from "@chalkline/core/format/dates";
import {
  type AdminArticle,
  articleFormSchema,
  type ArticleStatus,
  isSameArticleForm,
} from "@chalkline/core/schemas/news";
import { useState } from "react";

import { ArticlePanes, type ArticlePane } from "@/components/editor/ArticlePanes";
import { ConflictCard } from "@/components/editor/ConflictCard";
import { DraftStatus } from "@/components/editor/DraftStatus";
import { EditorFooter } from "@/components/editor/EditorFooter";
import { ArticleStatusPill } from "@/components/editor/StoryStatusPills";
import { useArticleSave } from "@/components/editor/useArticleSave";
import { useImageUpload } from "@/components/editor/useImageUpload";
import { Button } from "@/components/ui/Button";
import { ConfirmedAction } from "@/components/ui/ConfirmedAction";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { useToast } from "@/components/ui/Toast";
import { useClock } from "@/hooks/useClock";
import { useDraft } from "@/hooks/useDraft";
import { useDeleteArticleMutation } from "@/slices/adminNews";
import type { QueryState } from "@/slices/api";
import type { DraftKey } from "@/slices/drafts";

const EMPTY_ARTICLE = { title: "", body: "", heroImageId: null, version: 0 };

/** By the article's current status, and then by the status to save. */
const SAVE_ACTIONS = {
  draft: {
    draft: { label: "Save draft", confirmation: "Draft saved" },
    published: { label: "Publish", confirmation: "Article published" },
  },
  published: {
    draft: { label: "Unpublish", confirmation: "Article unpublished" },
    published: { label: "Save changes", confirmation: "Changes published" },
  },
};

interface ArticleEditorProps {
  draftKey: DraftKey;
  /** Absent for an article that is not on the server. */
  article?: AdminArticle;
  /** The query that loaded `article`. */
  query?: QueryState;
  notice?: string;
  onSaved: (articleId: string) => void;
  onDeleted: () => void;
}

export function ArticleEditor({
  draftKey,
  article,
  query,
  notice,
  onSaved,
  onDeleted,
}: ArticleEditorProps) {
  const showToast = useToast();
  const draft = useDraft(draftKey, article ?? EMPTY_ARTICLE);
  const [pane, setPane] = useState<ArticlePane>("write");
  const [saveArticle, saving] = useArticleSave(draft, article?.id);
  const upload = useImageUpload(draftKey, (heroImageId) => draft.updateValues({ heroImageId }));
  const [deleteArticle, deletion] = useDeleteArticleMutation();
  const currentStatus = article?.status ?? "draft";
  const savedLabel = useClock((now) =>
    article ? `Saved ${formatUpdateTime(article.updatedAt, now)}` : "Not saved yet",
  );

  async function saveWithStatus(status: ArticleStatus) {
    const form = draft.validateValues(articleFormSchema, { status });
    if (!form) return setPane("write");
    const savedArticle = await saveArticle(form);
    if (!savedArticle) return;
    const message = isSameArticleForm(savedArticle, form)
      ? SAVE_ACTIONS[currentStatus][status].confirmation
      : "Your earlier save went through. Check it and save again.";
    showToast({ message });
    onSaved(savedArticle.id);
  }

  async function confirmDeletion({ id, version }: AdminArticle) {
    const { error } = await deleteArticle({ id, version });
    if (error) return;
    draft.discardChanges();
    showToast({ message: "Article deleted" });
    onDeleted();
  }

  const footer = (
    <>
      {upload.isUploading && (
        <Notice message="Uploading the picture. You can save once it’s done." />
      )}
      <EditorFooter draft={draft} saveError={saving.error}>
        {(["draft", "published"] as const).map((status) => (
          <Button
            key={status}
            label={SAVE_ACTIONS[currentStatus][status].label}
            variant={status === "published" ? "primary" : "secondary"}
            disabled={draft.hasConflict || saving.isLoading || upload.isUploading}
            isLoading={saving.isLoading && saving.originalArgs?.status === status}
            onPress={() => void saveWithStatus(status)}
          />
        ))}
      </EditorFooter>
    </>
  );

  return (
    <Screen
      title={article ? "Edit article" : "New article"}
      width="wide"
      query={query}
      footer={footer}
    >
      <DraftStatus
        draft={draft}
        pill={<ArticleStatusPill status={currentStatus} />}
        savedLabel={savedLabel}
      />
      {notice !== undefined && <Notice tone="warning" message={notice} />}
      <ConflictCard draft={draft} />
      <ArticlePanes
        article={article}
        draft={draft}
        upload={upload}
        isSaving={saving.isLoading}
        pane={pane}
        onPaneChange={setPane}
      >
        {article && (
          <ConfirmedAction
            label="Delete article"
            icon="trash-outline"
            variant="danger"
            title="Delete this article?"
            message="It will be gone for readers and admins. This can’t be undone."
            confirmLabel="Delete"
            mutation={deletion}
            onConfirm={() => void confirmDeletion(article)}
          />
        )}
      </ArticlePanes>
    </Screen>
  );
}
